import { createCastStatus, predictCastStatus } from '../../../domain/nearby/castMessages';

const POLL_DURATION_MS = 10000;
const RECONNECT_TIMEOUT_MS = 5000;

/**
 * The phone's end of one receiver page: a queue of numbered messages that the page long-polls, and
 * the status that it last reported.
 */
export function createReceiverConnection({ onConnectedChange }) {
  let pendingMessages = [];
  let lastSequence = 0;
  let reportedStatus = createCastStatus({ state: 'stopped' });
  let isConnected = false;
  let disconnectTimer = null;
  let finishPoll = null;

  function setConnected(nextIsConnected) {
    clearTimeout(disconnectTimer);
    if (isConnected === nextIsConnected) return;
    isConnected = nextIsConnected;
    onConnectedChange();
  }

  function waitForMessage(signal) {
    return new Promise((resolve) => {
      const timer = setTimeout(resolvePoll, POLL_DURATION_MS);
      function resolvePoll() {
        clearTimeout(timer);
        signal.removeEventListener('abort', resolvePoll);
        resolve();
      }
      signal.addEventListener('abort', resolvePoll);
      finishPoll?.();
      finishPoll = resolvePoll;
    });
  }

  return {
    isConnected: () => isConnected,

    /** Resolves to the messages after `afterSequence`, once there are any or the poll times out. */
    async pollMessages(afterSequence, signal) {
      const listNewMessages = () => pendingMessages.filter(({ sequence }) => sequence > afterSequence);
      setConnected(true);
      if (listNewMessages().length === 0) await waitForMessage(signal);
      clearTimeout(disconnectTimer);
      if (isConnected) disconnectTimer = setTimeout(() => setConnected(false), RECONNECT_TIMEOUT_MS);
      return listNewMessages();
    },

    sendMessage(message) {
      lastSequence += 1;
      pendingMessages.push({ ...message, sequence: lastSequence });
      finishPoll?.();
    },

    /** Stores the page's status, as it was after it had applied `appliedSequence`. */
    reportStatus(appliedSequence, status) {
      pendingMessages = pendingMessages.filter(({ sequence }) => sequence > appliedSequence);
      reportedStatus = status;
    },

    /** Returns the reported status, with the effect of the messages that are still on their way. */
    getStatus: () =>
      pendingMessages.reduce(
        (status, message) =>
          message.type === 'load'
            ? createCastStatus({ state: 'loading' })
            : predictCastStatus(status, message),
        reportedStatus,
      ),

    disconnect() {
      setConnected(false);
      finishPoll?.();
    },
  };
}
