import { getExtension } from '../../domain/paths';

const PARTIAL_DIRECTORY = 'partial/artwork';

/** The longer edge of stored artwork, by role. */
const MAX_EDGE_PX = { poster: 900, backdrop: 1600, still: 640, frame: 960 };

/** Names one version of a sidecar. Each title has a copy of its own, because the copy is deleted with the title. */
function getCopyPath({ titleId, roleName, sidecar }) {
  return `artwork/${titleId}-${roleName}-${sidecar.id}-${sidecar.sizeBytes}-${sidecar.modifiedAt}.jpg`;
}

/** Keeps scaled copies of images in the app's storage, so that they show offline. */
export function createArtworkStore({ fileSystem, imageScaler, crypto }) {
  /** Resolves to `path`, or to null if what `writeOriginal` wrote is not an image. */
  async function storeScaled({ path, roleName, extension }, writeOriginal) {
    const partialPath = `${PARTIAL_DIRECTORY}/${crypto.createUuid()}.${extension}`;
    try {
      await writeOriginal(partialPath);
      const scaledUri = await imageScaler.scaleImage(fileSystem.getUri(partialPath), MAX_EDGE_PX[roleName]);
      if (!scaledUri) return null;
      await fileSystem.moveFromUri(scaledUri, path);
      return path;
    } finally {
      await fileSystem.remove(partialPath);
    }
  }

  return {
    /** Removes what a crash left behind. */
    removePartialFiles: () => fileSystem.remove(PARTIAL_DIRECTORY),

    /** @param {{ titleId: string, roleName: string, sidecar: object }} copy */
    async findSidecarCopy(copy) {
      const path = getCopyPath(copy);
      return (await fileSystem.getSize(path)) === null ? null : path;
    },

    /** Resolves to the path of the copy, or to null if `bytes` are not an image. */
    storeSidecar(copy, bytes) {
      const target = {
        path: getCopyPath(copy),
        roleName: copy.roleName,
        extension: getExtension(copy.sidecar.name),
      };
      return storeScaled(target, (partialPath) => fileSystem.writeFile(partialPath, bytes));
    },

    /** Takes over the temporary image at `uri` as the frame of a file. Resolves to its path or to null. */
    storeFrame(fileId, uri) {
      const target = { path: `artwork/${fileId}.jpg`, roleName: 'frame', extension: 'jpg' };
      return storeScaled(target, (partialPath) => fileSystem.moveFromUri(uri, partialPath));
    },
  };
}
