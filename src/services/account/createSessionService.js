import { createStore } from 'zustand/vanilla';
import { AppError } from '../../domain/AppError';
import { loadSyncSession, updateSyncSession } from '../database/repositories/syncSessionRepository';

const TOKEN_KEY = 'sessionToken';
const DEVICE_ID_KEY = 'deviceId';

const SIGNED_OUT = {
  accountId: '',
  account: null,
  entitlement: null,
  cursor: 0,
  scope: null,
  lastSyncAt: null,
  wasRevoked: false,
};

/**
 * @typedef {object} SessionState
 * @property {import('../api/createApiClient').Schemas['Account'] | null} account
 * @property {boolean} wasRevoked True after the server ended the session, until the next sign-in, across launches.
 */

/** Who is signed in, and requests in their name. `store` holds the `SessionState`. */
export function createSessionService({ database, secureStore, crypto, api, replica, changes }) {
  const store = createStore(() => ({ account: null, wasRevoked: false }));
  let token = null;
  let deviceIdPromise = null;

  async function loadDeviceId() {
    const storedId = await secureStore.getItem(DEVICE_ID_KEY);
    if (storedId) return storedId;
    const deviceId = crypto.createUuid();
    await secureStore.setItem(DEVICE_ID_KEY, deviceId, { isDeviceOnly: true });
    return deviceId;
  }

  const getDeviceId = () => (deviceIdPromise ??= loadDeviceId());

  /** Signs out on this device only. The library, what the viewer sees and the account's unsent changes stay. */
  async function endSession({ wasRevoked = false, deletedAccountId = null } = {}) {
    // Cleared first, so that the 401 of a request in flight does not count as a revocation.
    token = null;
    await database.transaction(async (transaction) => {
      if (deletedAccountId) await replica.releaseState(transaction, deletedAccountId);
      await updateSyncSession(transaction, { ...SIGNED_OUT, wasRevoked });
    });
    store.setState({ account: null, wasRevoked });
    await secureStore.removeItem(TOKEN_KEY);
  }

  /** Makes no request once the session of `requestToken` has ended. */
  async function sendWithToken(requestToken, request) {
    if (!requestToken || requestToken !== token)
      throw new AppError('signedOut', `Not signed in: url=${request.url}`);
    try {
      return await api.send({ ...request, token: requestToken });
    } catch (error) {
      if (error.code === 'unauthorized' && requestToken === token) await endSession({ wasRevoked: true });
      throw error;
    }
  }

  return {
    store,
    getDeviceId,
    endSession,

    async load() {
      const { account, wasRevoked } = await loadSyncSession(database);
      token = account && (await secureStore.getItem(TOKEN_KEY));
      // The token is not restored onto another phone, although the database is.
      if (account && !token) await endSession({ wasRevoked: true });
      else store.setState({ account, wasRevoked });
    },

    /** @param {import('../api/createApiClient').Schemas['Session']} reply Of any sign-in call. */
    async beginSession({ token: newToken, account, entitlement }) {
      if (token) await endSession();
      await secureStore.setItem(TOKEN_KEY, newToken, { isDeviceOnly: true });
      await database.transaction(async (transaction) => {
        await updateSyncSession(transaction, { ...SIGNED_OUT, accountId: account.uid, account, entitlement });
        await replica.adoptState(transaction, account.uid);
      });
      token = newToken;
      store.setState({ account, wasRevoked: false });
      changes.emit('library');
    },

    /** Like `api.send`, as the signed-in account. A revoked session signs out. Rejects with `signedOut`. */
    send: (request) => sendWithToken(token, request),

    /** Resolves to `{ accountId, deviceId, send }`, whose `send` never speaks for an account that signs in later. */
    async bindAccount() {
      const boundToken = token;
      const { account } = store.getState();
      if (!account) throw new AppError('signedOut', 'Not signed in: account=null');
      return {
        accountId: account.uid,
        deviceId: await getDeviceId(),
        send: (request) => sendWithToken(boundToken, request),
      };
    },
  };
}
