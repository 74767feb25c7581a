import { existsSync } from 'node:fs';
import path from 'node:path';

import { execa } from 'execa';
import { AndroidConfig } from 'expo/config-plugins';

import { ROOT_FOLDER } from '../../dev/stack/folders';
import { OFFLINE_EXPO_ENV } from '../export/expoExport';

export type Manifest = AndroidConfig.Manifest.AndroidManifest;

interface AndroidProject {
  sourceDir: string;
}

const askJson = async <Reply>(command: string, ...args: string[]): Promise<Reply> => {
  const options = { cwd: ROOT_FOLDER, env: OFFLINE_EXPO_ENV, preferLocal: true };
  return JSON.parse((await execa(command, [...args, '--json'], options)).stdout);
};

const askAutolinking = <Reply>(command: string) =>
  askJson<Reply>('expo-modules-autolinking', command, '--platform=android');

/** The app's own manifest, as its config plugins would write it. */
export const readAppManifest = async (): Promise<Manifest> => {
  const config = await askJson<{ _internal: { modResults: { android: { manifest: Manifest } } } }>(
    'expo',
    'config',
    '--type=introspect'
  );
  return config._internal.modResults.android.manifest;
};

const listLinkedProjects = async () => {
  const [expo, reactNative] = await Promise.all([
    askAutolinking<{ modules: { projects: AndroidProject[] }[] }>('resolve'),
    askAutolinking<{ dependencies: Record<string, { platforms: { android: AndroidProject } }> }>(
      'react-native-config'
    ),
  ]);
  return [
    ...expo.modules.flatMap(({ projects }) => projects),
    ...Object.values(reactNative.dependencies).map(({ platforms }) => platforms.android),
  ];
};

/** The manifests that an Android build merges into the app's, each with its path. */
export const readLibraryManifests = async () => {
  const files = (await listLinkedProjects())
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(file => existsSync(file));
  if (files.length === 0) throw new Error('Autolinking found no library with a manifest.');
  return Promise.all(
    [...new Set(files)].map(async file => ({
      source: path.relative(ROOT_FOLDER, file),
      manifest: await AndroidConfig.Manifest.readAndroidManifestAsync(file),
    }))
  );
};
