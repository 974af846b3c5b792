import { Dependencies, Injectable } from '@nestjs/common';
import { AccountsService } from '../accounts/accounts.service.js';
import { ApiError } from '../common/api-error.js';
import { Database } from '../database/database.js';
import { EntitlementsService } from '../entitlements/entitlements.service.js';
import { FamilyRepository } from './family.repository.js';
import { createInviteCode, hashInviteCode } from './invite-codes.js';

const MEMBER_LIMIT = 5;
const INVITE_LIFETIME_DAYS = 7;

const isSubscriber = ({ tier, familyShared }) => tier === 'pro' && !familyShared;

const createInvalidInviteError = () => new ApiError(404, 'invalidInvite', 'code is unknown, used or expired');

@Injectable()
@Dependencies(Database, FamilyRepository, AccountsService, EntitlementsService)
export class FamilyService {
  constructor(database, repository, accounts, entitlements) {
    this.database = database;
    this.repository = repository;
    this.accounts = accounts;
    this.entitlements = entitlements;
  }

  async getFamily(accountId) {
    const entitlement = await this.entitlements.getEntitlement(accountId);
    const members = await this.repository.listMembers(this.database, accountId);
    return {
      canInvite: isSubscriber(entitlement) && members.length < MEMBER_LIMIT,
      memberLimit: MEMBER_LIMIT,
      owner: await this.repository.findOwner(accountId),
      members,
    };
  }

  async createInvite(ownerId) {
    if (!isSubscriber(await this.entitlements.getEntitlement(ownerId))) {
      throw new ApiError(403, 'subscriptionRequired', "Inviting requires the account's own pro tier");
    }
    await this.requireCapacity(this.database, ownerId);
    const code = createInviteCode();
    const expiresAt = await this.repository.insertInvite(ownerId, hashInviteCode(code), INVITE_LIFETIME_DAYS);
    return { code, expiresAt };
  }

  /** Returns the member's new entitlement. A refusal rolls back, so the invite stays valid. */
  joinFamily(memberId, code) {
    return this.database.runTransaction(async (transaction) => {
      const ownerId = await this.repository.consumeInvite(transaction, hashInviteCode(code));
      if (!ownerId) throw createInvalidInviteError();
      if (ownerId === memberId) throw new ApiError(409, 'ownInvite', 'code was created by this account');

      await this.accounts.lockAccount(transaction, ownerId);
      const ownerEntitlement = await this.entitlements.getEntitlement(ownerId, transaction);
      if (!isSubscriber(ownerEntitlement)) throw createInvalidInviteError();
      await this.requireCapacity(transaction, ownerId);

      const isInserted = await this.repository.insertMember(transaction, ownerId, memberId);
      if (!isInserted)
        throw new ApiError(409, 'alreadyInFamily', 'The account is already a member of a family');
      return this.entitlements.getEntitlement(memberId, transaction);
    });
  }

  async removeMember(ownerId, memberId) {
    const isDeleted = await this.repository.deleteMember(ownerId, memberId);
    if (!isDeleted) throw new ApiError(404, 'notFound', `Family member not found: id=${memberId}`);
  }

  leaveFamily(memberId) {
    return this.repository.deleteMembership(memberId);
  }

  async requireCapacity(executor, ownerId) {
    const members = await this.repository.listMembers(executor, ownerId);
    if (members.length >= MEMBER_LIMIT) {
      throw new ApiError(409, 'familyFull', `Member limit reached: memberLimit=${MEMBER_LIMIT}`);
    }
  }
}
