import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import chardet from 'chardet';

import { AppError } from '../../domain/AppError';
import { MAX_SIDECAR_BYTES } from '../../domain/fileTypes';
import { parseAssEvents } from './parseAssEvents';
import { parseCueBlocks } from './parseCueBlocks';
import { stripMarkup } from './stripMarkup';

/** @typedef {{ startSec: number, endSec: number, text: string }} Cue */

/** A wrong code page leaves many characters undecodable; a damaged file leaves a few. */
const MAX_UNDECODABLE_RATIO = 0.02;
const ASS_SECTION_PATTERN = /^[ \t]*\[(?:Script Info|Events)\]/im;

/** Throws AppError `fileTooLarge` when `sizeBytes` exceeds the limit. */
export function assertSubtitleSize(sizeBytes, fileName) {
  if (sizeBytes <= MAX_SIDECAR_BYTES.subtitle) return;
  throw new AppError(
    'fileTooLarge',
    `Subtitle file exceeds the size limit: fileName=${fileName}, sizeBytes=${sizeBytes}, limit=${MAX_SIDECAR_BYTES.subtitle}`,
  );
}

function createEncodingError(fileName, cause) {
  const message = `Not text in UTF-8, UTF-16 or a legacy code page: fileName=${fileName}`;
  return new AppError('subtitleEncoding', message, { cause });
}

function decodeText(bytes, fileName) {
  try {
    return legacyHookDecode(bytes, chardet.detect(bytes));
  } catch (cause) {
    throw createEncodingError(fileName, cause);
  }
}

/**
 * Parses an SRT, WebVTT, ASS or SSA file. The content decides the format, since extensions are often wrong.
 *
 * @param {Uint8Array} bytes
 * @param {string} fileName Named in errors.
 * @returns {Promise<Cue[]>} Cues ordered by `startSec`, with no markup in `text`. Rejects with AppError
 *   `subtitleEmpty`, `fileTooLarge`, `subtitleEncoding` or `subtitleFormat`.
 */
export async function parseSubtitleFile(bytes, fileName) {
  if (bytes.length === 0) throw new AppError('subtitleEmpty', `Subtitle file is empty: fileName=${fileName}`);
  assertSubtitleSize(bytes.length, fileName);

  const text = decodeText(bytes, fileName).trimStart();
  if (text.split('\uFFFD').length - 1 > text.length * MAX_UNDECODABLE_RATIO)
    throw createEncodingError(fileName);
  const lines = text.split(/\r*\n|\r/);
  const parsedCues = ASS_SECTION_PATTERN.test(text) ? parseAssEvents(lines) : parseCueBlocks(lines);
  for (const cue of parsedCues) cue.text = stripMarkup(cue.text);
  const cues = parsedCues.filter((cue) => cue.text !== '' && cue.endSec > cue.startSec);

  if (cues.length === 0) {
    if (text.includes('\0')) throw createEncodingError(fileName);
    throw new AppError('subtitleFormat', `No SRT, WebVTT or ASS cues found: fileName=${fileName}`);
  }
  return cues.sort((first, second) => first.startSec - second.startSec);
}
