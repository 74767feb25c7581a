import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { originOf, PORTS } from './addresses';
import { DEV_FOLDER } from './folders';
import { checkPortIsFree } from './ports';
import { serveWebBuild } from './serveWebBuild';
import { expoExport } from '../../scripts/export/expoExport';
import { writeServiceWorker } from '../../scripts/export/serviceWorker';
import { runCommand } from '../../scripts/runCommand';

const SERVED_FOLDER = path.join(DEV_FOLDER, 'dist');

/** Builds aside and then swaps, so that a running server never shows half a build. */
const exportDevEntry = async () => {
  const outputFolder = path.join(DEV_FOLDER, '.expo/dist');
  await expoExport({ projectFolder: DEV_FOLDER, platforms: ['web'], outputFolder });
  await writeServiceWorker(outputFolder);
  await rm(SERVED_FOLDER, { recursive: true, force: true });
  await rename(outputFolder, SERVED_FOLDER);
};

runCommand(async () => {
  const { values } = parseArgs({ options: { 'export-only': { type: 'boolean' } } });
  if (values['export-only']) return exportDevEntry();

  await checkPortIsFree(PORTS.app);
  await exportDevEntry();
  await serveWebBuild(SERVED_FOLDER, PORTS.app);
  console.log(`The web build is ready: ${originOf('app', 'localhost')}`);
});
