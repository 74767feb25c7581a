import { rm } from 'node:fs/promises';
import path from 'node:path';

import { checkSettings } from '@/config/env';

import { expoExport } from './export/expoExport';
import { writeServiceWorker } from './export/serviceWorker';
import { loadSettings } from './export/settings';
import { messageOf, runCommand } from './runCommand';

const projectFolder = path.resolve(__dirname, '..');
const distFolder = path.join(projectFolder, 'dist');
const nativeFolder = path.join(distFolder, 'native');
const webFolder = path.join(distFolder, 'web');

runCommand(async () => {
  const env = loadSettings();

  await rm(distFolder, { recursive: true, force: true });
  await expoExport({
    projectFolder,
    env,
    platforms: ['android', 'ios'],
    outputFolder: nativeFolder,
  });
  await expoExport({ projectFolder, env, platforms: ['web'], outputFolder: webFolder });
  await writeServiceWorker(webFolder);

  // Only a warning: a build with no settings still proves that every platform bundles.
  try {
    checkSettings(env);
  } catch (error) {
    console.warn(`Warning: this build will show an error when it starts. ${messageOf(error)}`);
  }
});
