import { AppError } from '../../domain/AppError';
import { PROBED_EXTENSIONS } from '../../domain/fileTypes';
import { createFileIdInput, FILE_ID_SAMPLE_BYTES, formatFileId } from '../../domain/library/identity';
import { getExtension } from '../../domain/paths';
import { probeMedia } from './probeMedia';

/** @typedef {{ sizeBytes: number, readBytes: (offset: number, length: number) => Promise<Uint8Array> }} ByteSource */

async function readExactly({ readBytes }, offset, length) {
  const bytes = await readBytes(offset, length);
  if (bytes.length !== length) {
    throw new AppError(
      'damagedMedia',
      `Short read: offset=${offset}, length=${length}, byteCount=${bytes.length}`,
    );
  }
  return bytes;
}

/** Returns the two samples of the id, and the ranges that were read for them: one read for a small file, else two. */
async function readSamples(source) {
  const { sizeBytes } = source;
  if (sizeBytes === 0) throw new AppError('damagedMedia', 'The file is empty: sizeBytes=0');
  const sampleBytes = Math.min(FILE_ID_SAMPLE_BYTES, sizeBytes);
  const offsets = sizeBytes <= 2 * FILE_ID_SAMPLE_BYTES ? [0] : [0, sizeBytes - sampleBytes];
  const length = offsets.length === 1 ? sizeBytes : sampleBytes;
  const ranges = await Promise.all(
    offsets.map(async (offset) => ({ offset, bytes: await readExactly(source, offset, length) })),
  );
  return {
    ranges,
    headBytes: ranges[0].bytes.subarray(0, sampleBytes),
    tailBytes: ranges.at(-1).bytes.subarray(-sampleBytes),
  };
}

async function hashSamples(sizeBytes, { headBytes, tailBytes }, crypto) {
  return formatFileId(await crypto.hashSha256(createFileIdInput(sizeBytes, headBytes, tailBytes)));
}

/** Returns the id that every device derives from this content. */
export async function computeFileId(source, crypto) {
  return hashSamples(source.sizeBytes, await readSamples(source), crypto);
}

/**
 * Identifies and probes a video. The probe reuses the bytes that were read for the id. Rejects with `damagedMedia`,
 * `unsupportedContainer` or the error of `readBytes`.
 *
 * @param {ByteSource & { path: string }} source
 * @returns {Promise<{ fileId: string, media: Partial<import('./probeMedia').MediaInfo> }>}
 */
export async function inspectFile(source, crypto) {
  const samples = await readSamples(source);
  const fileId = await hashSamples(source.sizeBytes, samples, crypto);
  const extension = getExtension(source.path);
  if (!PROBED_EXTENSIONS.includes(extension)) return { fileId, media: { container: extension } };

  async function readBytes(offset, length) {
    const end = Math.min(offset + length, source.sizeBytes);
    const range = samples.ranges.find(
      (candidate) => offset >= candidate.offset && end <= candidate.offset + candidate.bytes.length,
    );
    return range
      ? range.bytes.subarray(offset - range.offset, end - range.offset)
      : source.readBytes(offset, length);
  }
  return { fileId, media: await probeMedia({ sizeBytes: source.sizeBytes, readBytes }) };
}
