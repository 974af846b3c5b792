import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { AppError } from '../../../domain/AppError';
import { canPlayContainer, canSendCommand } from '../../../domain/nearby/castCapabilities';
import { clampPosition, isEndOfMedia } from '../../../domain/playback/timeline';
import { createProgressRecorder } from '../../playback/createProgressRecorder';
import { createCastSession } from './createCastSession';
import { assertReadable, observeReads } from './mediaReads';

/**
 * @typedef {object} Cast
 * @property {import('../NearbyTransport').NearbyDevice} device
 * @property {import('../createCastMediaLoader').LibraryMedia} media
 * @property {import('../../../domain/nearby/castCapabilities').CastCapabilities} capabilities
 * @property {import('../../../domain/nearby/castMessages').CastStatus} status
 * @property {boolean} isConnected
 * @property {boolean} isStreamedFromPhone
 * @property {boolean} hasSaveFailed
 */

/**
 * The one file that this device plays on another. `store.cast` is a `Cast` or null, and
 * `store.nextFailure` is why the next episode did not start by itself.
 */
export function createCastingService({ discovery, loadCastMedia, viewing, sync, clock, settings }) {
  const store = createStore(() => ({ cast: null, nextFailure: null }));
  /** Starting, moving and ending a cast never overlap. */
  const enqueue = pLimit(1);
  /** @type {{ target: import('../NearbyTransport').CastTarget, session: object } | null} */
  let current = null;

  const getCast = () => store.getState().cast;
  const updateCast = (change) => store.setState(({ cast }) => ({ cast: cast && { ...cast, ...change } }));

  /** Saves the progress and frees the target. `store.cast` stays, for the caller to replace. */
  async function releaseCurrent({ shouldStopTarget = false, isComplete = false } = {}) {
    if (!current) return;
    const { target, session } = current;
    current = null;
    await session.close({ isComplete });
    // A target that misses the command stops when its file is revoked.
    if (shouldStopTarget && getCast().isConnected) await target.sendCommand({ type: 'stop' }).catch(() => {});
    await target.release();
  }

  async function endCast(options) {
    await releaseCurrent(options);
    store.setState({ cast: null });
  }

  async function handleFinish(session, state) {
    if (current?.session !== session) return;
    // The cast stays on screen with its error, and offers to play here.
    if (state === 'failed') return releaseCurrent({ shouldStopTarget: true });

    const { device, media, status } = getCast();
    await session.close({ isComplete: state === 'ended' });
    const continuesWithNext =
      media.next?.isContinuation || (media.next && settings.store.getState().autoplayNext);
    if (state !== 'ended' || !continuesWithNext) return endCast();
    try {
      await startCast(device.id, media.next.fileId, { speed: status.speed });
    } catch (error) {
      await endCast();
      store.setState({ nextFailure: { error, deviceName: device.name } });
    }
  }

  function openSession(target, media, start) {
    const onSaveResult = ({ isSaved }) => updateCast({ hasSaveFailed: !isSaved });
    const session = createCastSession({
      target,
      clock,
      start,
      recorder: createProgressRecorder({
        fileId: media.fileId,
        startSec: start.positionSec,
        viewing,
        sync,
        clock,
        onSaveResult,
      }),
      onChange: updateCast,
      onFinish: (state) => enqueue(() => handleFinish(session, state)),
    });
    return session;
  }

  async function startCast(deviceId, fileId, { startSec, speed, isPreviousComplete } = {}) {
    const device = discovery.getDevice(deviceId);
    if (startSec === undefined) await sync.pullBeforePlayback();
    const [media, target] = await Promise.all([loadCastMedia(fileId), discovery.connectTarget(deviceId)]);
    const { capabilities } = target;
    const { container, durationSec } = media;
    if (!canPlayContainer(capabilities, container)) {
      const message = `Target cannot open the container: container=${container} device=${device.name}`;
      throw new AppError('containerUnsupported', message, { container });
    }
    await assertReadable(media);
    const start = {
      positionSec: startSec ?? media.startSec,
      durationSec,
      speed: capabilities.canSetSpeed ? (speed ?? settings.store.getState().defaultSpeed) : 1,
    };

    await releaseCurrent({
      shouldStopTarget: getCast()?.device.id !== deviceId,
      isComplete: isPreviousComplete,
    });
    try {
      const onActivity = () => current?.session.refreshStatusIfDue();
      const { isStreamedFromPhone } = await target.load(observeReads(media, onActivity), {
        startSec: start.positionSec,
        speed: start.speed,
        onActivity,
      });
      const session = openSession(target, media, start);
      current = { target, session };
      const status = session.getStatus();
      store.setState({
        cast: {
          device,
          media,
          capabilities,
          status,
          isStreamedFromPhone,
          isConnected: true,
          hasSaveFailed: false,
        },
      });
      session.refreshStatus();
    } catch (error) {
      await target.release();
      store.setState({ cast: null });
      throw error;
    }
  }

  /** Reads the target's latest position if it can be reached, and returns where playback is. */
  async function readResumePoint() {
    if (getCast().isConnected) await current?.session.refreshStatus();
    const { media, status } = getCast();
    return { fileId: media.fileId, startSec: status.positionSec, speed: status.speed };
  }

  async function sendCommand(command) {
    if (!current || !canSendCommand(getCast().capabilities, command.type)) return;
    await current.session.sendCommand(command);
  }

  async function seekTo(positionSec) {
    await sendCommand({
      type: 'seek',
      positionSec: clampPosition(positionSec, getCast()?.status.durationSec ?? 0),
    });
  }

  return {
    store,
    sendCommand,
    seekTo,
    seekBy: (offsetSec) => seekTo((getCast()?.status.positionSec ?? 0) + offsetSec),
    refreshStatus: async () => current?.session.refreshStatus(),
    saveProgress: async () => current?.session.saveProgress(),

    /**
     * Plays a library file on a device, from `startSec` or from where the viewer left off.
     *
     * @param {{ startSec?: number, speed?: number }} [options]
     * @throws {AppError} `containerUnsupported`, `sourceUnavailable`, or a code of `NearbyTransport`
     */
    castFile: (deviceId, fileId, options) => enqueue(() => startCast(deviceId, fileId, options)),

    /** Continues the cast on another device, or starts it again on the same one. */
    moveCast: (deviceId) =>
      enqueue(async () => {
        if (!getCast()) return;
        const { fileId, ...options } = await readResumePoint();
        await startCast(deviceId, fileId, options);
      }),

    playNext: () =>
      enqueue(async () => {
        if (!getCast()?.media.next) return;
        const { device, media, status } = getCast();
        const isPreviousComplete = status.durationSec > 0 && isEndOfMedia(status);
        await startCast(device.id, media.next.fileId, { speed: status.speed, isPreviousComplete });
      }),

    /** Ends the cast. Resolves to `{ fileId, startSec, speed }` for playing on, or null without a cast. */
    stopCasting: () =>
      enqueue(async () => {
        if (!getCast()) return null;
        const resumePoint = await readResumePoint();
        await endCast({ shouldStopTarget: true });
        return resumePoint;
      }),

    /** Saves the progress and lets go of the target without sending it anything. */
    stop: () => enqueue(endCast),
  };
}
