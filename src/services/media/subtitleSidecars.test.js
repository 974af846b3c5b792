import { createTestServices } from '../../../test/createTestServices';
import { setTier } from '../../../test/factories/account';
import { addSource, addVideo } from '../../../test/factories/library';
import { searchNames } from '../../../test/search/searchFixtures';

it.each([
  ['whose name differs in case', false, 'ÉTÉ.de.srt', ['Été']],
  ['whose name is decomposed', false, 'Été.de.srt'.normalize('NFD'), ['Été']],
  ['that was picked for the video of a source', true, 'Été.de.srt', ['Été']],
  ['of a video that is not there', true, 'Été 2.de.srt', []],
])('the player and the filter agree on a subtitle file %s', async (_, isPicked, name, expectedNames) => {
  const services = await createTestServices();
  await setTier(services, 'pro');
  const sourceId = await addSource(services);
  const { fileId } = await addVideo(services, 'Films/Été.mkv', { sourceId });
  await addVideo(services, 'Films/Other.mkv', { sourceId });
  await services.searchIndex.indexAll();

  const directory = isPicked ? [null, ''] : [sourceId, 'Films'];
  await services.catalog.replaceSidecars(...directory, [{ name, sizeBytes: 10, modifiedAt: 1 }]);

  expect(await services.mediaAccess.listSubtitleFiles(fileId)).toHaveLength(expectedNames.length);
  expect(await searchNames(services, { filters: { subtitleLanguage: ['de'] } })).toEqual(expectedNames);
});
