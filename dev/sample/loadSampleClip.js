import { getSampleUrl } from './getSampleUrl';

/** Returns the bytes of `path` in dev/public/sample. */
export async function loadSampleFile(path) {
  const response = await fetch(getSampleUrl(path));
  return new Uint8Array(await response.arrayBuffer());
}

/**
 * Returns the clip of the catalogue title `slug`. `uniqueKey` is appended in an MP4 `free` box,
 * which players ignore, so that each key yields a file with a content id of its own.
 */
export async function loadSampleClip(slug, uniqueKey) {
  const clip = await loadSampleFile(`clips/${slug}.mp4`);
  const box = new TextEncoder().encode(`\0\0\0\0free${uniqueKey}`);
  new DataView(box.buffer).setUint32(0, box.length);
  const bytes = new Uint8Array(clip.length + box.length);
  bytes.set(clip);
  bytes.set(box, clip.length);
  return bytes;
}
