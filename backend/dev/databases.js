import { randomBytes } from 'node:crypto';
import pg from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/kinora_dev';

const UNDEFINED_DATABASE = '3D000';
// The loser of two concurrent CREATE DATABASE statements gets either code.
const DUPLICATE_DATABASE_CODES = ['42P04', '23505'];

function replaceDatabaseName(databaseUrl, name) {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;
}

/** Runs `sql` on a connection of its own and resolves to the rows. */
export async function queryDatabase(databaseUrl, sql, parameters) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error) => {
    const message = `cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${error.message || error.code}); start it or set DATABASE_URL`;
    throw Object.assign(new Error(message), { code: error.code });
  });
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

function getQuotedName(databaseUrl) {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function createDatabase(databaseUrl) {
  try {
    await queryDatabase(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `CREATE DATABASE ${getQuotedName(databaseUrl)}`,
    );
  } catch (error) {
    if (!DUPLICATE_DATABASE_CODES.includes(error.code)) throw error;
  }
}

/** Creates the database of `databaseUrl` unless it exists. */
export async function ensureDatabase(databaseUrl) {
  try {
    await queryDatabase(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNDEFINED_DATABASE) throw error;
    await createDatabase(databaseUrl);
  }
}

/** Creates an empty, randomly named database on the server of `serverUrl`. Resolves to `{ url, drop }`. */
export async function createTemporaryDatabase(serverUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL) {
  const url = replaceDatabaseName(serverUrl, `kinora_temporary_${randomBytes(6).toString('hex')}`);
  await createDatabase(url);
  const drop = () =>
    queryDatabase(
      replaceDatabaseName(url, 'postgres'),
      `DROP DATABASE IF EXISTS ${getQuotedName(url)} WITH (FORCE)`,
    );
  return { url, drop };
}

/** Ends the trial, purchase and grant of the account with `email`, as if their time had passed. */
export async function expireEntitlement(databaseUrl, email) {
  await queryDatabase(
    databaseUrl,
    `UPDATE entitlements
     SET trial_expires_at = CASE WHEN trial_expires_at IS NOT NULL THEN now() END,
         purchase_expires_at = NULL, grant_expires_at = NULL
     WHERE account_id = (SELECT id FROM accounts WHERE email = $1)`,
    [email],
  );
}
