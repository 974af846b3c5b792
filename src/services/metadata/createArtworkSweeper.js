import { selectUnusedArtwork } from '../database/repositories/artworkRepository';

const ARTWORK_DIRECTORIES = ['artwork', 'posters'];

/** Removes the stored images that a merge of titles, a crash or a reset of the database left without a row. */
export function createArtworkSweeper({ database, fileSystem }) {
  async function sweep() {
    const paths = [];
    for (const directory of ARTWORK_DIRECTORIES) {
      for (const name of await fileSystem.listNames(directory)) paths.push(`${directory}/${name}`);
    }
    if (paths.length === 0) return;
    // A poster enters `posters/` inside the transaction that records it, so this query sees its row.
    for (const path of await selectUnusedArtwork(database, paths)) await fileSystem.remove(path);
  }

  return { sweep, start: sweep };
}
