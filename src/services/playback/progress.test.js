import { createTestServices, restartServices } from '../../../test/createTestServices';
import { addVideo } from '../../../test/factories/library';
import {
  getEngine,
  getSavedState,
  playFile,
  startPlayback,
  waitForPlayback,
  waitForSave,
  waitForStatus,
} from '../../../test/playback/playbackTestHelpers';

it('acceptance check 2: Resume', async () => {
  const { services, playback, player, fileId } = await startPlayback();
  player.playTo(720);
  await playback.close();

  const reopenedPlayer = await playFile(await restartServices(services), fileId);

  expect(reopenedPlayer.options.startSec).toBe(720);
});

it('acceptance check 3: Seen', async () => {
  const { services, playback, player, fileId } = await startPlayback({ durationSec: 100 * 60 });
  player.playTo(91 * 60);
  await playback.close();

  expect(await getSavedState(services, fileId)).toMatchObject({ seen: true });
});

it('keeps a 3,000 s file that is closed at 1,400 s unseen at that position', async () => {
  const { services, playback, player, fileId } = await startPlayback({ durationSec: 3000 });
  player.playTo(1400);
  await playback.close();

  expect(await getSavedState(services, fileId)).toMatchObject({ positionSec: 1400, seen: false });
});

it('resumes at 845 s when the released player then reports 0', async () => {
  const { services, playback, player, fileId } = await startPlayback();
  player.playTo(845);
  playback.pause();
  const closing = playback.close();
  player.listener.onProgress(0);
  await closing;

  expect((await playFile(services, fileId)).options.startSec).toBe(845);
});

it('keeps the resume position when the player reports its start before the seek lands', async () => {
  const { services, playback, player, fileId } = await startPlayback();
  player.playTo(845);
  await playback.close();

  (await playFile(services, fileId)).listener.onProgress(0.2);
  await playback.close();

  expect(await getSavedState(services, fileId)).toMatchObject({ positionSec: 845 });
});

it('keeps the resume position when the player cannot seek and plays from 0', async () => {
  const { services, playback, player, fileId } = await startPlayback();
  player.playTo(845);
  await playback.close();

  const { listener } = await playFile(services, fileId);
  for (let positionSec = 1; positionSec <= 20; positionSec += 1) listener.onProgress(positionSec);
  await playback.close();

  expect(await getSavedState(services, fileId)).toMatchObject({ positionSec: 845 });
});

it('saves a seek to before the resume position', async () => {
  const { services, playback, fileId } = await startPlayback();
  await playFile(services, fileId, { startSec: 845 });
  playback.seekTo(100);
  await playback.close();

  expect(await getSavedState(services, fileId)).toMatchObject({ positionSec: 100 });
});

it('keeps the position when Retry cannot load the file either', async () => {
  const { services, playback, player } = await startPlayback();
  player.playTo(600);
  getEngine(services, 'libVlc').createPlayer = () => {
    throw new Error('No decoder');
  };
  player.listener.onError();
  await waitForStatus(services, 'error');
  jest.spyOn(services.library, 'getPlayable').mockRejectedValueOnce(new Error('database is locked'));

  playback.play();

  expect(await waitForStatus(services, 'error')).toMatchObject({ positionSec: 600 });
});

it('saves after 10 s of playback, and not before', async () => {
  const clock = { nowMs: 1_700_000_000_000, now: () => clock.nowMs };
  const { services, player, fileId } = await startPlayback({}, { clock });
  const saveProgress = jest.spyOn(services.viewing, 'saveProgress');
  const saving = waitForSave(services);

  clock.nowMs += 9999;
  player.playTo(40);
  clock.nowMs += 1;
  player.listener.onProgress(41);
  await saving;

  expect(saveProgress.mock.calls).toEqual([[{ fileId, positionSec: 41, durationSec: 6000 }]]);
});

