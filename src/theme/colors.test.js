import fc from 'fast-check';
import tinycolor from 'tinycolor2';

import { ACCENTS, getColors, getNameGradient } from './colors';

const MIN_CONTRAST_RATIO = 4.5;
const THEMES = ['dark', 'light'].flatMap((scheme) =>
  Object.keys(ACCENTS).map((accentName) => [scheme, accentName]),
);

function findLowContrastPairs(colors, textTokens, backgroundTokens) {
  return textTokens
    .flatMap((text) => backgroundTokens.map((background) => [text, background]))
    .filter(
      ([text, background]) => tinycolor.readability(colors[text], colors[background]) < MIN_CONTRAST_RATIO,
    );
}

describe.each(THEMES)('the %s scheme with the %s accent', (scheme, accentName) => {
  const colors = getColors(scheme, accentName);

  it('holds 4.5:1 for every text colour on every surface', () => {
    const textTokens = ['foreground', 'muted', 'accentText', 'success', 'warning', 'danger'];
    expect(findLowContrastPairs(colors, textTokens, ['background', 'surface', 'raised'])).toEqual([]);
  });

  it('holds 4.5:1 for white labels on fills', () => {
    expect(findLowContrastPairs(colors, ['white'], ['accent', 'accentDeep', 'dangerFill'])).toEqual([]);
  });

  it('holds 4.5:1 for accent text on a tinted surface', () => {
    const tinted = tinycolor.mix(colors.surface, colors.accentText, 15);
    expect(findLowContrastPairs({ ...colors, tinted }, ['accentText'], ['tinted'])).toEqual([]);
  });
});

it('holds 4.5:1 for white text on the gradient of any name', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (name) => {
      for (const color of getNameGradient(name)) {
        expect(tinycolor.readability('#FFFFFF', color)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
      }
    }),
    { seed: 1 },
  );
});
