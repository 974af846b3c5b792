import { createCastStatus, predictCastStatus } from '../../src/domain/nearby/castMessages';

function applyMessage(status, message) {
  if (message.type !== 'load') return predictCastStatus(status, message);
  return createCastStatus({ state: 'playing', positionSec: message.startSec, durationSec: 6000, volume: 1 });
}

/** Speaks the receiver page's protocol to `services`, without a video. Playwright tests the page itself. */
export async function openSimulatedBrowser({ browserReceivers, localServer }) {
  await browserReceivers.enable();
  const { origin } = localServer.store.getState();
  const headers = {};

  async function sendRequest(path, body) {
    const response = await fetch(`${origin}/cast${path}`, {
      method: body ? 'POST' : 'GET',
      headers,
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`Request failed: path=${path} status=${response.status}`);
    return response.json();
  }

  const { token } = await sendRequest('/session', { code: browserReceivers.codeStore.getState().code });
  headers.Authorization = `Bearer ${token}`;
  const { receiverId } = await sendRequest('/receivers', {
    name: 'Chrome on Mac',
    mimeTypes: ['video/mp4'],
    canSetVolume: true,
  });

  async function receiveMessages() {
    let status = createCastStatus({ state: 'stopped' });
    for (let appliedSequence = 0; ;) {
      const { messages } = await sendRequest(`/receivers/${receiverId}/messages?after=${appliedSequence}`);
      status = messages.reduce(applyMessage, status);
      appliedSequence = messages.at(-1)?.sequence ?? appliedSequence;
      await sendRequest(`/receivers/${receiverId}/status`, { appliedSequence, status });
    }
  }
  // The loop ends with the first request after the page has left or the server has stopped.
  receiveMessages().catch(() => {});

  return { id: receiverId, leave: () => sendRequest(`/receivers/${receiverId}/leave`, {}) };
}
