import { expect, it } from 'vitest';
import { countStatuses, createArray } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

it("starts a trial of 7 days by the server's clock", async () => {
  const user = await server.signIn();

  const { body } = await user.put('/entitlement', { tier: 'trial', expiresAt: '2999-01-01T00:00:00Z' });

  expect(body).toMatchObject({ tier: 'trial', trialUsed: true });
  expect((Date.parse(body.expiresAt) - Date.now()) / 86_400_000).toBeCloseTo(7);
});

it('starts one trial under concurrent requests', async () => {
  const user = await server.signIn();

  const responses = await Promise.all(createArray(4, () => user.put('/entitlement', { tier: 'trial' })));

  expect(countStatuses(responses)).toEqual({ 200: 1, 409: 3 });
});

it('falls back to free when the trial expires', async () => {
  const user = await server.signIn({ tier: 'trial' });

  await server.expireEntitlement(user.email);

  expect(await user.read('/entitlement')).toEqual({
    tier: 'free',
    expiresAt: null,
    familyShared: false,
    trialUsed: true,
  });
});

it('refuses a second trial after free was reported', async () => {
  const user = await server.signIn({ tier: 'trial' });
  await user.put('/entitlement', { tier: 'free' }).expect(200);

  const { body } = await user.put('/entitlement', { tier: 'trial' });

  expect(body).toMatchObject({ statusCode: 409, code: 'trialAlreadyUsed' });
});

it('stores pro for a verified receipt', async () => {
  const user = await server.signIn();

  await user.put('/entitlement', { tier: 'pro', receipt: 'fake-receipt' }).expect(200);

  expect(await user.read('/entitlement')).toMatchObject({ tier: 'pro', familyShared: false });
});

it.each([undefined, '', 'forged'])('refuses pro with receipt=%j', async (receipt) => {
  const user = await server.signIn();

  const { body } = await user.put('/entitlement', { tier: 'pro', receipt });

  expect(body).toMatchObject({ statusCode: 403, code: 'purchaseNotVerified' });
  expect((await user.read('/entitlement')).tier).toBe('free');
});

it('keeps the later expiry when an older receipt is reported', async () => {
  const user = await server.signIn({ tier: 'pro' });
  await server.query(`UPDATE entitlements SET purchase_expires_at = '2999-01-01Z' WHERE account_id = $1`, [
    user.accountId,
  ]);

  const { body } = await user.put('/entitlement', { tier: 'pro', receipt: 'fake-receipt' });

  expect(body.expiresAt).toBe('2999-01-01T00:00:00.000Z');
});

it('ends a purchase when free is reported, leaving the trial unused', async () => {
  const user = await server.signIn({ tier: 'pro' });

  const { body } = await user.put('/entitlement', { tier: 'free' });

  expect(body).toMatchObject({ tier: 'free', trialUsed: false });
});
