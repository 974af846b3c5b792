import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import {
  createArray,
  createDevice,
  createListEntry,
  createPlaybackState,
  NONCE,
} from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
let user;
beforeAll(async () => {
  user = await server.signIn({ tier: 'pro' });
});

function listInvalidFields({ status, body }) {
  expect({ status, code: body.code }).toEqual({ status: 400, code: 'invalidRequest' });
  return [...new Set(body.issues.map(({ field }) => field))];
}

it.each([
  ['fileId', 'not-a-uuid'],
  ['fileId', undefined],
  ['positionSec', -1],
  ['positionSec', 1.5],
  ['positionSec', '300'],
  ['durationSec', 2 ** 31],
  ['seen', null],
  ['updatedAt', '0000-01-01T00:00:00Z'],
  ['updatedAt', '2024-02-30T00:00:00Z'],
  ['updatedAt', '2024-01-01T00:00:00'],
  ['updatedAt', 1704067200000],
])('names a playback state with %s=%j', async (field, value) => {
  const response = await user.put('/sync', { playbackStates: [createPlaybackState({ [field]: value })] });

  expect(listInvalidFields(response)).toEqual([`playbackStates.0.${field}`]);
});

it('lists every invalid change of a batch and stores none of the batch', async () => {
  const updatedAt = new Date(Date.now() + 10 * 60_000).toISOString();

  const { body } = await user.put('/sync', {
    playbackStates: [createPlaybackState(), createPlaybackState({ updatedAt })],
    listEntries: [createListEntry({ list: 'favorites' })],
  });

  expect(body.issues).toMatchObject([
    { field: 'playbackStates.1.updatedAt', code: 'timestampInFuture' },
    { field: 'listEntries.0.list', code: 'invalidValue' },
  ]);
  expect((await user.read('/sync')).playbackStates).toEqual([]);
});

it('refuses 501 changes without validating them', async () => {
  const response = await user.put('/sync', { playbackStates: createArray(500, () => 0), listEntries: [0] });

  expect(listInvalidFields(response)).toEqual(['playbackStates', 'listEntries']);
  expect(response.body.message).toContain('at most 500 changes');
});

it.each([
  ['get', '/sync?since=-1', undefined, 'since'],
  ['get', '/sync?since=1e30', undefined, 'since'],
  ['get', '/sync?since=2024-01-01T00:00:00Z', undefined, 'since'],
  ['get', '/sync?limit=1001', undefined, 'limit'],
  ['put', '/sync', undefined, 'body'],
  ['put', '/sync', [], 'body'],
  ['put', '/sync', { listEntries: {} }, 'listEntries'],
  ['put', '/entitlement', { tier: 'gold' }, 'tier'],
  ['delete', '/devices/%00', undefined, 'id'],
  ['delete', '/devices/%E0%A4%A', undefined, 'url'],
  ['delete', '/family/members/1', undefined, 'id'],
  ['post', '/family/join', { code: 5 }, 'code'],
  ['post', '/auth/code', { email: 'a@example.com\r\nBcc: b@example.com' }, 'email'],
  ['post', '/auth/code', { email: 'a@example.com,b@example.com' }, 'email'],
  ['post', '/auth/code', { email: `${'a'.repeat(250)}@example.com` }, 'email'],
  ['post', '/auth/verify', { email: 'a@example.com', code: '12345', device: createDevice() }, 'code'],
  ['post', '/auth/apple', { idToken: 'a', nonce: 'short', device: createDevice() }, 'nonce'],
  ['post', '/auth/unlink', { unlinkToken: 'a' }, 'deviceId'],
])('names the field of %s %s (case %#)', async (method, path, body, expectedField) => {
  expect(listInvalidFields(await user.send(method, path, body))).toEqual([expectedField]);
});

it.each(['', 'a\0b', '\ud83d', 'a'.repeat(101)])('names an invalid device name (case %#)', async (name) => {
  expect(listInvalidFields(await server.attemptSignIn({ device: createDevice({ name }) }))).toEqual([
    'device.name',
  ]);
});

it.each([
  ['malformed JSON', 'application/json', '{"playbackStates": [', 400, 'invalidRequest'],
  ['a body over 1 MiB', 'application/json', `"${'a'.repeat(1024 * 1024)}"`, 413, 'bodyTooLarge'],
  ['an XML body', 'application/xml', '<a/>', 415, 'unsupportedMediaType'],
])('reports %s in the common error shape', async (_description, contentType, text, statusCode, code) => {
  const { body } = await user.put('/sync').type(contentType).send(text);

  expect(body).toMatchObject({
    statusCode,
    code,
    message: expect.any(String),
    serverTime: expect.any(String),
  });
});

it('reports an unknown route in the common error shape', async () => {
  expect((await user.get('/unknown')).body).toMatchObject({ statusCode: 404, code: 'notFound' });
});

it('never replies 5xx when one field holds arbitrary JSON', async () => {
  const device = createDevice();
  const createRequests = (value) => [
    ...Object.keys(createPlaybackState()).map((field) => [
      'put',
      '/sync',
      { playbackStates: [createPlaybackState({ [field]: value })] },
    ]),
    ...Object.keys(createListEntry()).map((field) => [
      'put',
      '/sync',
      { listEntries: [createListEntry({ [field]: value })] },
    ]),
    ['put', '/sync', { playbackStates: value }],
    ['put', '/entitlement', { tier: 'pro', receipt: value }],
    ['post', '/family/join', { code: value }],
    ['post', '/auth/code', { email: value }],
    ['post', '/auth/google', { idToken: value, nonce: NONCE, device }],
    ['post', '/auth/unlink', { unlinkToken: value, deviceId: device.id }],
  ];
  const valueArbitrary = fc.oneof(
    fc.jsonValue({ stringUnit: 'binary' }),
    fc.integer(),
    fc.string({ unit: 'binary-ascii' }),
  );

  const property = fc.asyncProperty(valueArbitrary, async (value) => {
    const responses = await Promise.all([
      ...createRequests(value).map((request) => user.send(...request)),
      server.attemptSignIn({ device: createDevice({ name: value }) }),
    ]);
    expect(responses.filter(({ status }) => status >= 500).map(({ request }) => request.url)).toEqual([]);
  });
  await fc.assert(property, { seed: 20240101, numRuns: 40 });
});
