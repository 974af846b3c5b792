import { Dependencies, Injectable } from '@nestjs/common';
import { AccountsService } from '../accounts/accounts.service.js';
import { ApiError } from '../common/api-error.js';
import { createToken, hashToken } from '../common/tokens.js';
import { Database } from '../database/database.js';
import { EntitlementsService } from '../entitlements/entitlements.service.js';
import { isDevicePaused, TIER_LIMITS } from '../entitlements/tiers.js';
import { DevicesRepository } from './devices.repository.js';

const UNLINK_TOKEN_LIFETIME_MINUTES = 10;

/** @typedef {{ accountId: string, deviceId: string, tier: string, isPaused: boolean }} Session */

function createDeviceList(rows, { tier, deviceId }) {
  const devices = rows.map((row, recencyIndex) => ({
    ...row,
    isCurrent: row.id === deviceId,
    isPaused: isDevicePaused(tier, recencyIndex),
  }));
  return { devices, deviceLimit: TIER_LIMITS[tier].deviceLimit };
}

/** Throws the 409 only after the commit, so that its unlinkToken is stored. */
function requireSignIn({ signIn, limitDetails }) {
  if (signIn) return signIn;
  const message = `Device limit reached: deviceLimit=${limitDetails.deviceLimit}`;
  throw new ApiError(409, 'deviceLimitReached', message, limitDetails);
}

@Injectable()
@Dependencies(Database, DevicesRepository, AccountsService, EntitlementsService)
export class DevicesService {
  constructor(database, repository, accounts, entitlements) {
    this.database = database;
    this.repository = repository;
    this.accounts = accounts;
    this.entitlements = entitlements;
  }

  /** Returns the {@link Session} of a bearer token, or null, and records the device's use. */
  async authenticateToken(token) {
    const row = await this.repository.findSession(hashToken(token));
    if (!row) return null;
    const { accountId, deviceId, tier, recencyIndex, isLastSeenStale } = row;
    const isPaused = isDevicePaused(tier, recencyIndex);
    // A paused device's requests are not use: they would make it the most recent and pause the other.
    if (!isPaused && (isLastSeenStale || recencyIndex > 0)) {
      await this.repository.updateLastSeen(accountId, deviceId);
    }
    return { accountId, deviceId, tier, isPaused };
  }

  async listDevices(session) {
    return createDeviceList(await this.repository.listDevices(this.database, session.accountId), session);
  }

  async unlinkDevice(accountId, deviceId) {
    const isDeleted = await this.repository.deleteDevice(this.database, accountId, deviceId);
    if (!isDeleted) throw new ApiError(404, 'notFound', `Device not found: id=${deviceId}`);
  }

  /** Links `device` to an authenticated account and returns the sign-in reply, or throws 409. */
  async linkDevice(accountId, device) {
    const outcome = await this.database.runTransaction(async (transaction) => {
      const account = await this.accounts.lockAccount(transaction, accountId);
      return this.attemptLink(transaction, account, device);
    });
    return requireSignIn(outcome);
  }

  /** Unlinks `deviceId` and resumes the sign-in that was given `unlinkToken`. */
  async replaceDevice({ unlinkToken, deviceId }) {
    const outcome = await this.database.runTransaction(async (transaction) => {
      const pendingLink = await this.repository.consumePendingLink(transaction, hashToken(unlinkToken));
      if (!pendingLink)
        throw new ApiError(401, 'invalidUnlinkToken', 'unlinkToken is unknown, used or expired');
      const account = await this.accounts.lockAccount(transaction, pendingLink.accountId);
      await this.repository.deleteDevice(transaction, account.uid, deviceId);
      return this.attemptLink(transaction, account, pendingLink.device);
    });
    return requireSignIn(outcome);
  }

  /** Requires the row lock of `account`. */
  async attemptLink(transaction, account, device) {
    const accountId = account.uid;
    const entitlement = await this.entitlements.getEntitlement(accountId, transaction);
    const rows = await this.repository.listDevices(transaction, accountId);
    const { devices, deviceLimit } = createDeviceList(rows, { tier: entitlement.tier, deviceId: device.id });
    const token = createToken();
    const link = { accountId, device, tokenHash: hashToken(token) };

    if (devices.length >= deviceLimit && !devices.some(({ isCurrent }) => isCurrent)) {
      await this.repository.insertPendingLink(transaction, link, UNLINK_TOKEN_LIFETIME_MINUTES);
      return { limitDetails: { devices, deviceLimit, unlinkToken: token } };
    }
    await this.repository.upsertDevice(transaction, link);
    return { signIn: { token, account, entitlement, serverTime: new Date() } };
  }
}
