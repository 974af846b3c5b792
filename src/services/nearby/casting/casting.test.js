import { addCleanup } from '../../../../test/cleanup';
import { addVideo } from '../../../../test/factories/library';
import {
  isPlaying,
  pollCastUntil,
  readProgress,
  startAppWithTv,
  waitForState,
} from '../../../../test/nearby/nearbyHarness';
import { startCast } from '../../../../test/nearby/startCast';

const waitForCastEnd = (phone) => pollCastUntil(phone, (cast) => cast === null);

describe('starting', () => {
  it('resumes where the viewer left off', async () => {
    const { phone, tv } = await startAppWithTv();
    const { fileId } = await addVideo(phone, 'Low Tide (2021).mp4');
    await phone.viewing.saveProgress({ fileId, positionSec: 720, durationSec: 6000 });
    await phone.casting.castFile(tv.id, fileId);
    await pollCastUntil(phone, isPlaying);
    expect(tv.state.positionSec).toBe(720);
  });

  it('refuses a container that the TV does not list, and sends it nothing', async () => {
    const { phone, tv } = await startAppWithTv();
    const { fileId } = await addVideo(phone, 'Low Tide (2021).avi', { container: 'avi' });
    await expect(phone.casting.castFile(tv.id, fileId)).rejects.toMatchObject({
      code: 'containerUnsupported',
      details: { container: 'avi' },
    });
    expect(tv.state.url).toBe('');
  });

  it('refuses a file that cannot be read, and sends the TV nothing', async () => {
    const { phone, tv } = await startAppWithTv();
    const { fileId } = await addVideo(phone, 'Low Tide (2021).mp4');
    await phone.adapters.fileSystem.remove(`media/${fileId}.mp4`);
    await expect(phone.casting.castFile(tv.id, fileId)).rejects.toMatchObject({ code: 'sourceUnavailable' });
    expect(tv.state.url).toBe('');
  });

  it('keeps the saved position when a TV that cannot seek starts from 0', async () => {
    const { phone, tv } = await startAppWithTv();
    const { fileId } = await addVideo(phone, 'Low Tide (2021).mp4');
    await phone.viewing.saveProgress({ fileId, positionSec: 720, durationSec: 6000 });
    tv.state.refusesSeek = true;
    await phone.casting.castFile(tv.id, fileId);
    await pollCastUntil(phone, (cast) => {
      phone.clock.advance(1000);
      return isPlaying(cast);
    });
    await phone.casting.stopCasting();
    expect(await readProgress(phone, fileId)).toEqual({ positionSec: 720, seen: false });
  });
});

describe('a TV that never starts', () => {
  it('fails after a minute, with the cast left to play here', async () => {
    const { phone, tv } = await startAppWithTv();
    tv.state.ignoresPlay = true;
    await phone.casting.castFile(tv.id, (await addVideo(phone, 'Low Tide (2021).mp4')).fileId, {
      startSec: 720,
    });
    phone.clock.advance(60_001);
    await pollCastUntil(phone, ({ status }) => status.state === 'failed');
    expect((await phone.casting.stopCasting()).startSec).toBe(720);
  });
});

describe('progress', () => {
  it('is saved every 10 s', async () => {
    const { phone, fileId, playTo } = await startCast();
    phone.clock.advance(10_000);
    await playTo(1400);
    await phone.casting.refreshStatus();
    expect(await readProgress(phone, fileId)).toEqual({ positionSec: 1400, seen: false });
  });

  it('is saved when the TV’s own remote pauses', async () => {
    const { phone, tv, fileId } = await startCast();
    Object.assign(tv.state, { positionSec: 845, transportState: 'PAUSED_PLAYBACK' });
    await pollCastUntil(phone, ({ status }) => status.state === 'paused');
    await phone.casting.refreshStatus();
    expect(await readProgress(phone, fileId)).toEqual({ positionSec: 845, seen: false });
  });

  it('survives the position 0 that a stopped TV reports', async () => {
    const { phone, tv, fileId, playTo } = await startCast();
    await playTo(845);
    tv.state.transportState = 'STOPPED';
    await waitForCastEnd(phone);
    expect(await readProgress(phone, fileId)).toEqual({ positionSec: 845, seen: false });
  });

  it('takes no position from a video that somebody else sent to the TV', async () => {
    const { phone, tv, fileId, playTo } = await startCast();
    await playTo(845);
    Object.assign(tv.state, { url: 'http://127.0.0.1/other.mp4', positionSec: 5900 });
    await waitForCastEnd(phone);
    expect(await readProgress(phone, fileId)).toEqual({ positionSec: 845, seen: false });
  });

  it('ignores the old position that a TV reports just after a seek', async () => {
    const { phone, tv } = await startCast();
    await phone.casting.seekTo(3000);
    tv.state.positionSec = 0;
    await phone.casting.refreshStatus();
    expect(phone.casting.store.getState().cast.status.positionSec).toBe(3000);
  });

  it('marks the file seen at 90%', async () => {
    const { phone, fileId, playTo } = await startCast();
    await playTo(91 * 60);
    await phone.casting.stopCasting();
    expect((await readProgress(phone, fileId)).seen).toBe(true);
  });

  it('is read when the TV fetches the file, since Android stops timers while locked', async () => {
    const { phone, tv } = await startCast();
    const { setTimeout: setRealTimeout } = globalThis;
    const timerSpy = jest.spyOn(globalThis, 'setTimeout');
    timerSpy.mockImplementation((callback, delayMs) =>
      setRealTimeout(delayMs === 1000 ? () => {} : callback, delayMs),
    );
    addCleanup(() => timerSpy.mockRestore());
    await phone.casting.refreshStatus();
    tv.state.positionSec = 600;
    phone.clock.advance(2000);
    await (await fetch(tv.state.url)).arrayBuffer();
    expect(await waitForState(phone.casting.store, ({ cast }) => cast.status.positionSec)).toBe(600);
  });
});

