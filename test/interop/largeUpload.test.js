import { createHash, randomBytes } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { CHUNK_BYTES } from '../upload/createUploadClient';
import { startUploadServer, waitForUpload } from '../upload/startUploadServer';

const MIB = 1024 ** 2;
const SIZE_BYTES = 4 * 1024 * MIB + 12345;
const TIMEOUT_MS = 10 * 60 * 1000;

it(
  'stores a file above 4 GiB with its exact size and hash, in flat memory',
  async () => {
    const { services, client } = await startUploadServer();
    const chunk = randomBytes(CHUNK_BYTES);
    const sentHash = createHash('sha256');
    const startRssBytes = process.memoryUsage.rss();
    let peakRssBytes = startRssBytes;

    function readChunk(offset, length) {
      peakRssBytes = Math.max(peakRssBytes, process.memoryUsage.rss());
      // The offset makes every chunk different, so that a misplaced one changes the hash.
      chunk.writeDoubleBE(offset);
      sentHash.update(chunk.subarray(0, length));
      return chunk.subarray(0, length);
    }

    await client.sendFile({ path: 'Low Tide.ts', sizeBytes: SIZE_BYTES, readChunk });
    const { match } = await waitForUpload(services, ({ status }) => status === 'added');
    const storedFile = createReadStream(
      new URL((await services.mediaAccess.resolveStream(match.fileId)).uri),
    );
    const storedHash = createHash('sha256');
    await pipeline(storedFile, storedHash);

    expect([storedFile.bytesRead, storedHash.read()]).toEqual([SIZE_BYTES, sentHash.digest()]);
    expect(peakRssBytes - startRssBytes).toBeLessThan(256 * MIB);
  },
  TIMEOUT_MS,
);
