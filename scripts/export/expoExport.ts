import { execa } from 'execa';

/** With these, Expo's commands ask for no account, call no server and open no window. */
export const OFFLINE_EXPO_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

// Drops the exports that nothing imports. Only for the web, where the tests run the result.
const TREE_SHAKING_ENV = {
  EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
  EXPO_UNSTABLE_TREE_SHAKING: '1',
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
  const isWeb = platforms.includes('web');
  await execa(
    'expo',
    [
      'export',
      `--output-dir=${outputFolder}`,
      ...platforms.flatMap(platform => ['--platform', platform]),
      // Metro's cache holds the settings of earlier builds, and does not notice new ones.
      ...(env ? ['--clear'] : []),
      // As in a store build, Hermes then puts its debug tables in the map and not in the bytecode.
      ...(isWeb ? [] : ['--source-maps']),
      ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    ],
    {
      cwd: projectFolder,
      env: { ...env, ...OFFLINE_EXPO_ENV, ...(isWeb ? TREE_SHAKING_ENV : {}) },
      preferLocal: true,
      stdio: ['ignore', 'inherit', 'inherit'],
    }
  );
};