describe('commands', () => {
  it('takes back a seek that the TV refuses', async () => {
    const { phone, tv, playTo } = await startCast();
    await playTo(100);
    tv.state.refusesSeek = true;
    await expect(phone.casting.seekTo(5900)).rejects.toMatchObject({ code: 'targetRefused' });
    expect(phone.casting.store.getState().cast.status.positionSec).toBe(100);
  });

  it('does not mark the file seen for a seek that the TV refuses', async () => {
    const { phone, tv, fileId, playTo } = await startCast();
    await playTo(100);
    tv.state.refusesSeek = true;
    phone.clock.advance(10_000);
    await phone.casting.seekTo(5900).catch(() => {});
    await phone.casting.stopCasting();
    expect(await readProgress(phone, fileId)).toEqual({ positionSec: 100, seen: false });
  });

  it('sends no command that the target does not support', async () => {
    const { phone } = await startCast();
    await phone.casting.sendCommand({ type: 'setSpeed', speed: 2 });
    expect(phone.casting.store.getState().cast.status.speed).toBe(1);
  });

  it('stops the TV and the server when casting stops', async () => {
    const { phone, tv } = await startCast();
    await phone.casting.stopCasting();
    expect(tv.state.transportState).toBe('STOPPED');
    expect(phone.localServer.store.getState().origin).toBeNull();
  });
});

describe('the end of an episode', () => {
  async function endFirstEpisode({ nextMedia, autoplayNext = true } = {}) {
    const { phone, tv, fileId, playTo, addEpisode, cast } = await startCast({
      path: 'Tin Harbor S01E01.mp4',
    });
    const next = await addEpisode('Tin Harbor S01E02.mp4', nextMedia);
    await phone.settings.update({ autoplayNext });
    await cast();
    await playTo(5999);
    tv.state.transportState = 'STOPPED';
    await pollCastUntil(phone, (current) => current?.media.fileId !== fileId);
    return { phone, fileId, nextFileId: next.fileId };
  }

  it('marks it seen and casts the next one', async () => {
    const { phone, fileId, nextFileId } = await endFirstEpisode();
    expect((await readProgress(phone, fileId)).seen).toBe(true);
    expect((await pollCastUntil(phone, isPlaying)).media.fileId).toBe(nextFileId);
  });

  it('ends the cast when autoplay is off', async () => {
    const { phone } = await endFirstEpisode({ autoplayNext: false });
    expect(phone.casting.store.getState().cast).toBeNull();
  });

  it('reports a next episode that the TV cannot play', async () => {
    const { phone } = await endFirstEpisode({ nextMedia: { container: 'avi' } });
    expect((await waitForState(phone.casting.store, (state) => state.nextFailure)).error.code).toBe(
      'containerUnsupported',
    );
  });
});

describe('a target that disappears', () => {
  async function loseTarget() {
    const context = await startCast();
    await context.playTo(600);
    context.tv.state.isOffline = true;
    await pollCastUntil(context.phone, (cast) => !cast.isConnected);
    await context.phone.casting.refreshStatus();
    return context;
  }

  it('leaves the position saved', async () => {
    const { phone, fileId } = await loseTarget();
    expect(await readProgress(phone, fileId)).toEqual({ positionSec: 600, seen: false });
  });

  it('plays here from that position', async () => {
    const { phone, fileId } = await loseTarget();
    await phone.handOff.playHere();
    expect(phone.playback.store.getState()).toMatchObject({ playable: { fileId }, positionSec: 600 });
  });

  it('is followed again when it returns', async () => {
    const { phone, tv } = await loseTarget();
    Object.assign(tv.state, { isOffline: false, positionSec: 630 });
    expect((await pollCastUntil(phone, (cast) => cast.isConnected)).status.positionSec).toBe(630);
  });
});

describe('hand-off', () => {
  it('plays on here when the target cannot be reached', async () => {
    const { phone, tv } = await startAppWithTv();
    const { fileId } = await addVideo(phone, 'Low Tide (2021).mp4');
    await phone.playback.openFile(fileId, { startSec: 300 });
    tv.state.isOffline = true;
    await expect(phone.handOff.continueOn(tv.id)).rejects.toMatchObject({ code: 'unreachable' });
    expect(phone.playback.store.getState()).toMatchObject({ isPlaying: true, positionSec: 300 });
  });

  it('casts the file that is playing here from its current position, and stops it here', async () => {
    const { phone, tv } = await startAppWithTv();
    const { fileId } = await addVideo(phone, 'Low Tide (2021).mp4');
    await phone.playback.openFile(fileId, { startSec: 300 });
    await phone.handOff.playOn(tv.id, fileId);
    await pollCastUntil(phone, isPlaying);
    expect([tv.state.positionSec, phone.playback.store.getState().status]).toEqual([300, 'idle']);
  });

  it('ends the cast when its file is opened on the phone', async () => {
    const { phone, tv, fileId } = await startCast();
    await phone.playback.openFile(fileId);
    await waitForState(phone.casting.store, ({ cast }) => cast === null);
    expect(tv.state.transportState).toBe('STOPPED');
  });
});
