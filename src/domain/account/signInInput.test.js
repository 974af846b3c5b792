import fc from 'fast-check';
import { applyCodeEdit, extractCode, parseEmail, parseInviteCode } from './signInInput';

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

it.each([
  ['types a digit', '04', '048', '048'],
  ['deletes a digit', '048213', '04821', '04821'],
  ['pastes after a wrong code', '111111', '111111048 213', '048213'],
  ['pastes after two digits', '11', '11048213', '048213'],
  ['types after a wrong code', '111111', '1111110', '0'],
])('edits the code when the viewer %s', (_, previousCode, text, expected) => {
  expect(applyCodeEdit(previousCode, text)).toBe(expected);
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
