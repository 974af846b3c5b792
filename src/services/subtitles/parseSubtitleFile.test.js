import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import fc from 'fast-check';

import { parseSubtitleFile } from './parseSubtitleFile';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 60 };
const ASS_HEADER =
  '[Script Info]\n\n[V4+ Styles]\nFormat: Name, Fontname\nStyle: Default,Arial\n\n[Events]\n' +
  'Format: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text\n';

const parseText = (text, fileName = 'clip.srt') =>
  parseSubtitleFile(new TextEncoder().encode(text), fileName);
const parseTexts = async (text) => (await parseText(text)).map((cue) => cue.text);
const createSrt = (text) => `1\n00:00:01,000 --> 00:00:02,000\n${text}\n`;
const createAss = (text) => `${ASS_HEADER}Dialogue: 0,0:00:01.00,0:00:02.50,Default,Ada,0,0,0,,${text}\n`;

describe('SRT', () => {
  it('returns times in seconds and keeps line breaks', async () => {
    expect(await parseText('1\n01:02:03,450 --> 01:02:05,000\nFirst\nSecond\n')).toEqual([
      { startSec: 3723.45, endSec: 3725, text: 'First\nSecond' },
    ]);
  });

  it.each([
    ['a period before the milliseconds', '00:00:01.500 --> 00:00:02.000'],
    ['no hours', '00:01,500 --> 00:02,000'],
    ['no spaces around the arrow', '00:00:01,500-->00:00:02,000'],
    ['unpadded and overpadded fields', '0:0:1,5 --> 00:00:002,000'],
    ['trailing coordinates', '00:00:01,500 --> 00:00:02,000  X1:0 X2:0 Y1:50 Y2:100'],
  ])('reads a timing line with %s', async (_name, timingLine) => {
    expect(await parseText(`1\n${timingLine}\nHello`)).toEqual([{ startSec: 1.5, endSec: 2, text: 'Hello' }]);
  });

  it.each([
    ['no empty line between cues', '1\n00:01,0 --> 00:02,0\nA\n2\n00:03,0 --> 00:04,0\nB'],
    ['no sequence numbers', '00:01,0 --> 00:02,0\nA\n\n00:03,0 --> 00:04,0\nB'],
    ['an empty line after every line', '1\n\n00:01,0 --> 00:02,0\n\nA\n\n2\n\n00:03,0 --> 00:04,0\n\nB'],
    ['carriage returns only', '1\r00:01,0 --> 00:02,0\rA\r\r2\r00:03,0 --> 00:04,0\rB'],
    ['cues out of order', '1\n00:03,0 --> 00:04,0\nB\n\n2\n00:01,0 --> 00:02,0\nA'],
    ['an empty cue', '1\n00:01,0 --> 00:02,0\nA\n\n2\n00:02,0 --> 00:03,0\n\n3\n00:03,0 --> 00:04,0\nB'],
  ])('reads a file with %s', async (_name, text) => {
    expect(await parseTexts(text)).toEqual(['A', 'B']);
  });

  it('keeps a cue whose text is a number', async () => {
    expect(await parseTexts('00:01,0 --> 00:02,0\n1984\n\n00:03,0 --> 00:04,0\nB')).toEqual(['1984', 'B']);
  });

  it('removes tags and overrides', async () => {
    expect(await parseTexts(createSrt('{\\an8}<i>Hold</i> <font color="red">on</font><br>now'))).toEqual([
      'Hold on\nnow',
    ]);
  });

  it('removes control characters', async () => {
    expect(await parseTexts(createSrt('Hold\ton\0'))).toEqual(['Hold on']);
  });

  it('keeps brackets and ampersands that are text', async () => {
    expect(await parseTexts(createSrt('2<3, 5>1 {sighs} R&D'))).toEqual(['2<3, 5>1 {sighs} R&D']);
  });
});

describe('WebVTT', () => {
  it('skips identifiers, notes, styles and cue settings', async () => {
    const text =
      'WEBVTT\n\nSTYLE\n::cue { color: red }\n\nintro\n00:01.000 --> 00:02.000 line:0\nA\n\nNOTE unused\n';
    expect(await parseTexts(text)).toEqual(['A']);
  });

  it('removes voices, karaoke timestamps and ruby annotations', async () => {
    const text = 'WEBVTT\n\n00:01.000 --> 00:02.000\n<v Ada><ruby>雨<rt>あめ</rt></ruby> <00:01.500>falls';
    expect(await parseTexts(text)).toEqual(['雨 falls']);
  });

  it('decodes character references after removing tags', async () => {
    expect(await parseTexts('WEBVTT\n\n00:01.000 --> 00:02.000\n&lt;i&gt; &amp; caf&eacute;')).toEqual([
      '<i> & café',
    ]);
  });
});

