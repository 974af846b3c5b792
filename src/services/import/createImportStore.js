import { getExtension } from '../../domain/paths';
import { getSpareBytes } from '../storage/freeSpace';

const MEDIA_DIRECTORY = 'media';
const PARTIAL_DIRECTORY = 'partial/imports';
const LABEL_SUFFIX = '.path';

/**
 * The app's copies of imported files. A copy enters `media/` whole, by a rename, beside a label that holds the path
 * that it was imported under. So a copy that the database does not know can be imported again from there.
 */
export function createImportStore({ fileSystem, crypto }) {
  const getLabelPath = (importPath) => `${importPath}${LABEL_SUFFIX}`;

  /** Gives `task` an unused path, and removes whatever `task` leaves there. */
  async function withPartialPath(suffix, task) {
    const partialPath = `${PARTIAL_DIRECTORY}/${crypto.createUuid()}${suffix}`;
    try {
      return await task(partialPath);
    } finally {
      await fileSystem.remove(partialPath);
    }
  }

  /** By a rename, so that a crash or a full disk cannot empty the label of a stored copy. */
  function writeLabel(importPath, originalPath) {
    return withPartialPath(LABEL_SUFFIX, async (partialPath) => {
      await fileSystem.writeFile(partialPath, new TextEncoder().encode(originalPath));
      await fileSystem.move(partialPath, getLabelPath(importPath));
    });
  }

  return {
    writeLabel,

    /**
     * Gives `task` the path of a private, partial copy of `file`, and removes the copy unless `task` moved it.
     * The original is only read.
     *
     * @param {import('../adapters').IncomingFile & { sizeBytes: number }} file
     * @param {import('../adapters').CopyOptions} options
     */
    withPartialCopy(file, options, task) {
      return withPartialPath(`.${getExtension(file.path)}`, async (partialPath) => {
        if (file.isTemporaryCopy) {
          await fileSystem.moveFromUri(file.uri, partialPath);
        } else {
          await getSpareBytes(fileSystem, file.sizeBytes);
          await fileSystem.copyFromUri(file.uri, partialPath, options);
        }
        return task(partialPath);
      });
    },

    /** A temporary copy that was refused would otherwise take up space until the system clears its cache. */
    async discardTemporaryCopy({ uri, isTemporaryCopy }) {
      // The move fails if the copy has already been taken.
      if (isTemporaryCopy)
        await withPartialPath('', (path) => fileSystem.moveFromUri(uri, path).catch(() => {}));
    },

    getImportPath: (name) => `${MEDIA_DIRECTORY}/${name}`,

    async commit(partialPath, importPath, originalPath) {
      await writeLabel(importPath, originalPath);
      await fileSystem.move(partialPath, importPath);
    },

    /** Resolves to the path that the copy was imported under. */
    async readLabel(importPath) {
      return new TextDecoder().decode(await fileSystem.readFile(getLabelPath(importPath)));
    },

    removeLabel: (importPath) => fileSystem.remove(getLabelPath(importPath)),

    async remove(importPath) {
      await fileSystem.remove(getLabelPath(importPath));
      await fileSystem.remove(importPath);
    },

    /** Removes partial copies and labels without a copy. Resolves to `[{ importPath, hasLabel }]` for the rest. */
    async sweep() {
      await fileSystem.remove(PARTIAL_DIRECTORY);
      const paths = (await fileSystem.listNames(MEDIA_DIRECTORY)).map((name) => `${MEDIA_DIRECTORY}/${name}`);
      const labelPaths = new Set(paths.filter((path) => path.endsWith(LABEL_SUFFIX)));
      const copies = paths
        .filter((path) => !labelPaths.has(path))
        .map((importPath) => ({ importPath, hasLabel: labelPaths.has(getLabelPath(importPath)) }));
      for (const { importPath } of copies) labelPaths.delete(getLabelPath(importPath));
      for (const labelPath of labelPaths) await fileSystem.remove(labelPath);
      return copies;
    },
  };
}
