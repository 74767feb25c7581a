import { execa } from 'execa';

/** With these, Expo's commands ask for no account, call no server and open no window. */
export const OFFLINE_EXPO_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

// Hermes ships its Linux compiler for x64 alone.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

interface ExportOptions {
  projectFolder: string;
  platforms: readonly ('android' | 'ios' | 'web')[];
  /** Inside the project's folder. It is emptied first. */
  outputFolder: string;
  /** Settings to write into the bundle. */
  env?: Record<string, string | undefined>;
}

/** Makes minified production bundles. It needs no native SDK. */
export const expoExport = async ({
  projectFolder,
  platforms,
  outputFolder,
  env,
}: ExportOptions) => {
  await execa(
    'expo',
    [
      'export',
      `--output-dir=${outputFolder}`,
      ...platforms.flatMap(platform => ['--platform', platform]),
      // Metro's cache holds the settings of earlier builds, and does not notice new ones.
      ...(env ? ['--clear'] : []),
      ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    ],
    {
      cwd: projectFolder,
      env: { ...env, ...OFFLINE_EXPO_ENV },
      preferLocal: true,
      stdio: ['ignore', 'inherit', 'inherit'],
    }
  );
};
