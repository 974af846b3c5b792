import { appendFreeBox } from './appendFreeBox';
import { getSampleUrl } from './getSampleUrl';

/** Returns the bytes of `path` in dev/public/sample. */
export async function loadSampleFile(path) {
  const response = await fetch(getSampleUrl(path));
  return new Uint8Array(await response.arrayBuffer());
}

/** Returns the clip of the catalogue title `slug`, with a content id that depends on `uniqueKey`. */
export async function loadSampleClip(slug, uniqueKey) {
  return appendFreeBox(await loadSampleFile(`clips/${slug}.mp4`), uniqueKey);
}
