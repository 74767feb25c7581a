const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** The bundler's settings for an Expo project in this repository. */
module.exports = projectRoot =>
  withNativeWind(
    { ...getDefaultConfig(projectRoot), watchFolders: [__dirname] },
    {
      input: path.join(__dirname, 'global.css'),
      configPath: path.join(__dirname, 'tailwind.config.js'),
      inlineRem: 16,
      disableTypeScriptGeneration: true,
    }
  );
