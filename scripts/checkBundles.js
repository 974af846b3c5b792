// Exports the iOS and Android bundles, prints their sizes, and fails if one holds a module that must not ship.
const { execFileSync } = require('node:child_process');
const { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|e2e|bench)\/|^\/src\/.*\.test\.jsx?$/;

function exportBundles(outputDirectory) {
  // The Hermes compiler is packaged for Linux on x64 only.
  const bytecodeOptions = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const options = [...platformOptions, ...bytecodeOptions, '--source-maps', '--output-dir', outputDirectory];
  execFileSync('npx', ['expo', 'export', ...options], { stdio: ['ignore', 'ignore', 'inherit'] });
}

function checkBundle(outputDirectory, platform) {
  const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
  const bundlePath = join(
    bundleDirectory,
    readdirSync(bundleDirectory).find((name) => !name.endsWith('.map')),
  );
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.includes('/src/App.jsx'))
    throw new Error(`The source map lacks /src/App.jsx: platform=${platform}`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The bundle holds development code: platform=${platform}, sources=${forbiddenSources}`);
  }
  console.log(`${platform}: ${(statSync(bundlePath).size / 1e6).toFixed(1)} MB, ${sources.length} modules`);
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'kinora-export-'));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
