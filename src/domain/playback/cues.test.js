import fc from 'fast-check';

import { createCueLookup } from './cues';

it('shows a line once when several layers repeat it', () => {
  const cue = { startSec: 1, endSec: 2, text: 'Exit' };
  expect(createCueLookup([cue, cue])(1.5)).toBe('Exit');
});

it('agrees with a linear search for any overlapping cues', () => {
  const spansArbitrary = fc.array(fc.tuple(fc.nat(40), fc.integer({ min: 1, max: 20 })));
  const property = fc.property(spansArbitrary, fc.integer({ min: -2, max: 62 }), (spans, positionSec) => {
    const cues = spans
      .map(([startSec, lengthSec], index) => ({
        startSec,
        endSec: startSec + lengthSec,
        text: `Cue ${index}`,
      }))
      .sort((first, second) => first.startSec - second.startSec);
    const activeCues = cues.filter((cue) => cue.startSec <= positionSec && positionSec < cue.endSec);
    expect(createCueLookup(cues)(positionSec)).toBe(activeCues.map((cue) => cue.text).join('\n'));
  });
  fc.assert(property, { seed: 4 });
});
