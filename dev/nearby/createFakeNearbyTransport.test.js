import { describeNearbyTransport } from '../../test/contracts/describeNearbyTransport';
import { createFakeTransport } from '../../test/nearby/createFakeTransport';

describeNearbyTransport('fake', async () => {
  const transport = createFakeTransport();
  return {
    transport,
    media: {
      name: 'Deep Field',
      container: 'mp4',
      durationSec: 6000,
      subtitles: [],
      preferredSubtitleId: null,
    },
    denyPermission: () => transport.setDenied(true),
    dropConnections: () => transport.setDropped(true),
  };
});
