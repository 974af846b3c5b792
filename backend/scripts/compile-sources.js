import { mkdir, readdir, rename, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');
const SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, 'src');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');

async function isStale(sourcePath, outputPath) {
  const output = await stat(outputPath).catch(() => null);
  return !output || output.mtimeMs <= (await stat(sourcePath)).mtimeMs;
}

async function compileFile(sourcePath, outputPath) {
  // Imported here so that a start with nothing to compile does not load Babel.
  const { transformFileAsync } = await import('@babel/core');
  const { code } = await transformFileAsync(sourcePath, { cwd: ROOT_DIRECTORY, retainLines: true });
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(temporaryPath, code);
  await rename(temporaryPath, outputPath);
}

/** Compiles src/ into dist/. Writes are atomic, so processes may run it concurrently. */
export async function compileSources({ isIncremental }) {
  const names = await readdir(SOURCE_DIRECTORY, { recursive: true });
  for (const name of names.filter((entry) => entry.endsWith('.js'))) {
    const sourcePath = path.join(SOURCE_DIRECTORY, name);
    const outputPath = path.join(OUTPUT_DIRECTORY, name);
    if (!isIncremental || (await isStale(sourcePath, outputPath))) await compileFile(sourcePath, outputPath);
  }
}
