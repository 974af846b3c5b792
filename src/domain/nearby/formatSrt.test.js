import { formatSrt } from './formatSrt';

it('numbers the cues and writes their times with milliseconds', () => {
  const cues = [
    { startSec: 1.5, endSec: 3, text: 'Merhaba' },
    { startSec: 3725.042, endSec: 3727, text: 'Güle güle' },
  ];
  expect(formatSrt(cues)).toBe(
    '1\r\n00:00:01,500 --> 00:00:03,000\r\nMerhaba\r\n\r\n2\r\n01:02:05,042 --> 01:02:07,000\r\nGüle güle\r\n\r\n',
  );
});

it('drops an empty line inside a cue', () => {
  expect(formatSrt([{ startSec: 0, endSec: 1, text: 'One\n\nTwo' }])).toContain('One\r\nTwo');
});
