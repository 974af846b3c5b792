import {
  getSavedState,
  playFile,
  startPlayback,
  waitForPlayback,
} from '../../../test/playback/playbackTestHelpers';
import { savePlaybackState } from '../database/repositories/viewingRepository';

/** Stores a position as a pull does, and resolves once the session has read it. */
async function pullPosition(services, fileId, positionSec) {
  const state = await getSavedState(services, fileId);
  await savePlaybackState(services.database, {
    ...state,
    positionSec,
    deviceId: 'tablet',
    updatedAt: state.updatedAt + 1000,
  });
  await emitLibraryChange(services, fileId);
}

async function emitLibraryChange(services, fileId) {
  services.changes.emit('library');
  await getSavedState(services, fileId);
}

async function playTo300() {
  const session = await startPlayback();
  session.player.playTo(300);
  await session.playback.saveProgress();
  return session;
}

it('moves a paused player to the position that another device has reached', async () => {
  const { services, playback, player, fileId } = await playTo300();
  playback.pause();

  await pullPosition(services, fileId, 1500);
  await waitForPlayback(services, (state) => state.positionSec !== 300);

  expect(player.positionSec).toBe(1500);
});

it('does not save that position again', async () => {
  const { services, playback, fileId } = await playTo300();
  playback.pause();
  await pullPosition(services, fileId, 1500);
  await waitForPlayback(services, (state) => state.positionSec !== 300);

  await playback.close();

  expect(await getSavedState(services, fileId)).toMatchObject({ positionSec: 1500, deviceId: 'tablet' });
});

it('leaves a playing player where it is', async () => {
  const { services, player, fileId } = await playTo300();

  await pullPosition(services, fileId, 1500);

  expect(player.positionSec).toBe(300);
});

it('ignores a position that was saved before the pause', async () => {
  const { services, playback, fileId } = await playTo300();
  await pullPosition(services, fileId, 1500);
  const player = await playFile(services, fileId, { startSec: 0 });
  playback.pause();

  await emitLibraryChange(services, fileId);

  expect(player.positionSec).toBe(0);
});
