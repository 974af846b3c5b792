import { createTestServices, restartServices } from '../../../test/createTestServices';
import { setTier } from '../../../test/factories/account';
import { createVideoFiles, getMovieAvailability } from '../../../test/sources/addWebDavSource';
import { addCloudSource, createTestCloud } from '../../../test/sources/createTestCloud';

async function createDeviceWithClouds() {
  const clouds = [
    createTestCloud(createVideoFiles(['Low Tide (2021).mp4'])),
    createTestCloud(createVideoFiles(['Salt Road (2011).mp4']), { type: 'cloudB', displayName: 'Cirrobox' }),
  ];
  return { services: await createTestServices({ sourceProviders: clouds }) };
}

describe('tiers', () => {
  async function createDeviceOnTrial() {
    const { services } = await createDeviceWithClouds();
    await setTier(services, 'trial', { expiresAt: new Date(services.clock.now() + 3_600_000).toISOString() });
    await addCloudSource(services, 'cloudA');
    return { services, secondId: await addCloudSource(services, 'cloudB') };
  }

  function relaunchAfterTrial(services) {
    services.adapters.clock.advance(3_600_001);
    return restartServices(services);
  }

  it('refuses a second cloud source on the free tier', async () => {
    const { services } = await createDeviceWithClouds();
    await addCloudSource(services, 'cloudA');

    await expect(addCloudSource(services, 'cloudB')).rejects.toMatchObject({ code: 'sourceLimitReached' });
  });

  it('keeps the extra source, paused, when the trial ends', async () => {
    const services = await relaunchAfterTrial((await createDeviceOnTrial()).services);

    expect(await getMovieAvailability(services)).toEqual({ 'Low Tide': 'available', 'Salt Road': 'paused' });
  });

  it('remembers which source the viewer picked', async () => {
    const device = await createDeviceOnTrial();
    const services = await relaunchAfterTrial(device.services);

    await services.sources.activateSource(device.secondId);

    expect(await getMovieAvailability(await restartServices(services))).toEqual({
      'Low Tide': 'paused',
      'Salt Road': 'available',
    });
  });

  it('resumes paused sources on an upgrade', async () => {
    const services = await relaunchAfterTrial((await createDeviceOnTrial()).services);

    await setTier(services, 'pro');

    expect(await getMovieAvailability(services)).toEqual({
      'Low Tide': 'available',
      'Salt Road': 'available',
    });
  });

  it('gives the slot of a removed source to a paused one', async () => {
    const services = await relaunchAfterTrial((await createDeviceOnTrial()).services);

    await services.sources.removeSource((await services.sources.listSummaries())[0].id);

    expect(await getMovieAvailability(services)).toEqual({ 'Salt Road': 'available' });
  });
});
