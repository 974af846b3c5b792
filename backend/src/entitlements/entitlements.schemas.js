import { z } from 'zod';
import { timestampSchema } from '../common/schemas.js';
import { TIER_LIMITS } from './tiers.js';

const tierSchema = z.enum(Object.keys(TIER_LIMITS));

export const entitlementSchema = z
  .object({
    tier: tierSchema,
    expiresAt: timestampSchema.nullable(),
    familyShared: z.boolean().describe("The tier comes from another account's subscription."),
    trialUsed: z.boolean(),
  })
  .meta({ id: 'Entitlement' });

export const entitlementReportSchema = z
  .object({ tier: tierSchema, receipt: z.string().max(65_536).nullish() })
  .meta({ id: 'EntitlementReport' });
