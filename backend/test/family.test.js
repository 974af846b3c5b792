import { expect, it } from 'vitest';
import { countStatuses, createArray, createPlaybackState } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

const createInvite = async (owner) => (await owner.post('/family/invites').expect(201)).body.code;

const joinFamily = (user, code) => user.post('/family/join', { code });

async function createFamily() {
  const owner = await server.signIn({ tier: 'pro' });
  const member = await server.signIn();
  const code = await createInvite(owner);
  await joinFamily(member, code).expect(200);
  return { owner, member, code };
}

it("gives a member the owner's pro tier and expiry", async () => {
  const { owner, member } = await createFamily();

  expect(await member.read('/entitlement')).toEqual({
    ...(await owner.read('/entitlement')),
    familyShared: true,
  });
});

it('shows the owner the members, and a member the owner', async () => {
  const { owner, member } = await createFamily();

  expect(await owner.read('/family')).toMatchObject({
    canInvite: true,
    owner: null,
    members: [{ email: member.email }],
  });
  expect(await member.read('/family')).toMatchObject({
    canInvite: false,
    owner: { email: owner.email },
    members: [],
  });
});

it('accepts a code typed in lower case with a space for the dash', async () => {
  const code = await createInvite(await server.signIn({ tier: 'pro' }));

  const response = await joinFamily(await server.signIn(), ` ${code.toLowerCase().replace('-', ' ')} `);

  expect(response.status).toBe(200);
});

it.each([undefined, 'trial'])('refuses an invite with tier=%s', async (tier) => {
  const user = await server.signIn({ tier });

  expect((await user.post('/family/invites')).body).toMatchObject({
    statusCode: 403,
    code: 'subscriptionRequired',
  });
});

it('does not let a member share the subscription further', async () => {
  const { member } = await createFamily();

  expect((await member.post('/family/invites')).status).toBe(403);
});

it('accepts an invite once', async () => {
  const { code } = await createFamily();

  expect((await joinFamily(await server.signIn(), code)).body).toMatchObject({
    statusCode: 404,
    code: 'invalidInvite',
  });
});

it('rejects an invite after 7 days', async () => {
  const code = await createInvite(await server.signIn({ tier: 'pro' }));
  await server.query(`UPDATE family_invites SET expires_at = expires_at - interval '7 days'`);

  expect((await joinFamily(await server.signIn(), code)).body.code).toBe('invalidInvite');
});

it('rejects the invite of an owner whose subscription lapsed', async () => {
  const owner = await server.signIn({ tier: 'pro' });
  const code = await createInvite(owner);
  await server.expireEntitlement(owner.email);

  expect((await joinFamily(await server.signIn(), code)).body.code).toBe('invalidInvite');
});

it('keeps an invite valid after its owner tries it', async () => {
  const owner = await server.signIn({ tier: 'pro' });
  const code = await createInvite(owner);

  expect((await joinFamily(owner, code)).body.code).toBe('ownInvite');
  expect((await joinFamily(await server.signIn(), code)).status).toBe(200);
});

it('refuses a second family', async () => {
  const { member } = await createFamily();
  const code = await createInvite(await server.signIn({ tier: 'pro' }));

  expect((await joinFamily(member, code)).body.code).toBe('alreadyInFamily');
});

it('admits five members, also when eight join at once', async () => {
  const owner = await server.signIn({ tier: 'pro' });
  const codes = await Promise.all(createArray(8, () => createInvite(owner)));
  const users = await Promise.all(createArray(8, () => server.signIn()));

  const responses = await Promise.all(users.map((user, index) => joinFamily(user, codes[index])));

  expect(countStatuses(responses)).toEqual({ 200: 5, 409: 3 });
  expect((await owner.post('/family/invites')).body.code).toBe('familyFull');
});

it.each([
  ['is removed', ({ owner, member }) => owner.delete(`/family/members/${member.accountId}`).expect(204)],
  ['leaves', ({ member }) => member.delete('/family/membership').expect(204)],
  ['has an owner whose subscription lapses', ({ owner }) => server.expireEntitlement(owner.email)],
  ['has an owner who deletes the account', ({ owner }) => owner.delete('/account').expect(204)],
])('returns a member who %s to free, with their data kept', async (_description, endSharing) => {
  const { owner, member } = await createFamily();
  await member.push({ playbackStates: [createPlaybackState()] });

  await endSharing({ owner, member });

  expect(await member.read('/entitlement')).toMatchObject({ tier: 'free', familyShared: false });
  await member.put('/entitlement', { tier: 'trial' }).expect(200);
  expect((await member.read('/sync')).playbackStates).toHaveLength(1);
});
