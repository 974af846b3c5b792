import path from 'node:path';
import { transformAsync } from '@babel/core';
import { defineConfig } from 'vitest/config';

const SOURCE_DIRECTORY = path.join(import.meta.dirname, 'src');

/** Vite does not compile legacy decorators in JavaScript. */
const babelPlugin = {
  name: 'babel',
  enforce: 'pre',
  transform: (code, filename) =>
    filename.startsWith(SOURCE_DIRECTORY) ? transformAsync(code, { filename, sourceMaps: true }) : null,
};

export default defineConfig({
  plugins: [babelPlugin],
  test: {
    globalSetup: 'test/support/global-setup.js',
    // Files share a worker's modules, so Nest loads once; each file still has its own database.
    isolate: false,
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      { extends: true, test: { name: 'api', include: ['test/*.test.js'] } },
      { extends: true, test: { name: 'interop', include: ['test/interop/*.test.js'] } },
    ],
  },
});
