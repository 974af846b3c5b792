import { z } from 'zod';

export const timestampSchema = z.iso.datetime();

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

/** Returns a schema for one trimmed line of text. PostgreSQL rejects NUL and unpaired surrogates. */
export function createTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .refine((text) => !/[\p{Cc}\p{Cs}]/u.test(text), 'Contains a control character or an unpaired surrogate');
}
