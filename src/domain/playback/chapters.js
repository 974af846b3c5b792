/** @typedef {{ startSec: number, name: string | null }} Chapter Lists of chapters are ordered by `startSec`. */

const SEGMENT_GAP_PT = 3;
const MIN_SEGMENT_WIDTH_PT = 9;

/** Whole names only: "Opening Night" is a scene, and "Introduction" is a lecture's content. */
const INTRO_NAME_PATTERN =
  /^(?:\d+\W+)?(?:intro|op ?\d*|opening(?: (?:credits|titles?|theme|song|sequence))?|main titles?|title sequence)$/i;

/** Returns the index of the chapter that contains `positionSec`, or -1. */
export function findChapterIndex(chapters, positionSec) {
  return chapters.findLastIndex((chapter) => chapter.startSec <= positionSec);
}

/** Returns the chapter's own name, or "Chapter 3". */
export function getChapterName(chapters, chapterIndex) {
  return chapters[chapterIndex].name || `Chapter ${chapterIndex + 1}`;
}

/** Returns the position at which the intro that contains `positionSec` ends, or null outside an intro. */
export function findIntroEnd(chapters, positionSec) {
  const chapterIndex = findChapterIndex(chapters, positionSec);
  const isIntro = INTRO_NAME_PATTERN.test(chapters[chapterIndex]?.name?.trim() ?? '');
  return isIntro ? (chapters[chapterIndex + 1]?.startSec ?? null) : null;
}

/**
 * Divides a seek bar at the chapters. A chapter too short to draw joins the one before it.
 *
 * @returns {{ left: number, width: number }[]} In points.
 */
export function getChapterSegments({ chapters, durationSec, barWidth }) {
  const starts = [0];
  for (const chapter of chapters) {
    const left = (chapter.startSec / durationSec) * barWidth;
    if (left - starts.at(-1) >= MIN_SEGMENT_WIDTH_PT && barWidth - left >= MIN_SEGMENT_WIDTH_PT)
      starts.push(left);
  }
  return starts.map((left, index) => {
    const right = index === starts.length - 1 ? barWidth : starts[index + 1] - SEGMENT_GAP_PT;
    return { left, width: right - left };
  });
}
