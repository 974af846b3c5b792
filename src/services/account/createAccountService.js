import { AppError } from '../../domain/AppError';

/** The signed-in account and its devices. Calls reject as `session.send` does. Changes emit the topic `account`. */
export function createAccountService({ session, sync, settings, changes }) {
  async function sendPendingChanges() {
    if (!settings.store.getState().syncEnabled) return;
    await sync.syncNow();
    const { pendingCount } = sync.store.getState();
    if (pendingCount > 0 && session.store.getState().account)
      throw new AppError('unsentChanges', `Changes are unsent: pendingCount=${pendingCount}`, {
        pendingCount,
      });
  }

  /** Resolves to whether the backend has unlinked this device. */
  async function unlinkThisDevice() {
    try {
      await session.send({ method: 'POST', url: '/auth/sign-out' });
      return true;
    } catch (error) {
      return error.code === 'unauthorized' || error.code === 'signedOut';
    }
  }

  return {
    /**
     * Sends what is pending and signs out, also when the backend is unreachable. Unless `allowUnsent`, it rejects with
     * `unsentChanges` and stays signed in if changes remain. They are kept for this account's next sign-in.
     *
     * @returns {Promise<{ isUnlinked: boolean }>}
     */
    async signOut({ allowUnsent = false } = {}) {
      if (!allowUnsent) await sendPendingChanges();
      const isUnlinked = await unlinkThisDevice();
      await session.endSession();
      return { isUnlinked };
    },

    /** Erases the account on the backend. The library, progress and lists on this device stay. */
    async deleteAccount() {
      const { accountId, send } = await session.bindAccount();
      await send({ method: 'DELETE', url: '/account' });
      await session.endSession({ deletedAccountId: accountId });
    },

    /** @returns {Promise<{ devices: import('../api/createApiClient').Schemas['Device'][], deviceLimit: number }>} */
    listDevices: () => session.send({ method: 'GET', url: '/devices' }),

    /** Signs another device out. One that is already unlinked is no error. */
    async unlinkDevice(deviceId) {
      try {
        await session.send({ method: 'DELETE', url: `/devices/${deviceId}` });
      } catch (error) {
        if (error.code !== 'notFound') throw error;
      }
      changes.emit('account');
      // This device may have been paused in favour of that one.
      sync.requestSync();
    },
  };
}
