import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';

@Injectable()
@Dependencies(Database)
export class FamilyRepository {
  constructor(database) {
    this.database = database;
  }

  listMembers(executor, ownerId) {
    return executor.query(
      `SELECT id, email, joined_at AS "joinedAt"
       FROM family_members JOIN accounts ON accounts.id = member_id
       WHERE owner_id = $1 ORDER BY joined_at`,
      [ownerId],
    );
  }

  async findOwner(memberId) {
    const [owner = null] = await this.database.query(
      'SELECT email FROM family_members JOIN accounts ON accounts.id = owner_id WHERE member_id = $1',
      [memberId],
    );
    return owner;
  }

  /** Returns the invite's expiry. Also deletes the owner's expired invites. */
  async insertInvite(ownerId, codeHash, lifetimeDays) {
    const [{ expiresAt }] = await this.database.query(
      `WITH expired AS (DELETE FROM family_invites WHERE owner_id = $1 AND expires_at <= now())
       INSERT INTO family_invites (owner_id, code_hash, expires_at) VALUES ($1, $2, now() + make_interval(days => $3))
       RETURNING expires_at AS "expiresAt"`,
      [ownerId, codeHash, lifetimeDays],
    );
    return expiresAt;
  }

  /** Deletes a valid invite and returns its owner's id. */
  async consumeInvite(transaction, codeHash) {
    const [invite] = await transaction.query(
      'DELETE FROM family_invites WHERE code_hash = $1 AND expires_at > now() RETURNING owner_id AS "ownerId"',
      [codeHash],
    );
    return invite?.ownerId;
  }

  /** Returns false if `memberId` is already in a family. */
  async insertMember(transaction, ownerId, memberId) {
    const rows = await transaction.query(
      'INSERT INTO family_members (owner_id, member_id) VALUES ($1, $2) ON CONFLICT DO NOTHING RETURNING member_id',
      [ownerId, memberId],
    );
    return rows.length > 0;
  }

  /** Returns false if `memberId` is not in the family of `ownerId`. */
  async deleteMember(ownerId, memberId) {
    const rows = await this.database.query(
      'DELETE FROM family_members WHERE owner_id = $1 AND member_id = $2 RETURNING member_id',
      [ownerId, memberId],
    );
    return rows.length > 0;
  }

  async deleteMembership(memberId) {
    await this.database.query('DELETE FROM family_members WHERE member_id = $1', [memberId]);
  }
}
