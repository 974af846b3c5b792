import { parseTimestamp } from './parseTimestamp';

const TIMING_SEPARATOR = '-->';
const SEQUENCE_NUMBER_PATTERN = /^\d+$/;

function parseTimingLine(line) {
  const separatorIndex = line.indexOf(TIMING_SEPARATOR);
  if (separatorIndex === -1) return null;
  const startSec = parseTimestamp(line.slice(0, separatorIndex));
  const endSec = parseTimestamp(line.slice(separatorIndex + TIMING_SEPARATOR.length));
  return startSec === null || endSec === null ? null : { startSec, endSec, text: '' };
}

function precedesTimingLine(lines, lineIndex) {
  let nextIndex = lineIndex + 1;
  while (lines[nextIndex]?.trim() === '') nextIndex += 1;
  return lines[nextIndex]?.includes(TIMING_SEPARATOR) ?? false;
}

/**
 * Parses SRT and WebVTT, which share the layout of a timing line followed by text.
 *
 * An empty line ends a WebVTT cue. An SRT cue runs to the next sequence number, because edited SRT files
 * have empty lines inside cues, or none between them.
 *
 * @param {string[]} lines
 * @returns {import('./parseSubtitleFile').Cue[]} Cues in file order, with their markup.
 */
export function parseCueBlocks(lines) {
  const isWebVtt = lines[0].startsWith('WEBVTT');
  const cues = [];
  let cue = null;
  for (let lineIndex = 0; lineIndex < lines.length; lineIndex += 1) {
    const line = lines[lineIndex].trim();
    if (line === '') {
      if (isWebVtt) cue = null;
      continue;
    }
    const nextCue = parseTimingLine(line);
    if (nextCue) {
      cue = nextCue;
      cues.push(cue);
    } else if (!isWebVtt && SEQUENCE_NUMBER_PATTERN.test(line) && isSequenceNumber(cue, lines, lineIndex)) {
      cue = null;
    } else if (cue) {
      cue.text = cue.text ? `${cue.text}\n${line}` : line;
    }
  }
  return cues;
}

/** A number that is the whole text of a cue, in a file without sequence numbers, is text. */
function isSequenceNumber(cue, lines, lineIndex) {
  const isCueText = cue?.text === '' && lines[lineIndex + 1]?.trim() === '';
  return !isCueText && precedesTimingLine(lines, lineIndex);
}
