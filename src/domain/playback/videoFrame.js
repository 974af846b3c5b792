/** @typedef {{ left: number, top: number, width: number, height: number }} Frame */

export const ASPECT_MODES = [
  { id: 'fit', name: 'Fit', description: 'The whole picture' },
  { id: 'fill', name: 'Fill', description: 'Crops to fill the screen' },
  { id: 'stretch', name: 'Stretch', description: 'Fills the screen without cropping' },
  { id: '16:9', name: '16:9', description: 'Widescreen' },
  { id: '4:3', name: '4:3', description: 'Classic TV' },
];

export const DEFAULT_ASPECT_RATIO = 16 / 9;

const CONTENT_FITS = { fit: 'contain', fill: 'cover', stretch: 'fill', '16:9': 'fill', '4:3': 'fill' };
const FORCED_ASPECT_RATIOS = { '16:9': 16 / 9, '4:3': 4 / 3 };
/** In portrait the picture is centred above the middle, which leaves the lower part to the controls. */
const PORTRAIT_CENTER_RATIO = 0.38;

/** Returns the largest size of `aspectRatio` inside `bounds`. */
function fitSize(aspectRatio, bounds) {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/**
 * Returns where the video view goes in the window, and how the picture fills that view.
 *
 * @param {{ aspectMode: string, aspectRatio: number, window: { width: number, height: number } }} layout
 * @returns {Frame & { contentFit: 'contain' | 'cover' | 'fill' }}
 */
export function computeVideoFrame({ aspectMode, aspectRatio, window }) {
  const contentFit = CONTENT_FITS[aspectMode];
  const windowFrame = { left: 0, top: 0, width: window.width, height: window.height, contentFit };
  if (aspectMode === 'fill' || aspectMode === 'stretch') return windowFrame;

  const { width, height } = fitSize(FORCED_ASPECT_RATIOS[aspectMode] ?? aspectRatio, window);
  const isRaised = window.height > window.width && height < window.height / 2;
  // The engine knows the true shape of an anamorphic picture, so Fit leaves the letterboxing to it.
  if (aspectMode === 'fit' && !isRaised) return windowFrame;
  const centerY = window.height * (isRaised ? PORTRAIT_CENTER_RATIO : 0.5);
  return { left: (window.width - width) / 2, top: centerY - height / 2, width, height, contentFit };
}

/** Returns the scale that gives `contentFit` on a view that always letterboxes its picture. */
export function computePictureScale({ contentFit, aspectRatio, width, height }) {
  if (contentFit === 'contain') return { scaleX: 1, scaleY: 1 };
  const picture = fitSize(aspectRatio, { width, height });
  const scaleX = width / picture.width;
  const scaleY = height / picture.height;
  if (contentFit === 'fill') return { scaleX, scaleY };
  return { scaleX: Math.max(scaleX, scaleY), scaleY: Math.max(scaleX, scaleY) };
}
