import fc from 'fast-check';
import { extractCode, parseEmail, parseInviteCode } from './signInInput';

it.each([
  [' Robin@Example.com ', 'robin@example.com'],
  ['robin+films@mail.example.co.uk', 'robin+films@mail.example.co.uk'],
  ['robin@example', null],
  ['', null],
])('parseEmail(%j) is %j', (text, expected) => {
  expect(parseEmail(text)).toBe(expected);
});

it.each([
  ['04', '04'],
  ['048 213', '048213'],
  ['048-213\n', '048213'],
  ['０４８２１３', '048213'],
  ['Valid for 10 minutes: 048213.', '048213'],
  ['0482137', '048213'],
  ['code', ''],
])('extractCode(%j) is %j', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});

it('extracts at most six digits from any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => /^\d{0,6}$/.test(extractCode(text))),
    { seed: 1 },
  );
});

it.each([
  ['abcde23456', 'ABCDE-23456'],
  [' abcde - 23456 ', 'ABCDE-23456'],
  ['Open Family sharing, and enter ABCDE-23456', 'ABCDE-23456'],
  ['ABCDE', null],
])('parseInviteCode(%j) is %j', (text, expected) => {
  expect(parseInviteCode(text)).toBe(expected);
});
