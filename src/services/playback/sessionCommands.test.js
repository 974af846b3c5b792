import { createTestServices } from '../../../test/createTestServices';
import {
  getPlayer,
  playFile,
  startPlayback,
  waitForStatus,
} from '../../../test/playback/playbackTestHelpers';

it('pauses when headphones disconnect', async () => {
  const { services, player } = await startPlayback();
  services.adapters.audioRoute.disconnectHeadphones();
  expect(player.isPlaying).toBe(false);
});

it('keeps the screen awake only while playing', async () => {
  const { services, playback } = await startPlayback();
  const { activeTags } = services.adapters.keepAwake;
  const wasAwake = activeTags.has('playback');

  playback.pause();

  expect([wasAwake, activeTags.has('playback')]).toEqual([true, false]);
});

it('starts each session with the default speed and the background setting', async () => {
  const { services, playback, fileId } = await startPlayback();
  playback.setSpeed(2);
  await playback.close();
  await services.settings.update({ defaultSpeed: 1.25, backgroundAudio: false });

  expect((await playFile(services, fileId)).options).toMatchObject({ speed: 1.25, playsInBackground: false });
});

it('returns to the chosen speed after a boost', async () => {
  const { playback, player } = await startPlayback();
  playback.setSpeed(0.75);
  playback.setBoosted(true);
  const boostedSpeed = player.speed;

  playback.setBoosted(false);

  expect([boostedSpeed, player.speed]).toEqual([2, 0.75]);
});

it('limits a speed from a remote to the supported range', async () => {
  const { playback, player } = await startPlayback();
  playback.setSpeed(16);
  expect(player.speed).toBe(2);
});

it('adds up seeks while the player still reports the old position', async () => {
  const { playback, player } = await startPlayback();
  player.playTo(60);

  playback.seekBy(10);
  player.listener.onProgress(60.25);
  playback.seekBy(10);

  expect(player.positionSec).toBe(80);
});

it('stops a seek past the end one second before it', async () => {
  const { playback, player } = await startPlayback({ durationSec: 600 });
  playback.seekTo(900);
  expect(player.positionSec).toBe(599);
});

it('closes when the playing title is deleted', async () => {
  const { services, player, titleId } = await startPlayback();

  await services.library.deleteTitles([titleId]);
  await waitForStatus(services, 'idle');

  expect(player.isReleased).toBe(true);
});

it('does not reload the file that is already playing', async () => {
  const { services, playback, player, fileId } = await startPlayback();
  await playback.openFile(fileId);
  expect(getPlayer(services)).toBe(player);
});

it('tells the owner of a stream once when it is no longer needed', async () => {
  const { playback } = await createTestServices();
  const onClose = jest.fn();
  await playback.openStream({
    stream: { uri: 'http://127.0.0.1:1/a', isRemote: true },
    playable: { name: 'A' },
    onClose,
  });

  await playback.close();
  await playback.close();

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('pauses frame extraction from opening a file until closing it', async () => {
  const { services, playback, fileId } = await startPlayback();
  await playback.close();
  const setPaused = jest.spyOn(services.frames, 'setPaused');

  await playback.openFile(fileId);
  await playback.close();

  expect(setPaused.mock.calls).toEqual([[true], [false]]);
});
