import { createCastStatus, predictCastStatus } from '../../../domain/nearby/castMessages';

const POLL_INTERVAL_MS = 1000;
const MAX_FAILED_POLL_COUNT = 3;
const START_TIMEOUT_MS = 60_000;
/** After a seek, TVs report the old position or 0 for a few seconds. */
const SEEK_SETTLING_MS = 5000;
const SEEK_TOLERANCE_SEC = 15;

const ACTIVE_STATES = ['playing', 'paused'];
const FINAL_STATES = ['ended', 'stopped', 'failed'];

/**
 * Follows one file on one target: polls its status, sends its commands and records its progress.
 * Polling goes on while the target is unreachable, so that the session recovers when it returns.
 *
 * @param {object} options
 * @param {import('../NearbyTransport').CastTarget} options.target Has already loaded the file.
 * @param {import('../../playback/createProgressRecorder').ProgressRecorder} options.recorder
 * @param {{ positionSec: number, durationSec: number | null, speed: number }} options.start
 * @param {(change: { status?: object, isConnected?: boolean }) => void} options.onChange
 * @param {(state: 'ended' | 'stopped' | 'failed') => void} options.onFinish Called at most once.
 */
export function createCastSession({ target, recorder, clock, start, onChange, onFinish }) {
  let status = createCastStatus({ ...start, state: 'loading' });
  let hasStarted = false;
  const startDeadlineMs = clock.now() + START_TIMEOUT_MS;
  let failedPollCount = 0;
  let settlingDeadlineMs = 0;
  /** Changes at the start and end of each command. A poll that spans a change is out of date. */
  let revision = 0;
  let pendingCommandCount = 0;
  let pendingPoll = null;
  let lastPollTimeMs = clock.now();
  let timer = null;
  let isClosed = false;

  function setStatus(nextStatus) {
    status = nextStatus;
    onChange({ status });
  }

  /** Only for a status that the target has reported or accepted. */
  function recordProgress(previousState) {
    if (!hasStarted) return;
    recorder.recordPosition(status);
    if (status.state === 'paused' && previousState !== 'paused') recorder.flush();
  }

  function selectPosition(reported) {
    if (reported.positionSec === null || reported.state === 'loading') return status.positionSec;
    const isFar = Math.abs(reported.positionSec - status.positionSec) > SEEK_TOLERANCE_SEC;
    return isFar && clock.now() < settlingDeadlineMs ? status.positionSec : reported.positionSec;
  }

  function handleStatus(reported) {
    const previousState = status.state;
    hasStarted ||= ACTIVE_STATES.includes(reported.state);
    const hasTimedOut = !hasStarted && reported.state === 'loading' && clock.now() > startDeadlineMs;
    const state = hasTimedOut ? 'failed' : reported.state;
    const progress = {
      positionSec: selectPosition(reported),
      durationSec: reported.durationSec || status.durationSec,
    };
    // A target that is buffering may report nothing else.
    setStatus({ ...(state === 'loading' ? status : reported), ...progress, state });
    recordProgress(previousState);
    if (!FINAL_STATES.includes(state)) return;
    stopPolling();
    onFinish(state);
  }

  function handlePollFailure() {
    failedPollCount += 1;
    if (failedPollCount !== MAX_FAILED_POLL_COUNT) return;
    recorder.flush();
    onChange({ isConnected: false });
  }

  async function pollStatus() {
    const startRevision = revision;
    const reported = await target.getStatus().catch(() => null);
    lastPollTimeMs = clock.now();
    if (isClosed) return;
    if (!reported) return handlePollFailure();

    if (failedPollCount >= MAX_FAILED_POLL_COUNT) onChange({ isConnected: true });
    failedPollCount = 0;
    if (revision === startRevision && pendingCommandCount === 0) handleStatus(reported);
  }

  /** Reads the target's status now, or joins the read in progress. Never rejects. */
  async function refreshStatus() {
    if (isClosed) return;
    clearTimeout(timer);
    pendingPoll ??= pollStatus().finally(() => {
      pendingPoll = null;
      if (!isClosed) timer = setTimeout(refreshStatus, POLL_INTERVAL_MS);
    });
    await pendingPoll;
  }

  function stopPolling() {
    isClosed = true;
    clearTimeout(timer);
  }

  /** Shows the command's effect at once, and takes it back if the target refuses. */
  async function sendCommand(command) {
    if (isClosed) return;
    const previousStatus = status;
    revision += 1;
    pendingCommandCount += 1;
    setStatus(predictCastStatus(status, command));
    try {
      await target.sendCommand(command);
      if (command.type === 'seek') {
        if (hasStarted) recorder.recordSeek(status);
        settlingDeadlineMs = clock.now() + SEEK_SETTLING_MS;
      }
      recordProgress(previousStatus.state);
    } catch (error) {
      if (!isClosed) setStatus(previousStatus);
      throw error;
    } finally {
      revision += 1;
      pendingCommandCount -= 1;
    }
  }

  return {
    getStatus: () => status,
    sendCommand,
    saveProgress: recorder.flush,

    /** Reads a status that is newer than every command sent so far. */
    async refreshStatus() {
      await pendingPoll;
      await refreshStatus();
    },

    /** Stands in for the timer, which Android stops while the phone is locked. */
    refreshStatusIfDue() {
      if (clock.now() - lastPollTimeMs >= 2 * POLL_INTERVAL_MS) refreshStatus();
    },

    /** Stops following the target, and resolves once the progress is saved. */
    async close({ isComplete = false } = {}) {
      stopPolling();
      await (isComplete ? recorder.complete() : recorder.close());
    },
  };
}
