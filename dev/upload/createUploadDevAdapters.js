import { loadSampleClip } from '../sample/loadSampleClip';
import { createBrowserSockets } from './createBrowserSockets';

const CHUNK_COUNT = 20;
const CHUNK_INTERVAL_MS = 400;

/** Plays a computer that sends a sample clip, slowly enough to watch. */
async function sendSampleClip({ wifiUpload }, sockets, { slug, path, chunkCount = CHUNK_COUNT }) {
  await wifiUpload.turnOn();
  const { code } = wifiUpload.codeStore.getState();
  const { token } = (await sockets.sendRequest('POST /upload/session', { body: { code } })) ?? {};
  const bytes = await loadSampleClip(slug, path);
  const offer = { path, sizeBytes: bytes.length, modifiedAt: 0 };
  let reply = await sockets.sendRequest('POST /upload/files', { token, body: offer });

  while (reply?.upload?.status === 'receiving') {
    await new Promise((resolve) => setTimeout(resolve, CHUNK_INTERVAL_MS));
    const { id, receivedBytes } = reply.upload;
    const body = bytes.subarray(receivedBytes, receivedBytes + Math.ceil(bytes.length / chunkCount));
    reply = await sockets.sendRequest(`PATCH /upload/files/${id}?offset=${receivedBytes}`, { token, body });
  }
}

/** Adds the local network permission's switch and, in a browser, the stand-in for sockets. */
export function createUploadDevAdapters({ adapters, controls, isBrowser }) {
  controls.addSwitch({ id: 'localNetworkDenied', label: 'Local network denied' });
  const localNetworkPermission = {
    async check() {
      if (controls.isOn('localNetworkDenied')) return 'denied';
      return isBrowser ? 'granted' : adapters.localNetworkPermission.check();
    },
  };
  if (!isBrowser) return { localNetworkPermission };

  const sockets = createBrowserSockets();
  controls.expose('sendSampleClip', (services, clip) => sendSampleClip(services, sockets, clip));
  controls.addAction({
    id: 'uploadSampleClip',
    label: 'Upload a video over Wi-Fi',
    run: (services) => sendSampleClip(services, sockets, { slug: 'deep-field', path: 'Deep Field.mp4' }),
  });
  return { localNetworkPermission, sockets };
}
