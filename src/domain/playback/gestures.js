import { clampPosition } from './timeline';

/** Touches that start this close to an edge, beyond the safe area, belong to the system's gestures. */
const EDGE_MARGIN_PT = 24;
/** The share of the width, on each side, in which a double tap seeks. */
const SEEK_ZONE_RATIO = 0.4;
/** The time that a swipe across the whole width scrubs, unless the file is shorter. */
const SCRUB_RANGE_SEC = 180;
/** The share of the height that takes brightness or volume from 0 to 1. */
const LEVEL_RANGE_RATIO = 0.6;

/**
 * @typedef {object} GestureArea
 * @property {number} width
 * @property {number} height
 * @property {{ top: number, right: number, bottom: number, left: number }} insets The safe area.
 */

/**
 * Decides what a drag controls, from where it started and its first movement.
 *
 * @param {{ startX: number, startY: number, deltaX: number, deltaY: number }} drag
 * @param {GestureArea} area
 * @returns {'scrub' | 'brightness' | 'volume' | null} Null for a drag from a system edge.
 */
export function classifyDrag({ startX, startY, deltaX, deltaY }, { width, height, insets }) {
  'worklet';
  const isInsideEdges =
    startX >= insets.left + EDGE_MARGIN_PT &&
    startX <= width - insets.right - EDGE_MARGIN_PT &&
    startY >= insets.top + EDGE_MARGIN_PT &&
    startY <= height - insets.bottom - EDGE_MARGIN_PT;
  if (!isInsideEdges) return null;
  if (Math.abs(deltaX) > Math.abs(deltaY)) return 'scrub';
  return startX < width / 2 ? 'brightness' : 'volume';
}

/** Returns -1 for a tap in the left seek zone, 1 in the right one and 0 between them. */
export function getSeekDirection(x, width) {
  if (x < width * SEEK_ZONE_RATIO) return -1;
  return x > width * (1 - SEEK_ZONE_RATIO) ? 1 : 0;
}

/** Returns the position that a horizontal swipe of `deltaX` points selects. */
export function getScrubPosition({ startSec, deltaX, width, durationSec }) {
  'worklet';
  const rangeSec = Math.min(SCRUB_RANGE_SEC, durationSec);
  return clampPosition(startSec + (deltaX / width) * rangeSec, durationSec);
}

/** Returns the brightness or volume, from 0 to 1, that a vertical swipe of `deltaY` points selects. */
export function getDraggedLevel({ startLevel, deltaY, height }) {
  'worklet';
  return Math.max(0, Math.min(1, startLevel - deltaY / (height * LEVEL_RANGE_RATIO)));
}