it.each([
  ['the viewer pauses', ({ playback }) => playback.pause()],
  ['the system pauses', ({ player }) => player.listener.onPlayingChange(false)],
  ['the app goes to the background', ({ services }) => services.adapters.appState.setForeground(false)],
])('saves when %s', async (_name, interrupt) => {
  const session = await startPlayback();
  session.player.playTo(300);
  const saving = waitForSave(session.services);

  interrupt(session);
  await saving;

  expect(await getSavedState(session.services, session.fileId)).toMatchObject({ positionSec: 300 });
});

it('saves the target of a seek that the player has not yet confirmed', async () => {
  const { services, playback, fileId } = await startPlayback();
  playback.seekTo(900);
  await playback.close();

  expect(await getSavedState(services, fileId)).toMatchObject({ positionSec: 900 });
});

it('does not overwrite a later position when a paused player is closed', async () => {
  const { services, playback, player, fileId } = await startPlayback();
  player.playTo(299.9);
  await playback.saveProgress();
  player.listener.onProgress(300.1);
  await services.viewing.saveProgress({ fileId, positionSec: 1500, durationSec: 6000 });

  await playback.close();

  expect(await getSavedState(services, fileId)).toMatchObject({ positionSec: 1500 });
});

it('starts at the position that the pull before playback brought', async () => {
  const services = await createTestServices();
  const { fileId } = await addVideo(services, 'Low Tide (2021).mp4');
  services.sync.pullBeforePlayback = () =>
    services.viewing.saveProgress({ fileId, positionSec: 300, durationSec: 6000 });

  expect((await playFile(services, fileId)).options.startSec).toBe(300);
});

it('requests a sync after the save on exit', async () => {
  const { services, playback, player } = await startPlayback();
  const requestSync = jest.spyOn(services.sync, 'requestSync');
  player.playTo(300);

  await playback.close();

  expect(requestSync).toHaveBeenCalled();
});

it('starts a seen movie at 0, keeps it seen, and resumes it if left half way', async () => {
  const { services, playback, player, fileId } = await startPlayback();
  player.playTo(5999);
  player.listener.onEnd();
  await playback.close();

  const secondPlayer = await playFile(services, fileId);
  secondPlayer.playTo(3000);
  await playback.close();

  expect(secondPlayer.options.startSec).toBe(0);
  expect(await getSavedState(services, fileId)).toMatchObject({ seen: true });
  expect((await playFile(services, fileId)).options.startSec).toBe(3000);
});

it('reports a failed save, and saves on retry even after the player has closed', async () => {
  const { services, playback, player, fileId } = await startPlayback();
  jest.spyOn(services.viewing, 'saveProgress').mockRejectedValueOnce(new Error('database or disk is full'));
  player.playTo(300);
  await playback.close();
  await waitForPlayback(services, (state) => state.hasSaveFailed);

  await playback.retrySave();

  expect(await getSavedState(services, fileId)).toMatchObject({ positionSec: 300 });
});

it('retries one file’s failed save once another file has been saved', async () => {
  const { services, playback, player, fileId } = await startPlayback();
  const other = await addVideo(services, 'Salt Road (2011).mp4');
  jest.spyOn(services.viewing, 'saveProgress').mockRejectedValueOnce(new Error('database or disk is full'));
  player.playTo(300);

  (await playFile(services, other.fileId)).playTo(60);
  await playback.close();

  expect(await getSavedState(services, fileId)).toMatchObject({ positionSec: 300 });
});

it('saves a paired device’s stream under its file id', async () => {
  const services = await createTestServices();
  const playable = { fileId: '3f1c1f0e-6f3b-4c58-9d0a-0b1c2d3e4f50', name: 'Low Tide', durationSec: 6000 };
  await services.playback.openStream({
    stream: { uri: 'http://127.0.0.1:1/media', isRemote: true },
    playable,
  });
  const { player } = await waitForStatus(services, 'ready');
  player.playTo(300);
  await services.playback.close();

  expect(await getSavedState(services, playable.fileId)).toMatchObject({ positionSec: 300 });
});
