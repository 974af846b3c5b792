import { AppError } from '../../domain/AppError';

/** Left free, so that the database can still save progress. */
export const RESERVED_BYTES = 50 * 1024 * 1024;

/** The messages of SQLite, POSIX and Foundation. None of the adapters has a code for a full disk. */
const DISK_FULL_PATTERN = /ENOSPC|no space left|disk is full|enough space|out of space/i;

/** Tells whether a write failed because the disk is full. */
export const isDiskFullError = (error) => DISK_FULL_PATTERN.test(error.message);

/** Resolves to the free bytes that imports, uploads and downloads may use. */
export async function getUsableBytes(fileSystem) {
  return Math.max((await fileSystem.getFreeBytes()) - RESERVED_BYTES, 0);
}

/** Resolves to the usable bytes that remain after `sizeBytes`, or rejects with `insufficientSpace`. */
export async function getSpareBytes(fileSystem, sizeBytes) {
  const freeBytes = await getUsableBytes(fileSystem);
  if (sizeBytes <= freeBytes) return freeBytes - sizeBytes;
  const message = `Not enough space: sizeBytes=${sizeBytes}, freeBytes=${freeBytes}`;
  throw new AppError('insufficientSpace', message, { sizeBytes, freeBytes });
}
