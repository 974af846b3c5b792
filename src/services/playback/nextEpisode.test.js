import { createTestServices } from '../../../test/createTestServices';
import { addVideo } from '../../../test/factories/library';
import {
  getPlayer,
  getSavedState,
  playFile,
  waitForStatus,
} from '../../../test/playback/playbackTestHelpers';

const DURATION_SEC = 2700;

async function startFirstOf(...paths) {
  const services = await createTestServices();
  const fileIds = [];
  for (const path of paths)
    fileIds.push((await addVideo(services, path, { durationSec: DURATION_SEC })).fileId);
  return { services, playback: services.playback, fileIds, player: await playFile(services, fileIds[0]) };
}

function playToEnd(services) {
  getPlayer(services).playTo(DURATION_SEC - 0.2);
  getPlayer(services).listener.onEnd();
}

it('continues from E01-E02 to E03, E05 and the next season', async () => {
  const codes = ['S01E01-E02', 'S01E03', 'S01E05', 'S02E01'];
  const { services } = await startFirstOf(...codes.map((code) => `Tin Harbor ${code}.mp4`));
  const playedCodes = [services.playback.store.getState().playable.episodeCode];

  while (playedCodes.length < codes.length) {
    playToEnd(services);
    playedCodes.push((await waitForStatus(services, 'ready')).playable.episodeCode);
  }

  expect(playedCodes).toEqual(['S1 E1–2', 'S1 E3', 'S1 E5', 'S2 E1']);
});

it('leaves episode 7 unseen at 0 when episode 6’s last event arrives after it has loaded', async () => {
  const { services, playback, player, fileIds } = await startFirstOf('Ash S01E06.mp4', 'Ash S01E07.mp4');
  player.playTo(DURATION_SEC - 8);
  await playback.playNext();
  await waitForStatus(services, 'ready');

  player.listener.onProgress(DURATION_SEC);
  player.listener.onEnd();
  const { status, positionSec } = playback.store.getState();
  await playback.close();

  expect({ status, positionSec }).toEqual({ status: 'ready', positionSec: 0 });
  expect(await getSavedState(services, fileIds[0])).toMatchObject({ seen: true });
  expect(await getSavedState(services, fileIds[1])).toBeNull();
});

it.each([
  ['after Cancel', (services) => services.playback.cancelNext()],
  ['with autoplay off', (services) => services.settings.update({ autoplayNext: false })],
])('stops at the end of an episode %s', async (_name, preventAutoplay) => {
  const { services, playback, fileIds } = await startFirstOf('Ash S01E01.mp4', 'Ash S01E02.mp4');
  await preventAutoplay(services);

  playToEnd(services);

  expect(playback.store.getState()).toMatchObject({ status: 'ended', playable: { fileId: fileIds[0] } });
});

it('continues into the next part of a movie even with autoplay off', async () => {
  const { services, fileIds } = await startFirstOf('Low Tide CD1.avi', 'Low Tide CD2.avi');
  await services.settings.update({ autoplayNext: false });

  playToEnd(services);

  expect((await waitForStatus(services, 'ready')).playable.fileId).toBe(fileIds[1]);
});

it('keeps the speed in the next episode', async () => {
  const { services, playback } = await startFirstOf('Ash S01E01.mp4', 'Ash S01E02.mp4');
  playback.setSpeed(1.5);

  playToEnd(services);

  expect((await waitForStatus(services, 'ready')).player.speed).toBe(1.5);
});

it('plays again from 0 after the last episode has ended', async () => {
  const { services, playback } = await startFirstOf('Ash S01E01.mp4');
  playToEnd(services);

  playback.togglePlayback();

  expect((await waitForStatus(services, 'ready')).player.options.startSec).toBe(0);
});
