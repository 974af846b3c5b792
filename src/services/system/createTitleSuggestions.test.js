import { createTestServices } from '../../../test/createTestServices';
import { addVideo } from '../../../test/factories/library';

let services;
let systemShortcuts;

const watchUntil = ({ fileId }, positionSec) =>
  services.viewing.saveProgress({ fileId, positionSec, durationSec: 6000 });

beforeEach(async () => {
  services = await createTestServices();
  ({ systemShortcuts } = services.adapters);
});

it('offers to play Continue Watching first, and to open other titles', async () => {
  const movie = await addVideo(services, 'Low Tide (2021).mkv');
  const episode = await addVideo(services, 'Ash.S02E03.mkv');
  await watchUntil(episode, 600);
  await services.titleSuggestions.update();
  expect(systemShortcuts.listTitles()).toMatchObject([
    { name: 'Ash', detail: 'S2 E3', link: `kinora://play?id=${episode.titleId}&name=Ash` },
    { name: 'Low Tide', detail: '2021', link: `kinora://title?id=${movie.titleId}&name=Low%20Tide` },
  ]);
});

it('does not publish again when only the position has moved', async () => {
  const video = await addVideo(services, 'Low Tide (2021).mkv');
  await watchUntil(video, 600);
  await services.titleSuggestions.update();
  const publishTitles = jest.spyOn(systemShortcuts, 'publishTitles');
  await watchUntil(video, 900);
  await services.titleSuggestions.update();
  expect(publishTitles).not.toHaveBeenCalled();
});

it('publishes again after the system refused', async () => {
  await addVideo(services, 'Low Tide (2021).mkv');
  jest.spyOn(systemShortcuts, 'publishTitles').mockResolvedValueOnce(false);
  await services.titleSuggestions.update();
  await services.titleSuggestions.update();
  expect(systemShortcuts.listTitles()).toHaveLength(1);
});

it('withdraws all titles when systemSearchEnabled is turned off', async () => {
  await addVideo(services, 'Low Tide (2021).mkv');
  await services.titleSuggestions.update();
  await services.settings.update({ systemSearchEnabled: false });
  await services.titleSuggestions.update();
  expect(systemShortcuts.listTitles()).toEqual([]);
});
