import { loadProjectEnv } from '@expo/env';

/** The environment, with the project's .env files added as Expo adds them for a release. */
export const loadSettings = (projectFolder: string): Record<string, string | undefined> => {
  loadProjectEnv(projectFolder, { mode: 'production', silent: true });
  return process.env;
};
