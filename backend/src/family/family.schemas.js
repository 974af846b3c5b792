import { z } from 'zod';
import { timestampSchema } from '../common/schemas.js';

export const familySchema = z
  .object({
    canInvite: z.boolean(),
    memberLimit: z.int(),
    owner: z
      .object({ email: z.string().nullable() })
      .nullable()
      .describe('Set when this account is a member.'),
    members: z.array(z.object({ id: z.guid(), email: z.string().nullable(), joinedAt: timestampSchema })),
  })
  .meta({ id: 'Family' });

export const inviteSchema = z
  .object({ code: z.string(), expiresAt: timestampSchema })
  .meta({ id: 'FamilyInvite' });

export const joinRequestSchema = z
  .object({ code: z.string().min(1).max(40) })
  .meta({ id: 'FamilyJoinRequest' });

export const memberParametersSchema = z.object({ id: z.guid() });
