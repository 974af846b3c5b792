import { z } from 'zod';
import { accountSchema } from '../accounts/accounts.schemas.js';
import { emailSchema, timestampSchema } from '../common/schemas.js';
import { deviceIdSchema, newDeviceSchema } from '../devices/devices.schemas.js';
import { entitlementSchema } from '../entitlements/entitlements.schemas.js';

export const providersSchema = z
  .object({ apple: z.boolean(), google: z.boolean() })
  .meta({ id: 'Providers' });

export const codeRequestSchema = z.object({ email: emailSchema }).meta({ id: 'CodeRequest' });

export const codeSignInSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .trim()
      .regex(/^\d{6}$/),
    device: newDeviceSchema,
  })
  .meta({ id: 'CodeSignIn' });

export const idTokenSignInSchema = z
  .object({
    idToken: z.string().min(1).max(8192),
    nonce: z
      .string()
      .min(16)
      .max(200)
      .describe("The token's nonce claim is the SHA-256 of this, in lower-case hex."),
    device: newDeviceSchema,
  })
  .meta({ id: 'IdTokenSignIn' });

export const unlinkRequestSchema = z
  .object({ unlinkToken: z.string().min(1).max(200), deviceId: deviceIdSchema })
  .meta({ id: 'UnlinkRequest' });

export const sessionSchema = z
  .object({
    token: z.string(),
    account: accountSchema,
    entitlement: entitlementSchema,
    serverTime: timestampSchema,
  })
  .meta({ id: 'Session' });
