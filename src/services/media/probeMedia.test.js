import fc from 'fast-check';
import { readMediaFixture } from '../../../test/fixtures/readMediaFixture';
import { AppError } from '../../domain/AppError';
import { probeMedia } from './probeMedia';

const GIB = 2 ** 30;
const MIB = 2 ** 20;
const FIXTURE_NAMES = [
  'clip.avi',
  'clip.webm',
  'fragmented.mp4',
  'hdr10.mp4',
  'tracks.mkv',
  'tracks.mov',
  'tracks.mp4',
];

/** Creates a file from byte arrays and from numbers, which stand for that many zero bytes. */
function createFile(...parts) {
  const segments = [];
  let sizeBytes = 0;
  for (const part of parts) {
    if (typeof part !== 'number') segments.push({ start: sizeBytes, bytes: part });
    sizeBytes += part.length ?? part;
  }
  const readLengths = [];
  async function readBytes(offset, length) {
    readLengths.push(length);
    const result = new Uint8Array(length);
    for (const { start, bytes } of segments) {
      const overlap = bytes.subarray(Math.max(0, offset - start), Math.max(0, offset + length - start));
      if (overlap.length > 0) result.set(overlap, Math.max(0, start - offset));
    }
    return result;
  }
  return { sizeBytes, readBytes, readLengths };
}

const probeFixture = (name) => probeMedia(createFile(readMediaFixture(name)));

function createLargeBoxHeader(type, payloadSize) {
  const header = Buffer.from(`\0\0\0\x01${type}\0\0\0\0\0\0\0\0`, 'latin1');
  header.writeBigUInt64BE(BigInt(header.length + payloadSize), 8);
  return header;
}

function sliceBox(bytes, type) {
  const offset = bytes.indexOf(type) - 4;
  return bytes.subarray(offset, offset + bytes.readUInt32BE(offset));
}

/** Returns the parts of `clip.mp4` with a sample table of `tableSize` bytes added to its first track. */
function addSampleTable(tableSize) {
  const bytes = readMediaFixture('clip.mp4');
  const description = sliceBox(bytes, 'stsd');
  const insertOffset = description.byteOffset - bytes.byteOffset + description.length;
  const header = createLargeBoxHeader('sdtp', tableSize);
  for (const type of ['moov', 'trak', 'mdia', 'minf', 'stbl']) {
    const offset = bytes.indexOf(type) - 4;
    bytes.writeUInt32BE(bytes.readUInt32BE(offset) + header.length + tableSize, offset);
  }
  return [bytes.subarray(0, insertOffset), header, tableSize, bytes.subarray(insertOffset)];
}

describe('header fields', () => {
  it.each([
    ['clip.mp4', 'mp4', 'h264', 'aac'],
    ['clip.mov', 'mov', 'h264', 'aac'],
    ['clip.mkv', 'mkv', 'h264', 'aac'],
    ['clip.webm', 'webm', 'vp9', 'opus'],
    ['clip.avi', 'avi', 'h264', 'mp3'],
  ])('reads %s', async (name, container, videoCodec, audioCodec) => {
    expect(await probeFixture(name)).toEqual({
      container,
      durationSec: expect.closeTo(2, 0),
      width: 96,
      height: 54,
      rotation: 0,
      videoCodec,
      hdrTransfer: null,
      audioTracks: [{ codec: audioCodec, channels: 2, language: 'und' }],
      subtitleTracks: [],
      chapterCount: 0,
      chapters: [],
    });
  });

  it.each([
    ['tracks.mp4', 'mov_text'],
    ['tracks.mkv', 'subrip'],
  ])('lists the audio and subtitle tracks of %s', async (name, subtitleCodec) => {
    expect(await probeFixture(name)).toMatchObject({
      audioTracks: [
        { codec: 'aac', channels: 2, language: 'eng' },
        { codec: 'ac3', channels: 6, language: 'deu' },
      ],
      subtitleTracks: [{ codec: subtitleCodec, language: 'fra' }],
    });
  });

  it.each(['tracks.mp4', 'tracks.mov', 'tracks.mkv'])('reads the chapters of %s', async (name) => {
    expect((await probeFixture(name)).chapters).toEqual([
      { name: 'Opening', startSec: 0 },
      { name: 'Été 雨', startSec: 1.5 },
    ]);
  });

  it.each([
    ['hdr10.mp4', 'smpte2084'],
    ['hlg.mkv', 'arib-std-b67'],
  ])('reads the HDR transfer function of %s', async (name, hdrTransfer) => {
    expect(await probeFixture(name)).toMatchObject({ videoCodec: 'hevc', hdrTransfer });
  });

  it('reports rotation apart from the stored dimensions', async () => {
    expect(await probeFixture('rotated.mp4')).toMatchObject({ width: 96, height: 54, rotation: -90 });
  });

  it('takes the duration of a fragmented MP4 from its last indexed fragment', async () => {
    expect((await probeFixture('fragmented.mp4')).durationSec).toBe(2);
  });

  it('walks the fragments of a fragmented MP4 that has no index', async () => {
    const bytes = readMediaFixture('fragmented.mp4');
    const file = createFile(bytes.subarray(0, bytes.indexOf('mfra') - 4));
    expect((await probeMedia(file)).durationSec).toBe(2);
  });

  it('gives no duration for an AVI file whose frame count is a placeholder', async () => {
    const bytes = readMediaFixture('clip.avi');
    bytes.writeUInt32LE(2 ** 30, bytes.indexOf('vids') + 32);
    expect((await probeMedia(createFile(bytes))).durationSec).toBeNull();
  });

  it('ignores data that a camera appended after the last box', async () => {
    const file = createFile(readMediaFixture('clip.mov'), Buffer.from('vendor trailer, not a box'));
    expect((await probeMedia(file)).durationSec).toBe(2);
  });
});

