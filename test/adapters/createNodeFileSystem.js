import { createReadStream, createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';

const returnIfMissing = (value) => (error) => (error.code === 'ENOENT' ? value : Promise.reject(error));

/** @returns {import('../../src/services/adapters').FileSystem} */
export function createNodeFileSystem(rootDirectory) {
  const resolvePath = (path) => join(rootDirectory, path);

  async function prepareTarget(path) {
    await fs.mkdir(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return {
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
    getSize: (path) => fs.stat(resolvePath(path)).then(({ size }) => size, returnIfMissing(null)),
    listNames: (path) => fs.readdir(resolvePath(path)).catch(returnIfMissing([])),
    readFile: async (path) => new Uint8Array(await fs.readFile(resolvePath(path))),
    writeFile: async (path, bytes) => fs.writeFile(await prepareTarget(path), bytes),
    move: async (fromPath, toPath) => fs.rename(resolvePath(fromPath), await prepareTarget(toPath)),
    remove: (path) => fs.rm(resolvePath(path), { recursive: true, force: true }),
    getUriSize: async (uri) => (await fs.stat(fileURLToPath(uri))).size,
    moveFromUri: async (uri, path) => fs.rename(fileURLToPath(uri), await prepareTarget(path)),

    async getFreeBytes() {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },

    async openAppender(path) {
      const handle = await fs.open(await prepareTarget(path), 'a');
      return { append: (bytes) => handle.appendFile(bytes), close: () => handle.close() };
    },

    async openReader(uri) {
      const handle = await fs.open(fileURLToPath(uri));
      return {
        sizeBytes: (await handle.stat()).size,
        async readBytes(offset, length) {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, (await handle.read(bytes, 0, length, offset)).bytesRead);
        },
        close: () => handle.close(),
      };
    },

    async copyFromUri(uri, path, { onProgress, signal } = {}) {
      const output = createWriteStream(await prepareTarget(path));
      const input = createReadStream(fileURLToPath(uri));
      input.on('data', () => onProgress?.(input.bytesRead));
      await pipeline(input, output, { signal });
    },
  };
}
