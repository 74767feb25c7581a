import { AndroidConfig } from 'expo/config-plugins';

import { readAppManifest, readLibraryManifests, type Manifest } from './androidManifests';

import type { Verdict } from './verdict';

/** Android grants these at install, with no question, and none opens the learner's data. */
const HARMLESS_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.VIBRATE',
];

const permissionsOf = ({ manifest }: Manifest) =>
  [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])].map(
    ({ $ }) => ({ name: $['android:name'], isRemoval: $['tools:node'] === 'remove' })
  );

const checkPermissions = async (app: Manifest): Promise<Verdict> => {
  const libraries = await readLibraryManifests();
  const blocked = permissionsOf(app)
    .filter(each => each.isRemoval)
    .map(each => each.name);
  return {
    claim: `The Android app and its ${libraries.length} library manifests ask only for harmless permissions`,
    faults: [{ source: 'app.config.ts', manifest: app }, ...libraries].flatMap(
      ({ source, manifest }) =>
        permissionsOf(manifest)
          .filter(({ name }) => !HARMLESS_PERMISSIONS.includes(name) && !blocked.includes(name))
          .map(({ name }) => `${source} asks for ${name}`)
    ),
  };
};

const checkBackup = (app: Manifest): Verdict => {
  const allowBackup =
    AndroidConfig.Manifest.getMainApplicationOrThrow(app).$['android:allowBackup'];
  return {
    claim: 'Android backup is off',
    faults: allowBackup === 'false' ? [] : [`android:allowBackup is ${allowBackup}`],
  };
};

export const checkAndroidPrivacy = async (): Promise<Verdict[]> => {
  const app = await readAppManifest();
  return [await checkPermissions(app), checkBackup(app)];
};
