import { createTestServices, restartServices } from '../../../test/createTestServices';

const SESSION_REPLY = {
  token: 'token',
  account: { uid: 'robin', email: 'robin@example.com', provider: 'email' },
  entitlement: { tier: 'free', expiresAt: null, familyShared: false, trialUsed: false },
};

async function createRevokedServices() {
  const services = await createTestServices();
  await services.session.beginSession(SESSION_REPLY);
  await services.session.endSession({ wasRevoked: true });
  return services;
}

it('remembers a revoked session after a relaunch', async () => {
  const { session } = await restartServices(await createRevokedServices());
  expect(session.store.getState()).toEqual({ account: null, wasRevoked: true });
});

it('forgets the revocation at the next sign-in', async () => {
  const services = await createRevokedServices();
  await services.session.beginSession(SESSION_REPLY);
  expect((await restartServices(services)).session.store.getState().wasRevoked).toBe(false);
});
