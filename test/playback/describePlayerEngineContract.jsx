import { act, render } from '@testing-library/react-native';

const LISTENER_METHOD_NAMES = [
  'onLoad',
  'onTracksChange',
  'onProgress',
  'onPlayingChange',
  'onBufferingChange',
  'onEnd',
  'onError',
];

/**
 * A stand-in for a library's native side, which sends the events that its source code sends.
 *
 * @typedef {object} NativeSimulator
 * @property {() => void} load Loads a 600 s file with German and French audio, and French subtitles.
 * @property {(positionSec: number) => void} advanceTo
 * @property {() => void} stall
 * @property {(positionSec: number) => void} recoverAt
 * @property {() => void} pauseBySystem
 * @property {() => void} end
 * @property {() => void} fail
 * @property {() => { uri: string, positionSec: number, speed: number, isPlaying: boolean, audioLanguage: ?string,
 *   subtitleLanguage: ?string, playsInBackground: boolean, lockScreenTitle: ?string }} getState
 */

/** Creates a player and mounts its surface, as the session and PlaybackHost do. */
export async function mountPlayer(engine, overrides) {
  const listener = Object.fromEntries(LISTENER_METHOD_NAMES.map((name) => [name, jest.fn()]));
  const options = {
    stream: { uri: 'file:///media/clip.mp4', isRemote: false },
    startSec: 0,
    speed: 1,
    playsInBackground: true,
    metadata: { title: 'Low Tide', subtitle: '2021', artworkUri: null },
    ...overrides,
  };
  const player = engine.createPlayer(options, listener);
  const view = render(<engine.Surface player={player} contentFit="contain" width={844} height={390} />);
  return { player, listener, view };
}

/** Runs a command or a native event, and everything that follows from it. */
export const runStep = (step) => act(async () => void step());

/**
 * The behaviour that the playback session relies on in every PlayerEngine.
 *
 * @param {() => import('../../src/services/playback/PlayerEngine').PlayerEngine} createEngine
 * @param {NativeSimulator} native
 */
