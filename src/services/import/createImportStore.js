import { AppError } from '../../domain/AppError';

const MEDIA_DIRECTORY = 'media';
const PARTIAL_DIRECTORY = 'partial/imports';
const LABEL_SUFFIX = '.path';

/** Left free, so that the database can still save progress. */
export const RESERVED_BYTES = 50 * 1024 * 1024;

/**
 * The app's copies of imported files. A copy enters `media/` whole, by a rename, beside a label that holds the path
 * that it was imported under. So a copy that the database does not know can be imported again from there.
 */
export function createImportStore({ fileSystem, crypto }) {
  const getLabelPath = (importPath) => `${importPath}${LABEL_SUFFIX}`;

  async function assertFreeSpace(sizeBytes) {
    const freeBytes = Math.max((await fileSystem.getFreeBytes()) - RESERVED_BYTES, 0);
    if (sizeBytes > freeBytes) {
      throw new AppError(
        'insufficientSpace',
        `Not enough space: sizeBytes=${sizeBytes}, freeBytes=${freeBytes}`,
        { sizeBytes, freeBytes },
      );
    }
  }

  return {
    /**
     * Gives `task` the path of a private, partial copy of `file`, and removes the copy unless `task` committed it.
     * The original is only read.
     *
     * @param {import('../adapters').IncomingFile & { sizeBytes: number }} file
     * @param {import('../adapters').CopyOptions} options
     */
    async withPartialCopy(file, options, task) {
      const partialPath = `${PARTIAL_DIRECTORY}/${crypto.createUuid()}`;
      try {
        if (file.isTemporaryCopy) {
          await fileSystem.moveFromUri(file.uri, partialPath);
        } else {
          await assertFreeSpace(file.sizeBytes);
          await fileSystem.copyFromUri(file.uri, partialPath, options);
        }
        return await task(partialPath);
      } finally {
        await fileSystem.remove(partialPath);
      }
    },

    getImportPath: (name) => `${MEDIA_DIRECTORY}/${name}`,

    async commit(partialPath, importPath, originalPath) {
      await fileSystem.writeFile(getLabelPath(importPath), new TextEncoder().encode(originalPath));
      await fileSystem.move(partialPath, importPath);
    },

    /** Resolves to the path that the copy was imported under, or null if it has no label. */
    async readLabel(importPath) {
      if (!(await fileSystem.getSize(getLabelPath(importPath)))) return null;
      return new TextDecoder().decode(await fileSystem.readFile(getLabelPath(importPath)));
    },

    removeLabel: (importPath) => fileSystem.remove(getLabelPath(importPath)),

    async remove(importPath) {
      await fileSystem.remove(getLabelPath(importPath));
      await fileSystem.remove(importPath);
    },

    /** Removes partial copies and labels without a copy. Resolves to the paths of the whole copies. */
    async sweep() {
      await fileSystem.remove(PARTIAL_DIRECTORY);
      const paths = (await fileSystem.listNames(MEDIA_DIRECTORY)).map((name) => `${MEDIA_DIRECTORY}/${name}`);
      const importPaths = paths.filter((path) => !path.endsWith(LABEL_SUFFIX));
      const usedPaths = new Set([...importPaths, ...importPaths.map(getLabelPath)]);
      for (const path of paths) if (!usedPaths.has(path)) await fileSystem.remove(path);
      return importPaths;
    },
  };
}
