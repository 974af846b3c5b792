function formatTimestamp(seconds) {
  return new Date(Math.round(seconds * 1000)).toISOString().slice(11, 23).replace('.', ',');
}

/** Returns `cues` as SubRip text, the one subtitle format that nearly every TV reads. */
export function formatSrt(cues) {
  return cues
    .map(({ startSec, endSec, text }, index) => {
      // An empty line would end the cue.
      const lines = text.split(/\r?\n/).filter((line) => line.trim() !== '');
      const timing = `${formatTimestamp(startSec)} --> ${formatTimestamp(endSec)}`;
      return [index + 1, timing, ...lines, '', ''].join('\r\n');
    })
    .join('');
}
