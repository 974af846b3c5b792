import { expect, it } from 'vitest';
import { createClient } from './support/client.js';
import { countStatuses, createArray, createDevice, createEmail } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

const requestCode = (email) => server.anonymous.post('/auth/code', { email });

const verifyCode = (email, code, device = createDevice()) =>
  server.anonymous.post('/auth/verify', { email, code, device });

async function receiveCode(email) {
  await requestCode(email).expect(204);
  return server.inbox.getLastCode(email);
}

function sendWrongCodes(email, code, count) {
  return Promise.all(createArray(count, () => verifyCode(email, code === '000000' ? '000001' : '000000')));
}

function backdateCodes(email, interval) {
  return server.query(
    'UPDATE sign_in_codes SET created_at = created_at - $2::interval, expires_at = expires_at - $2 WHERE email = $1',
    [email, interval],
  );
}

it('mails a six-digit code from MAIL_FROM', async () => {
  const email = createEmail();

  expect(await receiveCode(email)).toMatch(/^\d{6}$/);
  expect(server.inbox.getLastMessage(email)).toContain('From: Kinora <sign-in@example.com>');
});

it('creates a free account and a working session for the mailed code', async () => {
  const email = createEmail();

  const { body } = await verifyCode(email, await receiveCode(email)).expect(200);

  expect(body.entitlement).toEqual({ tier: 'free', expiresAt: null, familyShared: false, trialUsed: false });
  expect(await createClient(server.url, body.token).read('/account')).toEqual({
    uid: body.account.uid,
    email,
    provider: 'email',
  });
});

it('ignores case and surrounding spaces in the address', async () => {
  const user = await server.signIn({ email: 'ada@example.com' });
  await requestCode('  Ada@Example.com ').expect(204);

  const { body } = await verifyCode('ADA@EXAMPLE.COM\n', server.inbox.getLastCode(user.email), user.device);

  expect(body.account.uid).toBe(user.accountId);
});

it('replies 401 to a wrong code', async () => {
  const email = createEmail();

  const [{ body }] = await sendWrongCodes(email, await receiveCode(email), 1);

  expect(body).toMatchObject({ statusCode: 401, code: 'invalidCode' });
});

it("rejects another address's code", async () => {
  const code = await receiveCode(createEmail());

  expect((await verifyCode(createEmail(), code)).status).toBe(401);
});

it('accepts a code once, also when it is sent concurrently', async () => {
  const email = createEmail();
  const code = await receiveCode(email);

  const responses = await Promise.all(createArray(4, () => verifyCode(email, code)));

  expect(countStatuses(responses)).toEqual({ 200: 1, 401: 3 });
});

it.each([
  ['8 minutes', 200],
  ['10 minutes', 401],
])('replies to a code that is %s old with %i', async (age, expectedStatus) => {
  const email = createEmail();
  const code = await receiveCode(email);
  await backdateCodes(email, age);

  expect((await verifyCode(email, code)).status).toBe(expectedStatus);
});

it('invalidates a code when a newer one is sent', async () => {
  const email = createEmail();
  const firstCode = await receiveCode(email);
  await receiveCode(email);

  expect((await verifyCode(email, firstCode)).status).toBe(401);
});

it.each([
  [4, 200],
  [5, 401],
])('replies to the right code after %i wrong ones with %i', async (failureCount, expectedStatus) => {
  const email = createEmail();
  const code = await receiveCode(email);
  await sendWrongCodes(email, code, failureCount);

  expect((await verifyCode(email, code)).status).toBe(expectedStatus);
});

it('sends five codes an hour to an address, also under concurrent requests', async () => {
  const email = createEmail();

  const responses = await Promise.all(createArray(7, () => requestCode(email)));
  await backdateCodes(email, '1 hour');

  expect(countStatuses(responses)).toEqual({ 204: 5, 429: 2 });
  expect((await requestCode(email)).status).toBe(204);
});

it('does not count a redeemed code towards the hourly limit', async () => {
  const email = createEmail();
  await Promise.all(createArray(4, () => requestCode(email)));
  await verifyCode(email, await receiveCode(email)).expect(200);

  expect((await requestCode(email)).status).toBe(204);
});

it('refuses an address for a day after 15 failures', async () => {
  const email = createEmail();
  for (const failureCount of [5, 5, 4]) await sendWrongCodes(email, await receiveCode(email), failureCount);
  const code = await receiveCode(email);
  await sendWrongCodes(email, code, 1);

  expect((await verifyCode(email, code)).body).toMatchObject({ statusCode: 429, code: 'tooManyFailures' });
  await backdateCodes(email, '1 day 10 minutes');
  expect((await requestCode(email)).status).toBe(204);
});

it('replies alike whether or not the address has an account', async () => {
  async function getFailureReply(email) {
    const [{ body }] = await sendWrongCodes(email, await receiveCode(email), 1);
    return { ...body, serverTime: null };
  }

  expect(await getFailureReply(createEmail())).toEqual(await getFailureReply((await server.signIn()).email));
});

it('stores neither the code nor the session token', async () => {
  const email = createEmail();
  const code = await receiveCode(email);
  const { body } = await verifyCode(email, code).expect(200);

  const [{ code_hash: codeHash }] = await server.query(
    'SELECT code_hash FROM sign_in_codes WHERE email = $1',
    [email],
  );
  expect(codeHash.includes(code)).toBe(false);
  expect(await server.searchRows(body.token)).toEqual([]);
});

it('replies 503 and keeps the previous code valid when mail delivery fails', async () => {
  const email = createEmail();
  const code = await receiveCode(email);
  server.inbox.rejectedAddresses.add(email);

  expect((await requestCode(email)).body).toMatchObject({ statusCode: 503, code: 'unavailable' });
  expect((await verifyCode(email, code)).status).toBe(200);
});

it('deletes an address from the database a day after its code expired', async () => {
  const email = createEmail();
  await receiveCode(email);
  await backdateCodes(email, '1 day 10 minutes');

  await receiveCode(createEmail());

  expect(await server.searchRows(email)).toEqual([]);
});
