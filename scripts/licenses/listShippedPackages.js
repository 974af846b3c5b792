const { existsSync, readFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

/** Dependencies of shipped packages that run only on the developer's machine. Theirs are not followed either. */
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/(cli|config|devtools|env|fingerprint|image-utils|json-file|local-build|metro(?!-runtime)|plist|prebuild|require-utils|schema-utils|spawn-async)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@types\//,
  /^(babel-|expo-dev-|lightningcss|metro-(?!runtime))/,
  /^(chalk|commander|expo-modules-autolinking|glob|hermes-compiler|prompts|react-devtools-core|sf-symbols-typescript|sharp|tinyglobby|ws|yargs)$/,
];

const isBuildTool = (name) => BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name));
const readManifest = (directory) => JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));

function findPackageDirectory(name, fromDirectory) {
  const directory = join(fromDirectory, 'node_modules', name);
  if (existsSync(directory)) return directory;
  if (dirname(fromDirectory) === fromDirectory) throw new Error(`The package is not installed: name=${name}`);
  return findPackageDirectory(name, dirname(fromDirectory));
}

/** Returns `{ directory, manifest }` for the app's dependencies and theirs, each name once, the shallowest first. */
function listShippedPackages(rootDirectory) {
  const directories = new Set([rootDirectory]);
  const packagesByName = new Map();
  for (const directory of directories) {
    const manifest = readManifest(directory);
    if (directory !== rootDirectory && !packagesByName.has(manifest.name)) {
      packagesByName.set(manifest.name, { directory, manifest });
    }
    for (const name of Object.keys(manifest.dependencies ?? {})) {
      if (!isBuildTool(name)) directories.add(findPackageDirectory(name, directory));
    }
  }
  return [...packagesByName.values()];
}

module.exports = { listShippedPackages };
