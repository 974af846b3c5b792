// Exports the iOS and Android bundles, prints their sizes, and fails if one holds a module that must not ship.
const { execFileSync } = require('node:child_process');
const { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|e2e|bench)\/|^\/src\/.*\.test\.jsx?$/;
const PACKAGE_NAME_PATTERN = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;
const LISTED_PACKAGE_COUNT = 10;

function exportBundles(outputDirectory) {
  // The Hermes compiler is packaged for Linux on x64 only.
  const bytecodeOptions = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const options = [...platformOptions, ...bytecodeOptions, '--source-maps', '--output-dir', outputDirectory];
  execFileSync('npx', ['expo', 'export', ...options], { stdio: ['ignore', 'ignore', 'inherit'] });
}

/** A source map holds no JSON module, so tables such as mime-db are not counted. */
function formatLargestPackages({ sources, sourcesContent }) {
  const lengthsByPackage = new Map();
  sources.forEach((source, index) => {
    const packageName = PACKAGE_NAME_PATTERN.exec(source)?.[1] ?? 'kinora';
    const length = sourcesContent[index]?.length ?? 0;
    lengthsByPackage.set(packageName, (lengthsByPackage.get(packageName) ?? 0) + length);
  });
  return [...lengthsByPackage]
    .sort(([, leftLength], [, rightLength]) => rightLength - leftLength)
    .slice(0, LISTED_PACKAGE_COUNT)
    .map(([packageName, length]) => `  ${packageName}: ${Math.round(length / 1000)} kB of source`)
    .join('\n');
}

function checkBundle(outputDirectory, platform) {
  const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
  const bundlePath = join(
    bundleDirectory,
    readdirSync(bundleDirectory).find((name) => !name.endsWith('.map')),
  );
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const { sources } = sourceMap;
  if (!sources.includes('/src/App.jsx'))
    throw new Error(`The source map lacks /src/App.jsx: platform=${platform}`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The bundle holds development code: platform=${platform}, sources=${forbiddenSources}`);
  }
  console.log(`${platform}: ${(statSync(bundlePath).size / 1e6).toFixed(1)} MB, ${sources.length} modules`);
  console.log(formatLargestPackages(sourceMap));
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'kinora-export-'));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
