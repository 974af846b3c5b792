import { OFFLINE } from '../../../test/adapters/createCoreTestAdapters';
import { addVideo } from '../../../test/factories/library';
import {
  createServicesWithSource,
  getEngine,
  getPlayer,
  getSavedState,
  playFile,
  startPlayback,
  waitForPlayback,
  waitForStatus,
} from '../../../test/playback/playbackTestHelpers';
import { AppError } from '../../domain/AppError';

async function failAndGetNextPlayer(services) {
  const failedPlayer = getPlayer(services);
  failedPlayer.listener.onError('Decoder failed');
  return (await waitForPlayback(services, ({ player }) => player && player !== failedPlayer)).player;
}

async function startRemoteEpisode(options, media) {
  const { services, sourceId } = await createServicesWithSource(options);
  const { fileId } = await addVideo(services, 'Tin Harbor S01E01.mp4', {
    sourceId,
    durationSec: 2700,
    ...media,
  });
  await addVideo(services, 'Tin Harbor S01E02.mp4', { sourceId });
  return { services, fileId, player: await playFile(services, fileId) };
}

afterEach(() => jest.useRealTimers());

it('plays an MKV on iOS with libVLC', async () => {
  const { player } = await startPlayback({ container: 'mkv' });
  expect(player.engineName).toBe('libVlc');
});

it('tries the second engine at the same position and speed', async () => {
  const { services, playback, player } = await startPlayback();
  playback.setSpeed(1.5);
  player.playTo(400);

  const nextPlayer = await failAndGetNextPlayer(services);

  expect(player.isReleased).toBe(true);
  expect(nextPlayer).toMatchObject({ engineName: 'libVlc', options: { startSec: 400, speed: 1.5 } });
});

it('reports unsupported media once both engines have failed', async () => {
  const { services } = await startPlayback();
  (await failAndGetNextPlayer(services)).listener.onError('Decoder failed');

  expect(await waitForStatus(services, 'error')).toMatchObject({ errorCode: 'unsupportedMedia' });
});

it('does not mark a truncated file as seen', async () => {
  const { services, playback, player, fileId } = await startPlayback();
  player.playTo(600);
  player.listener.onEnd();
  await playback.close();

  expect(await getSavedState(services, fileId)).toMatchObject({ positionSec: 600, seen: false });
});

it.each([
  ['an error', (listener) => listener.onError('Connection reset')],
  ['the end of the stream', (listener) => listener.onEnd()],
])('stops at 600 s of 2,700 s when a dropped connection is reported as %s', async (_name, reportDrop) => {
  const { services, player, fileId } = await startRemoteEpisode();
  player.playTo(600);

  reportDrop(player.listener);
  const state = await waitForStatus(services, 'error');
  await services.playback.saveProgress();

  expect(state).toMatchObject({ errorCode: 'connectionLost', playable: { fileId } });
  expect(await getSavedState(services, fileId)).toMatchObject({ positionSec: 600, seen: false });
});

it('retries at the position of the error', async () => {
  const { services, player } = await startRemoteEpisode();
  player.playTo(12);
  player.listener.onError('Connection reset');

  services.playback.play();

  expect((await waitForStatus(services, 'ready')).player.options.startSec).toBe(12);
});

it('gives up on a remote stream that has buffered for 45 s', async () => {
  const { services, player } = await startRemoteEpisode();
  jest.useFakeTimers();

  player.listener.onBufferingChange(true);
  jest.advanceTimersByTime(45_000);

  expect(services.playback.store.getState().errorCode).toBe('connectionLost');
});

it('blames the source, not the file, when its bytes cannot be read', async () => {
  const readBytes = () => Promise.reject(new AppError('authExpired', 'Token expired'));
  const { services } = await startRemoteEpisode({ readBytes });
  (await failAndGetNextPlayer(services)).listener.onError('HTTP 401');

  expect(await waitForStatus(services, 'error')).toMatchObject({ errorCode: 'authExpired' });
});

it('reports that a remote file needs a connection while offline', async () => {
  const { services, sourceId } = await createServicesWithSource();
  const { fileId } = await addVideo(services, 'Low Tide (2021).mp4', { sourceId });
  services.connectivity.store.setState(OFFLINE);

  await services.playback.openFile(fileId);

  expect(services.playback.store.getState()).toMatchObject({ status: 'error', errorCode: 'needsConnection' });
});

it('creates no player for a file that is closed while it loads', async () => {
  const { services, playback, fileId } = await startPlayback();
  await playback.close();
  getEngine(services, 'system').createPlayer = jest.fn();

  await Promise.all([playback.openFile(fileId), playback.close()]);

  expect(getEngine(services, 'system').createPlayer).not.toHaveBeenCalled();
  expect(playback.store.getState()).toMatchObject({ status: 'idle', playable: null });
});

describe('the loopback listener', () => {
  const BEARER = { headers: { Authorization: 'Bearer token' } };
  const BASIC = { headers: { Authorization: 'Basic YTpi' }, credentials: { username: 'a', password: 'b' } };

  it.each([
    ['a content URI to libVLC', { url: 'content://videos/1' }, 'mkv'],
    ['a stream that needs headers to libVLC', BEARER, 'mkv'],
    ['a Digest stream to the system player', { ...BASIC, requiresDigest: true }, 'mp4'],
  ])('feeds %s', async (_name, streamUrl, container) => {
    const readBytes = async (_connection, _path, _offset, length) => new Uint8Array(length).fill(7);
    const { player } = await startRemoteEpisode({ streamUrl, readBytes }, { container });

    const response = await fetch(player.options.stream.uri, { headers: { Range: 'bytes=0-1' } });

    expect([...new Uint8Array(await response.arrayBuffer())]).toEqual([7, 7]);
  });

  it.each([
    ['headers for the system player', BEARER, 'mp4'],
    ['credentials for libVLC', BASIC, 'mkv'],
  ])('is not used for a stream with %s', async (_name, streamUrl, container) => {
    const { player } = await startRemoteEpisode({ streamUrl }, { container });
    expect(player.options.stream).toMatchObject({ uri: 'https://nas.example/video', ...streamUrl });
  });
});
