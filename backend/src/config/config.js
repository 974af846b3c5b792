import { z } from 'zod';

const listSchema = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));

const databaseSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
});

const serverSchema = databaseSchema.extend({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default('0.0.0.0'),
  APPLE_CLIENT_IDS: listSchema,
  GOOGLE_CLIENT_IDS: listSchema,
  TRUSTED_PROXIES: listSchema,
  AUTH_REQUESTS_PER_MINUTE: z.coerce.number().int().min(0).default(30),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

const productionSchema = serverSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@'),
});

/** @typedef {z.output<typeof serverSchema>} Config */

function parseEnvironment(schema, environment) {
  // An empty variable counts as unset; coercion would otherwise read it as 0.
  const entries = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = schema.safeParse(Object.fromEntries(entries));
  if (error) {
    const reasons = error.issues.map((issue) => `${issue.path[0]}: ${issue.message}`);
    throw new Error(`Invalid configuration: ${reasons.join('; ')}`);
  }
  return data;
}

/** Validates the variables that the operator commands need. */
export const parseDatabaseConfig = (environment) => parseEnvironment(databaseSchema, environment);

/** Validates the variables that `createApp` needs. */
export const parseServerConfig = (environment) => parseEnvironment(serverSchema, environment);

/** Validates the variables of `createApp` and of the production adapters. */
export const parseProductionConfig = (environment) => parseEnvironment(productionSchema, environment);
