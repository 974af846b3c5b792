import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createFakeMetadataProvider } from '../../../dev/metadata/createFakeMetadataProvider';
import { createTestServices } from '../../../test/createTestServices';
import { exportBackupText, restoreBackupText } from '../../../test/factories/backup';
import { addSource, addVideo, createPickedFile } from '../../../test/factories/library';
import { decodeBackup } from './backupFormat';

const FILE_IDS = {
  'Low Tide (2021).mkv': '00000000-0000-8000-8000-000000000001',
  'rip_final.mkv': '00000000-0000-8000-8000-000000000002',
  'pilot.mkv': '00000000-0000-8000-8000-000000000003',
  'untitled.mkv': '00000000-0000-8000-8000-000000000004',
};

const createServices = () => createTestServices({ metadataProvider: createFakeMetadataProvider() });

async function addVideos(services) {
  const videos = [];
  for (const [path, fileId] of Object.entries(FILE_IDS))
    videos.push(await addVideo(services, path, { fileId }));
  await services.metadata.processLookups();
  return videos;
}

async function createUsedServices() {
  const services = await createServices();
  const { viewing, fixMatch, library } = services;
  const [movie, renamed, episode, matched] = await addVideos(services);
  await viewing.saveProgress({ fileId: movie.fileId, positionSec: 720, durationSec: 6000 });
  await viewing.setListed([movie.titleId, renamed.titleId], 'watchlist', true);
  await viewing.setListed([matched.titleId], 'liked', true);
  await fixMatch.editDetails(renamed, { kind: 'movie', name: 'Lake Weekend', year: 2019 });
  services.filePicker.pickedFiles = [createPickedFile('poster.png', 'poster bytes')];
  await fixMatch.pickPoster(renamed.titleId);
  await fixMatch.editDetails(episode, { kind: 'series', name: 'Show', seasonNumber: 2, episodeNumber: 5 });
  await fixMatch.chooseCandidate(
    matched.titleId,
    (await fixMatch.searchCandidates({ text: 'Salt Road' }))[0],
  );
  await services.collections.createCollection({
    name: 'Tides',
    sort: 'name',
    criteria: { query: 'tide', person: null, filters: {} },
  });
  await services.settings.update({ theme: 'dark', seekStepSec: 30 });
  const sourceId = await addSource(services, { config: { url: 'http://nas.invalid/' } });
  await services.sourceAccess.saveCredentials(sourceId, { username: 'viewer', password: 'hunter2' });
  await library.deleteTitles([(await addVideo(services, 'Deleted (2000).mkv', { sourceId })).titleId]);
  return services;
}

async function describeState({ library, settings, collections, sources }) {
  const cards = [
    ...(await library.listTitles({ kind: 'movie', sort: 'name' })),
    ...(await library.listTitles({ kind: 'series' })),
  ];
  return {
    titles: cards.map(({ name, year, isInWatchlist, isLiked, resume, posterUri }) => {
      const poster = posterUri?.startsWith('file:')
        ? readFileSync(fileURLToPath(posterUri), 'utf8')
        : posterUri;
      return { name, year, isInWatchlist, isLiked, resume, poster };
    }),
    settings: settings.store.getState(),
    collections: await collections.exportCollections(),
    sources: await sources.exportSources(),
  };
}

describe('a restore into a fresh install', () => {
  it('gives the same state when the videos arrive afterwards', async () => {
    const original = await createUsedServices();
    const restored = await createServices();
    await restoreBackupText(restored, await exportBackupText(original));
    await addVideos(restored);
    expect(await describeState(restored)).toEqual(await describeState(original));
  });

  it('gives the same state when the videos are already there', async () => {
    const original = await createUsedServices();
    const restored = await createServices();
    await addVideos(restored);
    await restoreBackupText(restored, await exportBackupText(original));
    expect(await describeState(restored)).toEqual(await describeState(original));
  });
});

describe('merging', () => {
  it('changes nothing when the backup is of the same state', async () => {
    const services = await createUsedServices();
    const stateBefore = await describeState(services);
    await restoreBackupText(services, await exportBackupText(services));
    expect(await describeState(services)).toEqual(stateBefore);
  });

  it('keeps progress that is newer than the backup', async () => {
    const services = await createUsedServices();
    const text = await exportBackupText(services);
    const fileId = FILE_IDS['Low Tide (2021).mkv'];
    await services.viewing.saveProgress({ fileId, positionSec: 1500, durationSec: 6000 });
    await restoreBackupText(services, text);
    expect((await services.library.getPlayable(fileId)).startSec).toBe(1500);
  });

  it('keeps a correction that was made on this device', async () => {
    const text = await exportBackupText(await createUsedServices());
    const services = await createServices();
    const [, renamed] = await addVideos(services);
    await services.fixMatch.editDetails(renamed, { kind: 'movie', name: 'Named here' });
    await restoreBackupText(services, text);
    expect((await services.library.getPlayable(renamed.fileId)).name).toBe('Named here');
  });

  it('does not turn sync back on', async () => {
    const services = await createServices();
    const text = await exportBackupText(services);
    await services.settings.update({ syncEnabled: false });
    await restoreBackupText(services, text);
    expect(services.settings.store.getState().syncEnabled).toBe(false);
  });
});

it('holds no secret', async () => {
  const services = await createUsedServices();
  const text = await exportBackupText(services);
  const secrets = ['hunter2', ...services.adapters.secureStore.items.values()];
  expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
});

describe('the file', () => {
  it.each([
    ['cut short', (text) => text.slice(0, -20), 'backupDamaged'],
    [
      'with a changed position',
      (text) => text.replace('"positionSec":720', '"positionSec":721'),
      'backupDamaged',
    ],
    ['of a later version', (text) => text.replace('"version":1', '"version":2'), 'backupTooNew'],
    ['of another app', () => '{"name":"other"}', 'notBackup'],
    ['that is empty', () => '', 'notBackup'],
  ])('%s is refused with nothing changed', async (_, alter, code) => {
    const text = alter(await exportBackupText(await createUsedServices()));
    const services = await createServices();
    const stateBefore = await describeState(services);
    await expect(restoreBackupText(services, text)).rejects.toMatchObject({ code });
    expect(await describeState(services)).toEqual(stateBefore);
  });

  it('still restores after an editor gave it indentation, CRLF and a byte order mark', async () => {
    const text = await exportBackupText(await createUsedServices());
    const services = await createServices();
    await restoreBackupText(
      services,
      `\uFEFF${JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')}`,
    );
    expect(services.settings.store.getState().theme).toBe('dark');
  });

  it('never yields other content after one byte changed', async () => {
    const services = await createUsedServices();
    const bytes = new TextEncoder().encode(await exportBackupText(services));
    const { content } = await decodeBackup(bytes, services.adapters);
    const property = fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(255), async (index, value) => {
      const result = await decodeBackup(bytes.with(index, value), services.adapters).catch((error) => error);
      if (result.content) expect(result.content).toEqual(content);
      else expect(['backupDamaged', 'backupTooNew', 'notBackup']).toContain(result.code);
    });
    await fc.assert(property, { seed: 1 });
  });
});
