import { expect, it } from 'vitest';
import { createArray, createDevice, createEmail, createPlaybackState } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const MIB = 1024 * 1024;

const server = useTestServer();

it.each([
  [500, 200],
  [501, 400],
])('replies to a batch of %i valid changes with %i', async (changeCount, expectedStatus) => {
  const user = await server.signIn({ tier: 'pro' });
  const playbackStates = createArray(changeCount, () => createPlaybackState());

  expect((await user.put('/sync', { playbackStates, listEntries: [] })).status).toBe(expectedStatus);
});

it.each([
  [MIB, 200],
  [MIB + 1, 413],
])('replies to a valid body of %i bytes with %i', async (sizeBytes, expectedStatus) => {
  const user = await server.signIn({ tier: 'pro' });
  const text = JSON.stringify({ playbackStates: [], listEntries: [] }).padEnd(sizeBytes);

  expect((await user.put('/sync').type('application/json').send(text)).status).toBe(expectedStatus);
});

it('accepts the right code after 14 failures in a day', async () => {
  const email = createEmail();
  const verifyCode = (code) => server.anonymous.post('/auth/verify', { email, code, device: createDevice() });
  for (const failureCount of [5, 5, 4]) {
    await server.anonymous.post('/auth/code', { email }).expect(204);
    const wrongCode = server.inbox.getLastCode(email) === '000000' ? '000001' : '000000';
    await Promise.all(createArray(failureCount, () => verifyCode(wrongCode)));
  }

  expect((await verifyCode(server.inbox.getLastCode(email))).status).toBe(200);
});
