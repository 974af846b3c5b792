const { readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { withFinalizedMod } = require('expo/config-plugins');

const DISPLAY_NAME_PATTERN = /(<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;

function setDisplayName(config) {
  const plistPath = join(config.modRequest.platformProjectRoot, 'expo-sharing-extension/Info.plist');
  writeFileSync(plistPath, readFileSync(plistPath, 'utf8').replace(DISPLAY_NAME_PATTERN, `$1${config.name}`));
  return config;
}

/** expo-sharing has no option for the name of its extension, which would be "expo-sharing-extension". */
module.exports = function withShareExtensionName(config) {
  return withFinalizedMod(config, ['ios', setDisplayName]);
};
