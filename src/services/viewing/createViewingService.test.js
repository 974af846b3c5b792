import { createTestServices } from '../../../test/createTestServices';
import { addVideo } from '../../../test/factories/library';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

async function addVideos(...paths) {
  const videos = [];
  for (const path of paths) videos.push(await addVideo(services, path));
  return videos;
}

const watchTo = ({ fileId }, positionSec, durationSec = 6000) =>
  services.viewing.saveProgress({ fileId, positionSec, durationSec });
const getDetail = ({ titleId }) => services.library.getTitleDetail(titleId);
const getStartSec = async ({ fileId }) => (await services.library.getPlayable(fileId)).startSec;
const listContinuedFileIds = async () =>
  (await services.library.getHome()).continueWatching.map(({ resume }) => resume.fileId);

describe('a movie', () => {
  it.each([
    [5399, 'inProgress'],
    [5400, 'seen'],
    [29, 'unseen'],
  ])('at %i of 6,000 s is %s', async (positionSec, watchState) => {
    const [movie] = await addVideos('Low Tide (2021).mkv');
    await watchTo(movie, positionSec);
    expect(await getDetail(movie)).toMatchObject({ watchState });
  });

  it('stays seen and resumes when it is played again half way', async () => {
    const [movie] = await addVideos('Low Tide (2021).mkv');
    await watchTo(movie, 6000);
    await watchTo(movie, 3000);
    expect(await getDetail(movie)).toMatchObject({ watchState: 'seen', resume: { positionSec: 3000 } });
  });

  it('carries its position to a version of similar duration', async () => {
    const [first, second] = await addVideos('Low Tide (2021) 720p.mkv', 'Low Tide (2021) 2160p.mkv');
    await watchTo(first, 3000);
    expect(await getStartSec(second)).toBe(3000);
  });

  it('does not carry its position to a longer cut', async () => {
    const [first] = await addVideos('Low Tide (2021).mkv');
    const extended = await addVideo(services, 'Low Tide (2021) Extended.mkv', { durationSec: 8000 });
    await watchTo(first, 3000);
    expect(await getStartSec(extended)).toBe(0);
  });

  it('is seen when its last part is', async () => {
    const [, lastPart] = await addVideos('Low Tide CD1.avi', 'Low Tide CD2.avi');
    await watchTo(lastPart, 5500);
    expect(await getDetail(lastPart)).toMatchObject({ watchState: 'seen', isInContinueWatching: false });
  });

  it('learns the duration of an unprobed file from the player', async () => {
    const recording = await addVideo(services, 'News (2020).ts', { durationSec: null });
    await watchTo(recording, 100, 1800);
    expect((await services.library.getFileInfo(recording.fileId)).durationSec).toBe(1800);
  });

  it('follows the resume threshold setting', async () => {
    const [movie] = await addVideos('Low Tide (2021).mkv');
    await watchTo(movie, 45);
    await services.settings.update({ resumeThresholdSec: 60 });
    expect(await getStartSec(movie)).toBe(0);
  });

  it('keeps its position when the player reports NaN', async () => {
    const [movie] = await addVideos('Low Tide (2021).mkv');
    await watchTo(movie, 845);
    await expect(watchTo(movie, NaN)).rejects.toMatchObject({ code: 'invalidPosition' });
    expect(await getStartSec(movie)).toBe(845);
  });
});

describe('Continue Watching', () => {
  it('offers the next unseen episode', async () => {
    const [first, second, third] = await addVideos('Show S01E01.mkv', 'Show S01E02.mkv', 'Show S02E01.mkv');
    await services.viewing.setFilesSeen([second.fileId], true);
    await watchTo(first, 6000);
    expect(await listContinuedFileIds()).toEqual([third.fileId]);
  });

  it('offers an episode that arrives after the last one was seen', async () => {
    const [first] = await addVideos('Show S01E01.mkv');
    await watchTo(first, 6000);
    const [second] = await addVideos('Show S01E02.mkv');
    expect(await listContinuedFileIds()).toEqual([second.fileId]);
  });

  it('does not lead from the last season into the specials', async () => {
    const [, finale] = await addVideos('Show S00E01.mkv', 'Show S01E01.mkv');
    await watchTo(finale, 6000);
    expect(await listContinuedFileIds()).toEqual([]);
  });

  it('drops a dismissed title and keeps its position', async () => {
    const [movie] = await addVideos('Low Tide (2021).mkv');
    await watchTo(movie, 3000);
    await services.viewing.dismissFromContinueWatching(movie.titleId);
    expect([await listContinuedFileIds(), await getStartSec(movie)]).toEqual([[], 3000]);
  });

  it('shows a dismissed title again once it is played', async () => {
    const [movie] = await addVideos('Low Tide (2021).mkv');
    await watchTo(movie, 3000);
    await services.viewing.dismissFromContinueWatching(movie.titleId);
    await watchTo(movie, 3010);
    expect(await listContinuedFileIds()).toEqual([movie.fileId]);
  });
});

describe('marking', () => {
  it('marks every episode of a series as seen', async () => {
    const [episode] = await addVideos('Show S01E01.mkv', 'Show S01E02.mkv');
    await services.viewing.setTitlesSeen([episode.titleId], true);
    expect(await getDetail(episode)).toMatchObject({ watchState: 'seen', unseenCount: 0 });
  });

  it('marks a movie as unseen although another version was watched', async () => {
    const [first] = await addVideos('Low Tide (2021) 720p.mkv', 'Low Tide (2021) 2160p.mkv');
    await watchTo(first, 6000);
    await services.viewing.setTitlesSeen([first.titleId], false);
    expect(await getDetail(first)).toMatchObject({ watchState: 'unseen' });
  });

  it('lists only the one of two different files named clip.mp4', async () => {
    const first = await addVideo(services, 'clip.mp4', { durationSec: 20 });
    const second = await addVideo(services, 'clip.mp4', { durationSec: 20 });
    await services.viewing.setListed([first.titleId], 'liked', true);
    expect([await getDetail(first), await getDetail(second)]).toMatchObject([
      { isLiked: true },
      { isLiked: false },
    ]);
  });
});
