import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { createStore } from 'zustand/vanilla';

import { AppError } from '../../../domain/AppError';
import { formatPairingLink } from '../../../domain/nearby/pairingLink';
import { peerIdentitySchema } from '../../../domain/nearby/peerMessages';
import { HttpError } from '../../localServer/HttpError';
import { assertLocalNetworkAccess } from '../assertLocalNetworkAccess';
import { KEY_BYTES } from './createHandshake';
import { postPeerMessage, throwUnauthenticatedReply } from './postPeerMessage';
import { BINARY_HEADERS, PAIR_PATH } from './wireFormat';

const INVITATION_TTL_MS = 5 * 60 * 1000;
const MAX_FAILED_ATTEMPT_COUNT = 5;
const MAX_OFFER_BYTES = 4096;
const PURPOSE = 'pair';

const CLOSED_STATE = { status: 'closed', link: null, pairedDevice: null };

/** Pairs two devices: one shows an invitation as a QR code, and the other accepts it. */
export function createPairingService(dependencies) {
  const { clock, crypto, lanFetch, localServer, handshake, pairedDevices, peerHost, peerClient } =
    dependencies;
  /** `status` is `closed`, `open`, `expired` or `paired`. */
  const store = createStore(() => CLOSED_STATE);
  let invitation = null;
  let leasePromise = null;

  function endInvitation(state) {
    clearTimeout(invitation?.timer);
    invitation = null;
    store.setState({ ...CLOSED_STATE, ...state });
  }

  function refuseOffer() {
    throw new HttpError(401, 'unauthorized', 'No open invitation matches the offer');
  }

  async function answerOffer(request) {
    const current = invitation;
    // Timers do not run while the app is suspended, so the clock decides.
    if (!current || clock.now() > current.expiresAt) refuseOffer();
    const offer = await request.readBytes(MAX_OFFER_BYTES);
    const answer = await handshake
      .answerOffer(current.secret, PURPOSE, offer, pairedDevices.getOwnIdentity())
      .catch(() => null);
    const identity = peerIdentitySchema.safeParse(answer?.payload).data;

    if (invitation !== current) refuseOffer();
    if (!identity || identity.id === pairedDevices.getOwnIdentity().id) {
      current.failedAttemptCount += 1;
      if (current.failedAttemptCount === MAX_FAILED_ATTEMPT_COUNT) endInvitation({ status: 'expired' });
      refuseOffer();
    }
    // Spent before anything is awaited, so that two offers cannot both succeed.
    endInvitation({ status: 'closed' });
    await pairedDevices.addDevice(identity, answer.key);
    store.setState({ status: 'paired', pairedDevice: identity });
    return { headers: BINARY_HEADERS, body: answer.message };
  }

  return {
    store,
    route: { method: 'POST', path: PAIR_PATH, handle: answerOffer },

    /** Replaces any invitation with one that a single device can accept within five minutes. */
    async openInvitation() {
      const previousLeasePromise = leasePromise;
      const ownLeasePromise = assertLocalNetworkAccess(dependencies).then(peerHost.acquireLease);
      leasePromise = ownLeasePromise;
      await ownLeasePromise.finally(() => releaseLease(previousLeasePromise));
      if (leasePromise !== ownLeasePromise) return;

      const { host, port } = localServer.store.getState();
      if (host === null) throw new AppError('wifiOff', 'The device has no Wi-Fi address');
      const secret = Uint8Array.from(crypto.getRandomBytes(KEY_BYTES));
      const { name } = pairedDevices.getOwnIdentity();
      endInvitation({
        status: 'open',
        link: formatPairingLink({ host, port, name, secret: bytesToHex(secret) }),
      });
      invitation = {
        secret,
        expiresAt: clock.now() + INVITATION_TTL_MS,
        failedAttemptCount: 0,
        timer: setTimeout(() => endInvitation({ status: 'expired' }), INVITATION_TTL_MS),
      };
    },

    async closeInvitation() {
      const previousLeasePromise = leasePromise;
      leasePromise = null;
      endInvitation();
      await releaseLease(previousLeasePromise);
    },

    /**
     * Pairs with the device that shows `pairingInvitation`, and resolves to its identity.
     *
     * @param {import('../../../domain/nearby/pairingLink').PairingInvitation} pairingInvitation
     * @throws {AppError} `notPaired` for a spent or expired invitation, `unreachable`, `localNetworkDenied`
     */
    async acceptInvitation({ host, port, secret }) {
      await assertLocalNetworkAccess(dependencies);
      const offer = await handshake.createOffer(hexToBytes(secret), PURPOSE, pairedDevices.getOwnIdentity());
      const answer = await postPeerMessage(lanFetch, { host, port }, PAIR_PATH, { body: offer.message });
      const { key, payload } = await offer.readAnswer(answer).catch(throwUnauthenticatedReply);
      const identity = peerIdentitySchema.parse(payload);
      peerClient.setAddress(identity.id, { host, port });
      await pairedDevices.addDevice(identity, key);
      return identity;
    },
  };
}

/** Releases a lease once it is granted. One that was refused needs no release. */
async function releaseLease(leasePromise) {
  const lease = await leasePromise?.catch(() => null);
  await lease?.release();
}
