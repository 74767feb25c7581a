import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { PORTS } from './addresses';

/** Gives the Firebase CLI private settings in `folder`, with no account and no reason to go online. */
export const prepareOfflineCli = async (folder: string) => {
  const store = path.join(folder, 'configstore');
  await mkdir(store, { recursive: true });
  // The CLI fetches a message of the day unless it holds a fresh one.
  const settings = { motd: { fetched: Date.now() } };
  await writeFile(path.join(store, 'firebase-tools.json'), JSON.stringify(settings));
  return {
    XDG_CONFIG_HOME: folder,
    NO_UPDATE_NOTIFIER: '1',
    METADATA_SERVER_DETECTION: 'none',
    // It also posts to an editor extension's port, which may belong to any program.
    VSCODE_WEBHOOK_PORT: String(PORTS.devServer),
  };
};
