import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createArray,
  createDevice,
  createListEntry,
  createPlaybackState,
  createTimestamp,
} from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

async function signInTwoDevices(firstId = 'a', secondId = 'b') {
  const first = await server.signIn({ tier: 'trial', device: createDevice({ id: firstId }) });
  return [first, await server.signIn({ email: first.email, device: createDevice({ id: secondId }) })];
}

describe('progress', () => {
  it('reaches another device with the id of its origin', async () => {
    const [deviceA, deviceB] = await signInTwoDevices();
    const state = createPlaybackState({ updatedAt: createTimestamp(123) });

    await deviceA.push({ playbackStates: [{ ...state, deviceId: 'ignored' }] });

    expect((await deviceB.read('/sync')).playbackStates).toEqual([{ ...state, deviceId: 'a' }]);
  });

  it('keeps the later position when an earlier push is retried', async () => {
    const [deviceA, deviceB] = await signInTwoDevices();
    const state = createPlaybackState();
    await deviceA.push({ playbackStates: [state] });
    await deviceB.push({ playbackStates: [{ ...state, positionSec: 20, updatedAt: createTimestamp(1) }] });

    await deviceA.push({ playbackStates: [state] });

    expect((await deviceA.read('/sync')).playbackStates).toMatchObject([{ positionSec: 20, deviceId: 'b' }]);
  });

  it('breaks a tie by the greater deviceId in code point order', async () => {
    const [lowerCaseDevice, upperCaseDevice] = await signInTwoDevices('a', 'B');
    const state = createPlaybackState();

    await lowerCaseDevice.push({ playbackStates: [{ ...state, positionSec: 1 }] });
    await upperCaseDevice.push({ playbackStates: [{ ...state, positionSec: 2 }] });

    expect((await upperCaseDevice.read('/sync')).playbackStates).toMatchObject([{ positionSec: 1 }]);
  });

  it('keeps the origin of a row that another device sends back', async () => {
    const [deviceA, deviceB] = await signInTwoDevices();
    await deviceA.push({ playbackStates: [createPlaybackState()] });

    await deviceB.push(await deviceB.read('/sync'));

    expect((await deviceB.read('/sync')).playbackStates).toMatchObject([{ deviceId: 'a' }]);
  });

  it('treats ids that differ in case as one file', async () => {
    const user = await server.signIn({ tier: 'trial' });
    const state = createPlaybackState();

    await user.push({
      playbackStates: [state, { ...state, fileId: state.fileId.toUpperCase(), positionSec: 7 }],
    });

    expect((await user.read('/sync')).playbackStates).toMatchObject([
      { fileId: state.fileId, positionSec: 7 },
    ]);
  });

  it.each([
    ['2024-01-01T02:00:00.001+02:00', '2024-01-01T00:00:00.001Z'],
    ['2024-01-01T23:00:00+23:00', '2024-01-01T00:00:00.000Z'],
    ['1970-01-01T00:00:00Z', '1970-01-01T00:00:00.000Z'],
  ])('returns updatedAt=%s as %s', async (updatedAt, expected) => {
    const user = await server.signIn({ tier: 'trial' });

    await user.push({ playbackStates: [createPlaybackState({ updatedAt })] });

    expect((await user.read('/sync')).playbackStates[0].updatedAt).toBe(expected);
  });

  it('stores a timestamp 4 minutes ahead unchanged', async () => {
    const user = await server.signIn({ tier: 'trial' });
    const updatedAt = new Date(Date.now() + 4 * 60_000).toISOString();

    await user.push({ playbackStates: [createPlaybackState({ updatedAt })] });

    expect((await user.read('/sync')).playbackStates[0].updatedAt).toBe(updatedAt);
  });
});

describe('lists', () => {
  it.each([
    ['a later delete over an add', [false, 0], [true, 1], true],
    ['a tombstone over an earlier add', [true, 1], [false, 0], true],
    ['a later add over a tombstone', [true, 0], [false, 1], false],
    ['an add over a simultaneous delete', [false, 0], [true, 0], false],
  ])('prefers %s', async (_description, firstChange, secondChange, expectedDeleted) => {
    const user = await server.signIn();
    const itemId = randomUUID();

    for (const [deleted, offsetMs] of [firstChange, secondChange]) {
      await user.push({
        listEntries: [createListEntry({ itemId, deleted, updatedAt: createTimestamp(offsetMs) })],
      });
    }

    expect((await user.read('/sync')).listEntries).toMatchObject([{ deleted: expectedDeleted }]);
  });
});

describe('cursor', () => {
  it('returns only what changed after since', async () => {
    const user = await server.signIn();
    await user.push({ listEntries: [createListEntry()] });
    const { cursor } = await user.read('/sync');
    const entry = createListEntry();
    await user.push({ listEntries: [entry] });

    expect((await user.read(`/sync?since=${cursor}`)).listEntries).toEqual([entry]);
  });

  it('does not advance when a batch is repeated', async () => {
    const user = await server.signIn({ tier: 'trial' });
    const batch = { playbackStates: [createPlaybackState()], listEntries: [createListEntry()] };
    await user.push(batch);
    const { cursor } = await user.read('/sync');

    await user.push(batch);

    expect(await user.read(`/sync?since=${cursor}`)).toMatchObject({
      playbackStates: [],
      listEntries: [],
      cursor,
    });
  });

  it('pages through a full batch without gaps or repeats', async () => {
    const user = await server.signIn({ tier: 'trial' });
    const listEntries = createArray(200, () => createListEntry());
    const playbackStates = createArray(300, () => createPlaybackState());
    await user.push({ playbackStates, listEntries });

    const firstPage = await user.read('/sync?limit=250');
    const secondPage = await user.read(`/sync?limit=250&since=${firstPage.cursor}`);

    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    expect([...firstPage.playbackStates, ...secondPage.playbackStates]).toMatchObject(playbackStates);
    expect([...firstPage.listEntries, ...secondPage.listEntries]).toEqual(listEntries);
  });
});

describe('scope', () => {
  const createMixedBatch = () => ({
    playbackStates: [createPlaybackState()],
    listEntries: [createListEntry({ list: 'liked' }), createListEntry({ list: 'watchlist' })],
  });

  it('stores only the watchlist on the free tier', async () => {
    const user = await server.signIn();

    const { body } = await user.push(createMixedBatch());
    await user.put('/entitlement', { tier: 'trial' }).expect(200);

    expect(body.scope).toBe('watchlist');
    expect(await user.read('/sync')).toMatchObject({
      scope: 'full',
      playbackStates: [],
      listEntries: [{ list: 'watchlist' }],
    });
  });

  it('returns only the watchlist after the tier lapses', async () => {
    const user = await server.signIn({ tier: 'trial' });
    await user.push(createMixedBatch());

    await server.expireEntitlement(user.email);

    expect(await user.read('/sync')).toMatchObject({
      playbackStates: [],
      listEntries: [{ list: 'watchlist' }],
    });
  });
});
