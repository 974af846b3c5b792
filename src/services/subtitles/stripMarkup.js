import { decodeHTMLStrict } from 'entities/decode';

const MARKUP_CHARACTER_PATTERN = /[<{\\&]/;
const RUBY_ANNOTATION_PATTERN = /<(rt|rp)\b[^<>]*>[^<]*(?:<\/\1>)?/gi;
/** An HTML or WebVTT tag, or a WebVTT karaoke timestamp. `2<3` and `I <3 you` are text. */
const TAG_PATTERN = /<\/?[a-z][^<>\n]*>|<\d+:[\d:.]+>/gi;
const LINE_BREAK_PATTERN = /<br\s*\/?>|\\[Nn]/g;
/** ASS overrides (`{\an8}`) and MicroDVD styles (`{y:i}`), which converters leave in SRT files. */
const OVERRIDE_PATTERN = /\{(?:\\|[cfopsy]:)[^{}]*\}/gi;
const IRREGULAR_WHITESPACE_PATTERN = /^\s|\s\s|\s$|[\0-\t\v-\x1f]/;
const SPACES_AND_CONTROLS_PATTERN = /[\0-\x20]+/g;

function normalizeWhitespace(text) {
  if (!IRREGULAR_WHITESPACE_PATTERN.test(text)) return text;
  return text
    .split('\n')
    .map((line) => line.replace(SPACES_AND_CONTROLS_PATTERN, ' ').trim())
    .filter(Boolean)
    .join('\n');
}

/**
 * Returns a cue's plain text: no tags, overrides, character references or empty lines.
 *
 * @param {string} cueText
 * @returns {string}
 */
export function stripMarkup(cueText) {
  if (!MARKUP_CHARACTER_PATTERN.test(cueText)) return normalizeWhitespace(cueText);
  const text = cueText
    .replace(OVERRIDE_PATTERN, '')
    .replace(LINE_BREAK_PATTERN, '\n')
    .replaceAll('\\h', ' ')
    .replace(RUBY_ANNOTATION_PATTERN, '')
    .replace(TAG_PATTERN, '');
  return normalizeWhitespace(decodeHTMLStrict(text));
}
