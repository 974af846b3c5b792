import { createTestServices, restartServices } from '../../../test/createTestServices';

it('keeps a setting through a restart', async () => {
  const services = await createTestServices();
  await services.settings.update({ seekStepSec: 30 });
  expect((await restartServices(services)).settings.store.getState().seekStepSec).toBe(30);
});

it('changes nothing if one value of a patch is invalid', async () => {
  const { settings } = await createTestServices();
  await expect(settings.update({ theme: 'dark', defaultSpeed: 3 })).rejects.toThrow('defaultSpeed=3');
  expect(settings.store.getState().theme).toBe('system');
});
