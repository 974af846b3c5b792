import { afterAll, beforeAll, expect, it } from 'vitest';
import { createClient } from './support/client.js';
import { createDevice, createEmail, NONCE, NONCE_HASH } from './support/factories.js';
import { startServerProcess } from './support/server-process.js';

let instance, anonymous;

beforeAll(async () => {
  instance = await startServerProcess(
    { DATABASE_URL: process.env.DATABASE_URL, TEMPORARY_DATABASE: 'true' },
    'dev/start.js',
  );
  anonymous = createClient(instance.url);
});
afterAll(() => instance?.stop());

it('signs in with the code from /dev/code', async () => {
  const email = createEmail();
  await anonymous.post('/auth/code', { email }).expect(204);
  const { code } = await anonymous.read(`/dev/code?email=${email}`);

  expect((await anonymous.post('/auth/verify', { email, code, device: createDevice() })).status).toBe(200);
});

it('signs in with a token from /dev/id-token', async () => {
  const { body } = await anonymous.post('/dev/id-token', {
    provider: 'apple',
    email: createEmail(),
    nonce: NONCE_HASH,
  });

  expect(
    (await anonymous.post('/auth/apple', { ...body, nonce: NONCE, device: createDevice() })).status,
  ).toBe(200);
});

it.each(['/sync', '/dev/id-token'])('answers the CORS preflight of %s', async (path) => {
  const { headers } = await anonymous
    .send('options', path)
    .set({ origin: 'http://localhost:8081', 'access-control-request-method': 'PUT' });

  expect(headers['access-control-allow-methods']).toBe('GET, POST, PUT, DELETE');
});

it('prints one line and exits with 0 when it cannot start', async () => {
  const started = startServerProcess(
    { DATABASE_URL: 'postgres://127.0.0.1/kinora', PORT: 'invalid' },
    'dev/start.js',
  );

  await expect(started).rejects.toThrow(
    /exitCode=0 output=Backend not started: Invalid configuration: PORT.*\n$/,
  );
});
