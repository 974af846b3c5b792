/**
 * Creates a lookup of the subtitle text at a position. Overlapping cues are joined, one under the other.
 *
 * @param {{ startSec: number, endSec: number, text: string }[]} cues Ordered by `startSec`.
 * @returns {(positionSec: number) => string} The text, or '' between cues.
 */
export function createCueLookup(cues) {
  // The latest end among cues 0..i bounds the backward scan for overlapping cues.
  let latestEndSec = 0;
  const latestEnds = cues.map((cue) => (latestEndSec = Math.max(latestEndSec, cue.endSec)));

  function countStartedCues(positionSec) {
    let low = 0;
    let high = cues.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (cues[middle].startSec <= positionSec) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  return (positionSec) => {
    const texts = [];
    for (let index = countStartedCues(positionSec) - 1; latestEnds[index] > positionSec; index -= 1) {
      if (cues[index].endSec > positionSec) texts.unshift(cues[index].text);
    }
    // ASS scripts repeat a line on several layers to draw its outline.
    return [...new Set(texts)].join('\n');
  };
}
