import path from 'node:path';

import { loadProjectEnv } from '@expo/env';

/** The environment, with the project's .env files added as Expo adds them for a release. */
export const loadSettings = (): Record<string, string | undefined> => {
  loadProjectEnv(path.resolve(__dirname, '../..'), { mode: 'production', silent: true });
  return process.env;
};
