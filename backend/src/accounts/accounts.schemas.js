import { z } from 'zod';

export const accountSchema = z
  .object({ uid: z.guid(), email: z.string().nullable(), provider: z.enum(['email', 'apple', 'google']) })
  .meta({ id: 'Account' });
