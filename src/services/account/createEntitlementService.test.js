import { createTestServices, restartServices } from '../../../test/createTestServices';
import { setTier } from '../../../test/factories/account';

const DAY_MS = 24 * 60 * 60 * 1000;

async function createServicesOnTrial() {
  const services = await createTestServices();
  await setTier(services, 'trial', { expiresAt: new Date(services.clock.now() + DAY_MS).toISOString() });
  return services;
}

it('keeps the tier through a restart without a server', async () => {
  const services = await restartServices(await createServicesOnTrial());
  expect(services.entitlement.store.getState().tier).toBe('trial');
});

it('falls back to free once the entitlement has expired', async () => {
  const services = await createServicesOnTrial();
  services.clock.advance(DAY_MS);
  await services.entitlement.refresh();
  expect(services.entitlement.store.getState().tier).toBe('free');
});
