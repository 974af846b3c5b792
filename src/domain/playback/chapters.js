/** @typedef {{ startSec: number, name: string | null }} Chapter Lists of chapters are ordered by `startSec`. */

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

/** Returns the chapter boundaries inside the file, as ratios of `durationSec`, for the seek bar. */
export function getChapterRatios(chapters, durationSec) {
  return chapters.map((chapter) => chapter.startSec / durationSec).filter((ratio) => ratio > 0 && ratio < 1);
}
