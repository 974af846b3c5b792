const fs = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const REPOSITORY_ROOT = path.dirname(__dirname);

// Metro cannot bundle SQLite's WebAssembly build, so public/index.html loads it from public/sqlite.
fs.cpSync(
  path.join(path.dirname(require.resolve('@sqlite.org/sqlite-wasm/package.json')), 'dist'),
  path.join(__dirname, 'public/sqlite'),
  { recursive: true },
);

const config = getDefaultConfig(__dirname);
config.watchFolders = [REPOSITORY_ROOT];
config.resolver.blockList = [
  ...config.resolver.blockList,
  new RegExp(`^${REPOSITORY_ROOT}/(backend|screenshots|test-results)/`),
];

module.exports = withNativeWind(config, {
  input: require.resolve('../global.css'),
  configPath: require.resolve('../tailwind.config.js'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
