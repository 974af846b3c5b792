const { cpSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const META_DATA_NAME = 'android.app.shortcuts';

function addMetaData(config) {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults);
  const otherEntries = (activity['meta-data'] ?? []).filter(({ $ }) => $['android:name'] !== META_DATA_NAME);
  activity['meta-data'] = [
    ...otherEntries,
    { $: { 'android:name': META_DATA_NAME, 'android:resource': '@xml/shortcuts' } },
  ];
  return config;
}

function copyResources(config) {
  const resourceDirectory = join(config.modRequest.platformProjectRoot, 'app/src/main/res');
  cpSync(join(__dirname, 'androidResources'), resourceDirectory, { recursive: true });
  // Gradle substitutes the application id in manifests only.
  const shortcutsPath = join(resourceDirectory, 'xml/shortcuts.xml');
  const template = readFileSync(shortcutsPath, 'utf8');
  writeFileSync(shortcutsPath, template.replaceAll('APPLICATION_ID', config.android.package));
  return config;
}

/** Adds the static app shortcuts and the Assistant capabilities of androidResources/. */
module.exports = function withAndroidShortcuts(config) {
  return withDangerousMod(withAndroidManifest(config, addMetaData), ['android', copyResources]);
};
