/**
 * Packs each page directory of web/ into web/generated/<directory>.json, which the app imports.
 * With `--check` it writes nothing and fails if a packed file is out of date.
 */
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import mime from 'mime-types';

const WEB_DIRECTORY = dirname(fileURLToPath(import.meta.url));
const OUTPUT_DIRECTORY_NAME = 'generated';
const TEXT_FILE_PATTERN = /(?<!\.test)\.(html|css|js|svg|txt)$/;
const BINARY_FILE_PATTERN = /\.woff2$/;

function bundleDirectory(directory) {
  const files = {};
  for (const name of readdirSync(directory).sort()) {
    const contentType = mime.contentType(name);
    const bytes = readFileSync(join(directory, name));
    if (TEXT_FILE_PATTERN.test(name)) files[name] = { contentType, text: bytes.toString('utf8') };
    if (BINARY_FILE_PATTERN.test(name)) files[name] = { contentType, base64: bytes.toString('base64') };
  }
  return `${JSON.stringify(files, null, 2)}\n`;
}

for (const entry of readdirSync(WEB_DIRECTORY, { withFileTypes: true })) {
  if (!entry.isDirectory() || entry.name === OUTPUT_DIRECTORY_NAME) continue;
  const outputPath = join(WEB_DIRECTORY, OUTPUT_DIRECTORY_NAME, `${entry.name}.json`);
  const bundle = bundleDirectory(join(WEB_DIRECTORY, entry.name));
  if (existsSync(outputPath) && readFileSync(outputPath, 'utf8') === bundle) continue;
  if (process.argv.includes('--check')) {
    console.error(`Page bundle is out of date; run "npm run build:web": directory=web/${entry.name}`);
    process.exitCode = 1;
  } else {
    writeFileSync(outputPath, bundle);
  }
}
