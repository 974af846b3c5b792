import { afterAll, beforeAll, expect, it } from 'vitest';
import { parseProductionConfig } from '../src/config/config.js';
import { createClient } from './support/client.js';
import { createDevice, createEmail, NONCE } from './support/factories.js';
import { startServerProcess } from './support/server-process.js';
import { useTestServer } from './support/test-server.js';
import { waitUntil } from './support/write-load.js';

const server = useTestServer();
let instance, anonymous;

beforeAll(async () => {
  instance = await startServerProcess({ ...server.productionEnvironment, LOG_LEVEL: 'debug' });
  anonymous = createClient(instance.url);
});
afterAll(() => instance?.stop());

it('names every missing or invalid variable', () => {
  expect(() => parseProductionConfig({ PORT: 'http', SMTP_URL: 'example.com' })).toThrow(
    /DATABASE_URL.*PORT.*SMTP_URL.*MAIL_FROM/,
  );
});

it('treats an empty variable as unset', () => {
  const config = parseProductionConfig({ ...server.productionEnvironment, AUTH_REQUESTS_PER_MINUTE: '' });

  expect(config.AUTH_REQUESTS_PER_MINUTE).toBe(30);
});

it('keeps Apple and Google off without client ids', async () => {
  const { body } = await anonymous.post('/auth/apple', {
    idToken: 'a',
    nonce: NONCE,
    device: createDevice(),
  });

  expect(body).toMatchObject({ statusCode: 403, code: 'providerDisabled' });
  expect(await anonymous.read('/auth/providers')).toEqual({ apple: false, google: false });
});

it("refuses the fake Billing's receipt", async () => {
  const client = createClient(instance.url, (await server.signIn()).token);

  expect((await client.put('/entitlement', { tier: 'pro', receipt: 'fake-receipt' })).status).toBe(403);
});

it('has no dev route', async () => {
  expect((await anonymous.post('/dev/id-token', {})).status).toBe(404);
});

it('sends security headers and allows no cross-origin request', async () => {
  const { headers } = await anonymous.get('/health').set('origin', 'https://example.com');

  expect(headers['x-content-type-options']).toBe('nosniff');
  expect(headers['access-control-allow-origin']).toBeUndefined();
});

it('logs JSON lines without a token, code or address', async () => {
  const [email, rejectedEmail] = [createEmail(), createEmail()];
  server.inbox.rejectedAddresses.add(rejectedEmail);
  await anonymous.post('/auth/code', { email: rejectedEmail }).expect(503);
  await anonymous.post('/auth/code', { email }).expect(204);
  const code = server.inbox.getLastCode(email);
  const { body } = await anonymous.post('/auth/verify', { email, code, device: createDevice() }).expect(200);
  await createClient(instance.url, body.token).get(`/devices?email=${email}`).expect(200);
  await waitUntil(() => instance.getOutput().includes('"route":"/devices"'));

  const entries = instance
    .getOutput()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  // The digits of a timestamp or process id could contain the code by chance.
  const loggedText = JSON.stringify(entries.map((entry) => ({ ...entry, timestamp: 0, pid: 0 })));
  const secrets = [email, rejectedEmail, code, body.token, '127.0.0.1'];
  expect(secrets.filter((secret) => loggedText.includes(secret))).toEqual([]);
});
