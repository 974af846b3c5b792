import { z } from 'zod';
import { emailSchema } from '../common/schemas.js';
import { parseDatabaseConfig } from '../config/config.js';
import { Database } from '../database/database.js';
import { EntitlementsRepository } from '../entitlements/entitlements.repository.js';

const USAGE = 'Usage: npm run grant-pro -- <email> [days]. Without days the grant has no end; 0 revokes it.';
const argumentsSchema = z.tuple([emailSchema, z.coerce.number().int().min(0).max(36_500).optional()]);

const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
if (!parsedArguments.success) {
  console.error(USAGE);
  process.exit(2);
}

const [email, durationDays = null] = parsedArguments.data;
const database = new Database(parseDatabaseConfig(process.env));
const isGranted = await new EntitlementsRepository(database).saveGrant(email, durationDays);
await database.onApplicationShutdown();

if (isGranted) {
  console.log(`Saved grant: email=${email} days=${durationDays ?? 'unlimited'}`);
} else {
  console.error(`Account not found: email=${email}`);
  process.exitCode = 1;
}
