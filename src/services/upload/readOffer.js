import { Buffer } from 'buffer';
import { z } from 'zod';

import { getFileType, MAX_SIDECAR_BYTES } from '../../domain/fileTypes';
import { getExtension } from '../../domain/paths';
import { normalizeUploadPath } from '../../domain/upload/normalizeUploadPath';
import { HttpError } from '../localServer/HttpError';

const MAX_PATH_LENGTH = 4096;
const ID_BYTES = 16;

const offerSchema = z.object({
  path: z.string().max(MAX_PATH_LENGTH).transform(normalizeUploadPath),
  sizeBytes: z.int().nonnegative(),
  modifiedAt: z.number(),
});

/**
 * Reads the description of a file that a browser wants to send, and refuses what the library would not take.
 * @param {import('../localServer/types').HttpRequest} request
 * @param {import('../adapters').Crypto} crypto
 * @returns {Promise<{ id: string, path: string, sizeBytes: number, modifiedAt: number }>}
 */
export async function readOffer(request, crypto) {
  const { path, sizeBytes, modifiedAt } = await request.readJson(offerSchema);
  const fileType = getFileType(path);
  const maxBytes = MAX_SIDECAR_BYTES[fileType] ?? Infinity;
  if (!fileType) {
    throw new HttpError(415, 'unsupportedType', `Unsupported file type: extension=${getExtension(path)}`);
  }
  if (sizeBytes === 0) throw new HttpError(400, 'emptyFile', 'File is empty: sizeBytes=0');
  if (sizeBytes > maxBytes) {
    throw new HttpError(
      413,
      'fileTooLarge',
      `File is too large: fileType=${fileType}, maxBytes=${maxBytes}`,
      { maxBytes },
    );
  }

  const digest = await crypto.hashSha256(
    new TextEncoder().encode(JSON.stringify([path, sizeBytes, modifiedAt])),
  );
  return { id: Buffer.from(digest).toString('hex', 0, ID_BYTES), path, sizeBytes, modifiedAt };
}
