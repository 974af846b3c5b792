/**
 * Returns the MP4 `clip` with `text` appended in a `free` box, which players ignore, so that each
 * text yields a file with a content id of its own.
 */
export function appendFreeBox(clip, text) {
  const box = new TextEncoder().encode(`\0\0\0\0free${text}`);
  new DataView(box.buffer).setUint32(0, box.length);
  const bytes = new Uint8Array(clip.length + box.length);
  bytes.set(clip);
  bytes.set(box, clip.length);
  return bytes;
}
