import fc from 'fast-check';

import { formatPairingLink, parsePairingParameters } from './pairingLink';

const INVITATION = { host: '192.168.1.24', port: 8080, name: 'Noor’s tablet', secret: 'ab'.repeat(32) };

const readParameters = (link) => Object.fromEntries(new URL(link).searchParams);
const createParameters = (overrides) => ({ ...readParameters(formatPairingLink(INVITATION)), ...overrides });

it('formats an invitation as a kinora://pair link', () => {
  expect(formatPairingLink(INVITATION)).toBe(
    `kinora://pair?v=1&host=192.168.1.24&port=8080&name=Noor%E2%80%99s%20tablet&secret=${'ab'.repeat(32)}`,
  );
});

it('reads back any device name', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', minLength: 1, maxLength: 30 }), (name) => {
      const invitation = { ...INVITATION, name };
      expect(parsePairingParameters(readParameters(formatPairingLink(invitation)))).toEqual(invitation);
    }),
    { seed: 1 },
  );
});

it.each([
  ['a public address', { host: '203.0.113.7' }],
  ['a host name', { host: '192.168.example.com' }],
  ['a port above 65535', { port: '70000' }],
  ['a short secret', { secret: 'abcd' }],
  ['no name', { name: undefined }],
])('rejects %s', (_description, overrides) => {
  expect(() => parsePairingParameters(createParameters(overrides))).toThrow(
    expect.objectContaining({ code: 'pairingLinkInvalid' }),
  );
});

it('tells a later protocol version from a damaged link', () => {
  expect(() => parsePairingParameters(createParameters({ v: '2' }))).toThrow(
    expect.objectContaining({ code: 'pairingVersionUnsupported' }),
  );
});