describe('ASS', () => {
  it('reads centiseconds, and leaves the speaker out of the text', async () => {
    expect(await parseText(createAss('Hello'), 'clip.ass')).toEqual([
      { startSec: 1, endSec: 2.5, text: 'Hello' },
    ]);
  });

  it('keeps commas as written', async () => {
    expect(await parseTexts(createAss('Yes, 1,000 ships'))).toEqual(['Yes, 1,000 ships']);
  });

  it('removes overrides and comments, and converts escapes', async () => {
    expect(await parseTexts(createAss('{\\i1}One{note}\\Ntwo\\hthree'))).toEqual(['One\ntwo three']);
  });

  it('removes vector drawings', async () => {
    expect(await parseTexts(createAss('{\\p1}m 0 0 l 9 9{\\p0}Exit'))).toEqual(['Exit']);
  });

  it('follows the declared field order', async () => {
    expect(await parseText('[Events]\nFormat: End, Start, Text\nDialogue: 0:00:02.00,0:00:01.00,A')).toEqual([
      { startSec: 1, endSec: 2, text: 'A' },
    ]);
  });

  it('is recognised in a file named .srt', async () => {
    expect(await parseText(createAss('Hello'), 'clip.srt')).toHaveLength(1);
  });
});

describe('encodings', () => {
  const TURKISH_TEXT =
    'Şu ağacın altında bir süre dinlenelim, çünkü yarın İstanbul için erkenden yola çıkacağız.';
  const srt = createSrt(TURKISH_TEXT);

  it.each([
    ['Windows-1254', createSinglebyteEncoder('windows-1254')(srt)],
    ['UTF-8', Buffer.from(srt)],
    ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${srt}`)],
    ['UTF-16LE', Buffer.from(`\uFEFF${srt}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\uFEFF${srt}`, 'utf16le').swap16()],
  ])('reads Turkish text in %s', async (_name, bytes) => {
    expect((await parseSubtitleFile(new Uint8Array(bytes), 'clip.srt'))[0].text).toBe(TURKISH_TEXT);
  });

  it('reads a UTF-8 file of one short cue', async () => {
    expect(await parseTexts(createSrt('Güle güle'))).toEqual(['Güle güle']);
  });

  it('reads a UTF-8 file whose only accent comes after 20 kB of ASCII', async () => {
    const text = `${createSrt('How long have you known about my boat?').repeat(300)}${createSrt('The café and the end')}`;
    expect((await parseTexts(text)).at(-1)).toBe('The café and the end');
  });
});

describe('unreadable files', () => {
  it.each([
    ['an empty file', new Uint8Array(), 'subtitleEmpty'],
    ['a file above 20 MiB', new Uint8Array(20 * 1024 * 1024 + 1), 'fileTooLarge'],
    ['a MicroDVD file', new TextEncoder().encode('{25}{50}Hello'), 'subtitleFormat'],
    [
      'a file that its code page cannot decode',
      Buffer.concat([Buffer.from(`\uFEFF${createSrt('')}`), Buffer.alloc(20, 0xff)]),
      'subtitleEncoding',
    ],
    ['a UTF-32 file', Uint8Array.of(0xff, 0xfe, 0, 0, 0x31, 0, 0, 0, 0x0a, 0, 0, 0), 'subtitleEncoding'],
  ])('rejects %s with its cause and its name', async (_name, bytes, code) => {
    await expect(parseSubtitleFile(bytes, 'clip.srt')).rejects.toMatchObject({
      code,
      message: expect.stringContaining('fileName=clip.srt'),
    });
  });
});

describe('properties', () => {
  const formatTime = (timeMs) => new Date(timeMs).toISOString().slice(11, 23);
  const cueArbitrary = fc.record({
    startMs: fc.integer({ min: 0, max: 36_000_000 }),
    lengthMs: fc.integer({ min: 1, max: 9000 }),
    text: fc.stringMatching(/^[A-Za-z][a-z,.?]{0,12}(?:[ \n][a-z0-9]{1,8}!){0,3}$/),
  });

  it('returns the cues that a file was written from, in any line ending', async () => {
    const cuesArbitrary = fc.array(cueArbitrary, { minLength: 1, maxLength: 8 });
    const property = fc.asyncProperty(
      cuesArbitrary,
      fc.constantFrom('\n', '\r\n', '\r'),
      async (cues, lineEnding) => {
        const blocks = cues.map(({ startMs, lengthMs, text }, index) =>
          [
            index + 1,
            `${formatTime(startMs)} --> ${formatTime(startMs + lengthMs)}`,
            `<b>${text}</b>\n`,
          ].join('\n'),
        );
        const expectedCues = cues
          .map(({ startMs, lengthMs, text }) => ({
            startSec: startMs / 1000,
            endSec: (startMs + lengthMs) / 1000,
            text,
          }))
          .sort((first, second) => first.startSec - second.startSec);
        expect(await parseText(`\uFEFF${blocks.join('\n')}`.replaceAll('\n', lineEnding))).toEqual(
          expectedCues,
        );
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('rejects arbitrary bytes only with an AppError', async () => {
    const property = fc.asyncProperty(fc.uint8Array({ maxLength: 200 }), async (bytes) => {
      await expect(parseSubtitleFile(bytes, 'clip.srt')).rejects.toMatchObject({ name: 'AppError' });
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
