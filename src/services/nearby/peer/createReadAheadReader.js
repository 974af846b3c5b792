/**
 * Reads a remote file in aligned blocks and fetches the next block while the current one is
 * consumed, so that a round trip's latency overlaps with playback.
 *
 * @param {{ sizeBytes: number, blockBytes: number,
 *   readBlock: (offset: number, length: number) => Promise<Uint8Array> }} file
 * @returns {import('../NearbyTransport').MediaReader}
 */
export function createReadAheadReader({ sizeBytes, blockBytes, readBlock }) {
  const blockPromisesByIndex = new Map();

  function fetchBlock(index) {
    if (!blockPromisesByIndex.has(index)) {
      const blockPromise = readBlock(index * blockBytes, blockBytes);
      // A block that failed is fetched again when it is needed.
      blockPromise.catch(() => blockPromisesByIndex.delete(index));
      blockPromisesByIndex.set(index, blockPromise);
    }
    return blockPromisesByIndex.get(index);
  }

  async function readBytes(offset, length) {
    const endOffset = Math.min(offset + length, sizeBytes);
    if (offset >= endOffset) return new Uint8Array(0);

    const bytes = new Uint8Array(endOffset - offset);
    const lastIndex = Math.floor((endOffset - 1) / blockBytes);
    for (let index = Math.floor(offset / blockBytes); index <= lastIndex; index += 1) {
      const blockOffset = index * blockBytes;
      const blockPromise = fetchBlock(index);
      if (blockOffset + blockBytes < sizeBytes) fetchBlock(index + 1);

      const startOffset = Math.max(offset, blockOffset);
      const part = (await blockPromise).subarray(startOffset - blockOffset, endOffset - blockOffset);
      bytes.set(part, startOffset - offset);
      // The file is shorter than it was described: report that, not zeros.
      const partEndOffset = startOffset + part.length;
      if (partEndOffset < Math.min(endOffset, blockOffset + blockBytes))
        return bytes.subarray(0, partEndOffset - offset);
    }

    for (const index of blockPromisesByIndex.keys()) {
      if (index !== lastIndex && index !== lastIndex + 1) blockPromisesByIndex.delete(index);
    }
    return bytes;
  }

  return { sizeBytes, readBytes };
}