describe('reads', () => {
  it('finds moov after 5 GiB of media data in two reads', async () => {
    const bytes = readMediaFixture('clip.mov');
    const file = createFile(
      sliceBox(bytes, 'ftyp'),
      createLargeBoxHeader('mdat', 5 * GIB),
      5 * GIB,
      sliceBox(bytes, 'moov'),
    );
    expect((await probeMedia(file)).videoCodec).toBe('h264');
    expect(file.readLengths).toEqual([65536, 65536]);
  });

  it('skips a sample table of 20 MiB', async () => {
    const file = createFile(...addSampleTable(20 * MIB));
    expect((await probeMedia(file)).audioTracks).toHaveLength(1);
    expect(file.readLengths).toEqual([65536, 65536]);
  });
});

describe('errors', () => {
  it('rejects bytes of another format', async () => {
    const file = createFile(Buffer.from('<html>404 Not Found</html>'));
    await expect(probeMedia(file)).rejects.toMatchObject({ code: 'unsupportedContainer' });
  });

  it('rejects an empty file', async () => {
    await expect(probeMedia(createFile())).rejects.toMatchObject({ code: 'damagedMedia' });
  });

  it.each(['clip.mp4', 'clip.mov', 'clip.mkv', 'clip.avi'])(
    'rejects %s without its last quarter',
    async (name) => {
      const bytes = readMediaFixture(name);
      const file = createFile(bytes.subarray(0, bytes.length * 0.75));
      await expect(probeMedia(file)).rejects.toMatchObject({ code: 'damagedMedia' });
    },
  );

  it('refuses a header above 8 MiB before reading it', async () => {
    const movie = sliceBox(readMediaFixture('clip.mp4'), 'moov');
    const file = createFile(
      createLargeBoxHeader('ftyp', 9 * MIB),
      9 * MIB,
      movie,
      createLargeBoxHeader('mdat', 0),
    );
    await expect(probeMedia(file)).rejects.toThrow('maxHeaderBytes=8388608');
    expect(Math.max(...file.readLengths)).toBe(65536);
  });

  it('gives up on an AVI file that is zero-filled after its signature', async () => {
    const file = createFile(readMediaFixture('clip.avi').subarray(0, 12), GIB);
    await expect(probeMedia(file)).rejects.toMatchObject({ code: 'damagedMedia' });
  });

  it('passes an error of readBytes through', async () => {
    const error = new RangeError('Connection reset');
    await expect(probeMedia({ sizeBytes: 100, readBytes: () => Promise.reject(error) })).rejects.toBe(error);
  });
});

describe.each(FIXTURE_NAMES)('mutations of %s', (name) => {
  const original = readMediaFixture(name);
  const offsetArbitrary = fc.noBias(fc.nat(original.length - 1));
  const byteArbitrary = fc.oneof(fc.constantFrom(0, 1, 0x7f, 0x80, 0xff), fc.nat(255));

  async function expectResultOrAppError(file) {
    const outcome = await probeMedia(file).then(
      () => 'probed',
      (error) => (error instanceof AppError ? error.code : error.stack),
    );
    expect(['probed', 'damagedMedia', 'unsupportedContainer']).toContain(outcome);
    expect(file.readLengths.reduce((sum, length) => sum + length, 0)).toBeLessThanOrEqual(8 * MIB);
  }

  it('settles within the byte limit when bytes are overwritten', async () => {
    const edits = fc.array(fc.tuple(offsetArbitrary, byteArbitrary), {
      minLength: 1,
      maxLength: 40,
      size: 'max',
    });
    const property = fc.asyncProperty(edits, fc.constantFrom(0, GIB), (byteEdits, paddingSize) => {
      const bytes = Uint8Array.from(original);
      for (const [offset, value] of byteEdits) bytes[offset] = value;
      return expectResultOrAppError(createFile(bytes, paddingSize));
    });
    await fc.assert(property, { seed: 3, numRuns: 200 });
  });

  it('settles within the byte limit when truncated', async () => {
    const property = fc.asyncProperty(offsetArbitrary, (length) =>
      expectResultOrAppError(createFile(original.subarray(0, length))),
    );
    await fc.assert(property, { seed: 3, numRuns: 50 });
  });
});