export function describePlayerEngineContract(createEngine, native) {
  async function loadPlayer(options) {
    const mounted = await mountPlayer(createEngine(), options);
    await runStep(native.load);
    return mounted;
  }

  const findTrackId = (listener, kind, language) =>
    listener.onTracksChange.mock.lastCall[0][kind].find((track) => track.language === language).id;

  describe('PlayerEngine contract', () => {
    it('plays the stream from startSec at the given speed, without subtitles', async () => {
      await loadPlayer({ startSec: 120, speed: 1.5 });
      expect(native.getState()).toMatchObject({
        uri: 'file:///media/clip.mp4',
        positionSec: 120,
        speed: 1.5,
        isPlaying: true,
        subtitleLanguage: null,
      });
    });

    it('reports the duration in seconds', async () => {
      const { listener } = await loadPlayer();
      expect(listener.onLoad).toHaveBeenLastCalledWith({ durationSec: 600 });
    });

    it('reports tracks with normalised languages', async () => {
      const { listener } = await loadPlayer();
      expect(listener.onTracksChange.mock.lastCall[0]).toMatchObject({
        audioTracks: [{ language: 'de' }, { language: 'fr' }],
        subtitleTracks: [{ language: 'fr' }],
      });
    });

    it('reports progress in seconds', async () => {
      const { listener } = await loadPlayer();
      await runStep(() => native.advanceTo(12.5));
      expect(listener.onProgress).toHaveBeenLastCalledWith(12.5);
    });

    it('reports no progress before it has loaded', async () => {
      const { listener } = await mountPlayer(createEngine(), { startSec: 120 });
      await runStep(() => native.advanceTo(0));
      expect(listener.onProgress).not.toHaveBeenCalled();
    });

    it('resumes after a pause', async () => {
      const { player } = await loadPlayer();
      await runStep(player.pause);
      const wasPlaying = native.getState().isPlaying;
      await runStep(player.play);
      expect([wasPlaying, native.getState().isPlaying]).toEqual([false, true]);
    });

    it('applies a pause and a seek that arrive while it loads', async () => {
      const { player } = await mountPlayer(createEngine());
      await runStep(player.pause);
      await runStep(() => player.seekTo(90));
      await runStep(native.load);
      expect(native.getState()).toMatchObject({ isPlaying: false, positionSec: 90 });
    });

    it('seeks', async () => {
      const { player } = await loadPlayer();
      await runStep(() => player.seekTo(70.5));
      expect(native.getState().positionSec).toBe(70.5);
    });

    it('stays paused when the speed changes', async () => {
      const { player } = await loadPlayer();
      await runStep(player.pause);
      await runStep(() => player.setSpeed(0.5));
      expect(native.getState()).toMatchObject({ isPlaying: false, speed: 0.5 });
    });

    it('selects audio and subtitle tracks independently', async () => {
      const { player, listener } = await loadPlayer();
      await runStep(() => player.selectSubtitleTrack(findTrackId(listener, 'subtitleTracks', 'fr')));
      await runStep(() => player.selectAudioTrack(findTrackId(listener, 'audioTracks', 'fr')));
      expect(native.getState()).toMatchObject({ audioLanguage: 'fr', subtitleLanguage: 'fr' });
    });

    it('turns subtitles off', async () => {
      const { player, listener } = await loadPlayer();
      await runStep(() => player.selectSubtitleTrack(findTrackId(listener, 'subtitleTracks', 'fr')));
      await runStep(() => player.selectSubtitleTrack(null));
      expect(native.getState().subtitleLanguage).toBeNull();
    });

    it('reports buffering without reporting a pause', async () => {
      const { listener } = await loadPlayer();
      await runStep(native.stall);
      expect(listener.onBufferingChange).toHaveBeenLastCalledWith(true);
      expect(listener.onPlayingChange).not.toHaveBeenCalledWith(false);
    });

    it('reports the end of buffering', async () => {
      const { listener } = await loadPlayer();
      await runStep(native.stall);
      await runStep(() => native.recoverAt(1));
      expect(listener.onBufferingChange).toHaveBeenLastCalledWith(false);
    });

    it('reports a pause by the system', async () => {
      const { listener } = await loadPlayer();
      await runStep(native.pauseBySystem);
      expect(listener.onPlayingChange).toHaveBeenLastCalledWith(false);
    });

    it('reports the end', async () => {
      const { listener } = await loadPlayer();
      await runStep(native.end);
      expect(listener.onEnd).toHaveBeenCalledTimes(1);
    });

    it('reports a failure to load', async () => {
      const { listener } = await mountPlayer(createEngine());
      await runStep(native.fail);
      expect(listener.onError).toHaveBeenCalledWith(expect.any(String));
    });

    it('plays in the background with lock-screen controls', async () => {
      await loadPlayer();
      expect(native.getState()).toMatchObject({ playsInBackground: true, lockScreenTitle: 'Low Tide' });
    });

    it('keeps playing when its surface shrinks to the mini player', async () => {
      const engine = createEngine();
      const { player, view } = await mountPlayer(engine);
      await runStep(native.load);
      await runStep(() => native.advanceTo(42));
      view.rerender(<engine.Surface player={player} contentFit="cover" width={78} height={44} />);
      expect(native.getState()).toMatchObject({ isPlaying: true, positionSec: 42 });
    });

    it('stops and leaves the lock screen on release', async () => {
      const { player } = await loadPlayer();
      await runStep(player.release);
      expect(native.getState()).toMatchObject({ isPlaying: false, lockScreenTitle: null });
    });

    it('has a method for each capability that it declares', async () => {
      const engine = createEngine();
      const { player } = await mountPlayer(engine);
      expect({
        pictureInPicture: Boolean(player.startPictureInPicture),
        scrubPreviews: Boolean(player.createPreviewImage),
      }).toEqual({
        pictureInPicture: engine.capabilities.pictureInPicture,
        scrubPreviews: engine.capabilities.scrubPreviews,
      });
    });
  });
}
