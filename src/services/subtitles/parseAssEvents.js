import { parseTimestamp } from './parseTimestamp';

const DEFAULT_FORMAT = 'Format: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text';
/** From `{\p1}` to `{\p0}`, the text holds vector drawing commands. */
const DRAWING_PATTERN = /\{[^{}]*\\p[1-9][^{}]*\}.*?(?:\{[^{}]*\\p0[^{}]*\}|$)/g;
/** In ASS, everything between braces is an override or a comment. */
const BRACE_BLOCK_PATTERN = /\{[^{}]*\}/g;

function parseFormatLine(line) {
  const fieldNames = line
    .slice('Format:'.length)
    .split(',')
    .map((name) => name.trim().toLowerCase());
  return {
    startIndex: fieldNames.indexOf('start'),
    endIndex: fieldNames.indexOf('end'),
    textIndex: fieldNames.indexOf('text'),
  };
}

function parseDialogueLine(line, format) {
  const fields = line.slice('Dialogue:'.length).split(',');
  const startSec = parseTimestamp(fields[format.startIndex] ?? '');
  const endSec = parseTimestamp(fields[format.endIndex] ?? '');
  if (startSec === null || endSec === null) return null;
  // Text is the last field, and the only one that may contain commas.
  const text = fields.slice(format.textIndex).join(',');
  if (!text.includes('{')) return { startSec, endSec, text };
  return { startSec, endSec, text: text.replace(DRAWING_PATTERN, '').replace(BRACE_BLOCK_PATTERN, '') };
}

/**
 * Parses the Dialogue events of an ASS or SSA script.
 *
 * @param {string[]} lines
 * @returns {import('./parseSubtitleFile').Cue[]} Cues in file order.
 */
export function parseAssEvents(lines) {
  const cues = [];
  let format = parseFormatLine(DEFAULT_FORMAT);
  for (const rawLine of lines) {
    const line = rawLine.trim();
    if (line.startsWith('Dialogue:')) {
      const cue = parseDialogueLine(line, format);
      if (cue) cues.push(cue);
    } else if (line.startsWith('Format:')) {
      // The styles section has a Format line too, without a Text field.
      const declaredFormat = parseFormatLine(line);
      if (declaredFormat.textIndex !== -1) format = declaredFormat;
    }
  }
  return cues;
}
