import { AppError } from '../../../domain/AppError';
import { PROTOCOL_CAPABILITIES } from '../../../domain/nearby/castCapabilities';
import { createCastStatus } from '../../../domain/nearby/castMessages';
import { describeSharedFile } from './describeSharedFile';

/**
 * Connects to a paired device that runs Kinora.
 *
 * @returns {Promise<import('../NearbyTransport').CastTarget>}
 */
export async function connectPeerTarget({ deviceId, localServer, peerClient, peerHost, fileAccess }) {
  const callMethod = (method, parameters) => peerClient.callMethod(deviceId, method, parameters);
  const { acceptsCasts } = await callMethod('getInfo');
  if (!acceptsCasts) throw new AppError('targetRefused', `Device accepts no casts: deviceId=${deviceId}`);

  let grant = null;

  async function release() {
    const previousGrant = grant;
    grant = null;
    previousGrant?.revoke();
    await previousGrant?.lease.release();
  }

  async function load(media, { startSec, speed }) {
    const lease = await peerHost.acquireLease();
    await release();
    grant = { lease, revoke: fileAccess.grantFile(deviceId, media) };

    const { port } = localServer.store.getState();
    const { hasOwnCopy } = await callMethod('loadCast', {
      file: describeSharedFile(media),
      startSec,
      speed,
      port,
    });
    if (hasOwnCopy) await release();
    return { isStreamedFromPhone: !hasOwnCopy };
  }

  return {
    capabilities: PROTOCOL_CAPABILITIES.kinora,
    load,
    release,
    getStatus: async () => createCastStatus(await callMethod('getCastStatus')),
    async sendCommand(command) {
      await callMethod('sendCastCommand', { command });
    },
  };
}
