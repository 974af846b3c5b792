import { YEAR } from './vocabulary';

const CAMERA_CLIP_PATTERNS = [
  // A device prefix and a counter or timestamp: IMG_0102, PXL_20240309_181502, DSCF0001.
  /^(?:img|vid|video|mov|mvi|mah|pxl|dji|dsc[fn]?|cimg|pict|win)[_-]?e?\d{4}(?![._ ]\d{3,4}p)/i,
  // GoPro, Sony and Panasonic counters: GOPR0311, GX010311, C0001, P1000123.
  /^(?:gopr\d{4}|g[hxp]\d{6}|c\d{4}|p\d{7})\b/i,
  // Screen recorders and messengers.
  /^(?:screen[ _-]?record(?:ing|er)?|rpreplay|whatsapp video|signal-\d{4}|fullsizerender)/i,
  // A timestamp alone: 20240309_181502, 2024-03-09 18.15.02.
  new RegExp(`^${YEAR}-?\\d\\d-?\\d\\d[ _T-]\\d\\d[.:_-]?\\d\\d[.:_-]?\\d\\d`),
  // A UUID, as iOS names a video exported from Photos.
  /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/i,
];

/**
 * Returns whether a camera, phone or screen recorder chose `baseName`.
 *
 * @param {string} baseName A file name without its extension.
 * @returns {boolean}
 */
export function isCameraClipName(baseName) {
  return CAMERA_CLIP_PATTERNS.some((pattern) => pattern.test(baseName));
}
