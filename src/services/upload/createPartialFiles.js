import { getStem, joinPath } from '../../domain/paths';
import { getUsableBytes } from '../storage/freeSpace';

const UPLOAD_DIRECTORY = 'partial/uploads';

const getDataPath = (uploadId) => joinPath(UPLOAD_DIRECTORY, `${uploadId}.part`);
const getOfferPath = (uploadId) => joinPath(UPLOAD_DIRECTORY, `${uploadId}.json`);

/**
 * Keeps unfinished uploads on disk: the bytes so far, and the offer that they belong to. Files are named by
 * upload id, so no name from a browser reaches the file system.
 * @param {import('../adapters').FileSystem} fileSystem
 */
export function createPartialFiles(fileSystem) {
  const getSize = async (uploadId) => (await fileSystem.getSize(getDataPath(uploadId))) ?? 0;

  async function remove(uploadId) {
    await fileSystem.remove(getDataPath(uploadId));
    await fileSystem.remove(getOfferPath(uploadId));
  }

  /** Returns null if the app ended before the offer was written whole. */
  async function readOffer(uploadId) {
    try {
      return JSON.parse(new TextDecoder().decode(await fileSystem.readFile(getOfferPath(uploadId))));
    } catch {
      return null;
    }
  }

  return {
    getSize,
    remove,
    /** The space that uploads may use. */
    getFreeBytes: () => getUsableBytes(fileSystem),
    getUri: (uploadId) => fileSystem.getUri(getDataPath(uploadId)),
    openAppender: (uploadId) => fileSystem.openAppender(getDataPath(uploadId)),

    writeOffer({ id, path, sizeBytes, modifiedAt, updatedAt }) {
      const text = JSON.stringify({ path, sizeBytes, modifiedAt, updatedAt });
      return fileSystem.writeFile(getOfferPath(id), new TextEncoder().encode(text));
    },

    /** Returns the offers that can continue, and removes every other file. */
    async recoverOffers() {
      const offers = [];
      for (const id of new Set((await fileSystem.listNames(UPLOAD_DIRECTORY)).map(getStem))) {
        const offer = await readOffer(id);
        const receivedBytes = await getSize(id);
        if (offer && receivedBytes > 0) offers.push({ ...offer, id, receivedBytes });
        else await remove(id);
      }
      return offers;
    },
  };
}
