import { describeNearbyTransport } from '../../../test/contracts/describeNearbyTransport';
import { addVideo, createVideoBytes } from '../../../test/factories/library';
import { startApp, startAppWithTv, startPairedApps } from '../../../test/nearby/nearbyHarness';
import { openSimulatedBrowser } from '../../../test/nearby/openSimulatedBrowser';

const NETWORKS = {
  async dlna() {
    const { phone, tv } = await startAppWithTv();
    return { phone, dropConnections: () => (tv.state.isOffline = true) };
  },

  async browser() {
    const phone = await startApp('Phone');
    return { phone, dropConnections: (await openSimulatedBrowser(phone)).leave };
  },

  async kinora() {
    const { phone, tablet } = await startPairedApps();
    await addVideo(tablet, 'Low Tide (2021).mp4');
    await addVideo(tablet, 'Salt Road (2011).mp4');
    await tablet.pairedDevices.updatePermissions({ isSharingLibrary: true });
    return { phone, dropConnections: tablet.localServer.stop };
  },
};

function createMedia() {
  const bytes = createVideoBytes();
  const reader = {
    sizeBytes: bytes.length,
    readBytes: async (offset, length) => bytes.slice(offset, offset + length),
  };
  return {
    fileId: '11111111-1111-8111-8111-111111111111',
    name: 'Deep Field',
    caption: '2024',
    container: 'mp4',
    durationSec: 6000,
    sizeBytes: bytes.length,
    subtitles: [],
    preferredSubtitleId: null,
    openReader: async () => reader,
  };
}

describeNearbyTransport('local network', async (protocol) => {
  const { phone, dropConnections } = await NETWORKS[protocol]();
  return {
    transport: phone.lanTransport,
    media: createMedia(),
    denyPermission: () => phone.adapters.localNetworkPermission.setStatus('denied'),
    dropConnections,
  };
});
