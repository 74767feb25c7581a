import en from './src/i18n/locales/en.json';
import fa from './src/i18n/locales/fa.json';
import ps from './src/i18n/locales/ps.json';

import type { ExpoConfig } from 'expo/config';

const nativeName = ({ app }: { app: { name: string } }) => ({
  ios: { CFBundleDisplayName: app.name },
  android: { app_name: app.name },
});

/** `root` leads from the Expo project's folder to this one. */
export const describeApp = (root: string): ExpoConfig => {
  const image = (name: string) => `${root}/assets/images/${name}.png`;
  return {
    name: en.app.name,
    slug: 'sabaqabad',
    version: '1.0.0',
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: image('icon'),
    locales: { en: nativeName(en), fa: nativeName(fa), ps: nativeName(ps) },
    ios: {
      bundleIdentifier: 'org.sabaqabad.app',
      supportsTablet: true,
      // An iPad turns a video to landscape only for an app that stays out of split view.
      requireFullScreen: true,
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: 'org.sabaqabad.app',
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: image('adaptive-icon'),
        monochromeImage: image('adaptive-icon-monochrome'),
        backgroundColor: '#fff4e0',
      },
      // Expo's template and libraries ask for these; the app keeps to its own folder.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    web: { favicon: image('favicon'), themeColor: '#1673d1' },
    plugins: [
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      ['expo-localization', { supportsRTL: true }],
      [
        'expo-splash-screen',
        { image: image('splash-icon'), imageWidth: 180, backgroundColor: '#1673d1' },
      ],
    ],
  };
};

export default describeApp('.');
