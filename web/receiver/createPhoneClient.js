/** The phone answers a poll within 10 s, so a longer silence is a dead connection. */
const REQUEST_TIMEOUT_MS = 15000;

/** The requests of the receiver page. Each rejects with an error that has the HTTP `status`, if any. */
export function createPhoneClient(token) {
  let receiverPath = null;

  async function sendRequest(path, body, options) {
    const response = await fetch(path, {
      method: body ? 'POST' : 'GET',
      headers: { Authorization: `Bearer ${token}` },
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      ...options,
    });
    if (response.ok) return response.json();
    const { status } = response;
    throw Object.assign(new Error(`Request failed: path=${path} status=${status}`), { status });
  }

  return {
    async register(description) {
      const { receiverId } = await sendRequest('/cast/receivers', description);
      receiverPath = `/cast/receivers/${receiverId}`;
    },
    pollMessages: async (afterSequence) =>
      (await sendRequest(`${receiverPath}/messages?after=${afterSequence}`)).messages,
    fetchCues: async (subtitleId) =>
      (await sendRequest(`${receiverPath}/subtitles/${encodeURIComponent(subtitleId)}`)).cues,
    reportStatus: (appliedSequence, status) =>
      sendRequest(`${receiverPath}/status`, { appliedSequence, status }),
    leave: () => sendRequest(`${receiverPath}/leave`, {}, { keepalive: true }),
  };
}
