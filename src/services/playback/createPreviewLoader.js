const PREVIEW_STEP_SEC = 5;
const MAX_CACHED_IMAGE_COUNT = 60;

/**
 * Loads scrub previews one at a time, skipping the positions that the finger has already left.
 *
 * @param {(positionSec: number) => Promise<object>} createImage
 * @param {(image: object) => void} onImage
 * @returns {(positionSec: number) => Promise<void>} Requests the preview of a position.
 */
export function createPreviewLoader(createImage, onImage) {
  const imagesByPosition = new Map();
  let requestedSec = null;
  let isLoading = false;

  async function loadImage(positionSec) {
    // A frame that cannot be decoded is remembered as null, and the previous preview stays.
    const image = await createImage(positionSec).catch(() => null);
    if (imagesByPosition.size >= MAX_CACHED_IMAGE_COUNT) {
      imagesByPosition.delete(imagesByPosition.keys().next().value);
    }
    imagesByPosition.set(positionSec, image);
  }

  return async function requestPreview(positionSec) {
    requestedSec = Math.floor(positionSec / PREVIEW_STEP_SEC) * PREVIEW_STEP_SEC;
    if (isLoading) return;
    isLoading = true;
    let shownSec = null;
    while (shownSec !== requestedSec) {
      shownSec = requestedSec;
      if (!imagesByPosition.has(shownSec)) await loadImage(shownSec);
      if (imagesByPosition.get(shownSec)) onImage(imagesByPosition.get(shownSec));
    }
    isLoading = false;
  };
}
