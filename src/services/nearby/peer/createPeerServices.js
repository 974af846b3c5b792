import { createCastReceiver } from './createCastReceiver';
import { createHandshake } from './createHandshake';
import { createLibraryHandlers } from './createLibraryHandlers';
import { createPairedDevices } from './createPairedDevices';
import { createPairingService } from './createPairingService';
import { createPeerClient } from './createPeerClient';
import { createPeerFileAccess } from './createPeerFileAccess';
import { createPeerHost } from './createPeerHost';
import { createPeerRoutes } from './createPeerRoutes';
import { createStreamingWakeLock } from './createStreamingWakeLock';

/** Wires both ends of the protocol between two devices that run Kinora. See docs/nearby-protocol.md. */
export function createPeerServices(context) {
  const pairedDevices = createPairedDevices(context);
  const base = { ...context, pairedDevices, handshake: createHandshake(context) };
  const peerClient = createPeerClient(base);
  const streamingWakeLock = createStreamingWakeLock(context);
  const fileAccess = createPeerFileAccess({ ...base, streamingWakeLock });
  const castReceiver = createCastReceiver({ ...base, peerClient });
  const handlers = { ...createLibraryHandlers(base), ...fileAccess.handlers, ...castReceiver.handlers };

  const getRoutes = () => [pairing.route, ...createPeerRoutes({ ...base, handlers })];
  const peerHost = createPeerHost({ ...base, getRoutes });
  const pairing = createPairingService({ ...base, peerHost, peerClient });

  return { pairedDevices, pairing, castReceiver, peerClient, peerHost, fileAccess, streamingWakeLock };
}
