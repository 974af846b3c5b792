import { createDeviceWithServer, findTitleDetail } from '../../../test/sources/addWebDavSource';

const CODES = ['S01E01', 'S01E02', 'S01E03', 'S02E01'];

async function createSeriesDevice() {
  const { services } = await createDeviceWithServer(CODES.map((code) => `Tin Harbor/Tin Harbor ${code}.mp4`));
  const { id, seasons } = await findTitleDetail(services, 'Tin Harbor');
  const fileIds = seasons.flatMap(({ episodes }) => episodes.map(({ file }) => file.id));

  /** Lets the rules and the queue finish, and resolves to the codes of the downloaded episodes. */
  async function listDownloadedCodes() {
    await services.downloads.refreshQueue();
    const downloads = (await services.downloads.listDownloads()).filter(({ state }) => state === 'done');
    return downloads.map(({ fileId }) => CODES[fileIds.indexOf(fileId)]).sort();
  }
  return { services, titleId: id, fileIds, listDownloadedCodes };
}

async function createDeviceKeepingTwo() {
  const device = await createSeriesDevice();
  await device.services.downloads.setKeepCount(device.titleId, 2);
  await device.listDownloadedCodes();
  return device;
}

describe('keeping the next unseen episodes', () => {
  it('downloads the first ones of an unseen series', async () => {
    const { listDownloadedCodes } = await createDeviceKeepingTwo();

    expect(await listDownloadedCodes()).toEqual(['S01E01', 'S01E02']);
  });

  it('replaces seen episodes, across seasons', async () => {
    const { services, fileIds, listDownloadedCodes } = await createDeviceKeepingTwo();

    await services.viewing.setFilesSeen(fileIds.slice(0, 2), true);

    expect(await listDownloadedCodes()).toEqual(['S01E03', 'S02E01']);
  });

  it('keeps an episode that is seen but may still be playing, for an hour', async () => {
    const { services, fileIds, listDownloadedCodes } = await createDeviceKeepingTwo();

    await services.viewing.saveProgress({ fileId: fileIds[0], positionSec: 2750, durationSec: 3000 });
    expect(await listDownloadedCodes()).toEqual(['S01E01', 'S01E02', 'S01E03']);

    services.adapters.clock.advance(3_600_001);
    expect(await listDownloadedCodes()).toEqual(['S01E02', 'S01E03']);
  });

  it('never removes an episode that the viewer downloaded', async () => {
    const { services, titleId, fileIds, listDownloadedCodes } = await createSeriesDevice();
    await services.downloads.queueFiles([fileIds[0]]);
    await services.downloads.setKeepCount(titleId, 1);

    await services.viewing.setFilesSeen([fileIds[0]], true);

    expect(await listDownloadedCodes()).toEqual(['S01E01', 'S01E02']);
  });

  it('keeps its downloads when it is turned off', async () => {
    const { services, titleId, fileIds, listDownloadedCodes } = await createDeviceKeepingTwo();

    await services.downloads.setKeepCount(titleId, 0);
    await services.viewing.setFilesSeen([fileIds[0]], true);

    expect(await listDownloadedCodes()).toEqual(['S01E01', 'S01E02']);
  });

  it('does not fetch again what the viewer removes', async () => {
    const { services, fileIds, listDownloadedCodes } = await createDeviceKeepingTwo();

    await services.downloads.removeDownloads([fileIds[0]]);

    expect(await listDownloadedCodes()).toEqual(['S01E02']);
  });
});
