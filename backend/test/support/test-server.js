import { afterAll, beforeAll } from 'vitest';
import { createTemporaryDatabase, expireEntitlement, queryDatabase } from '../../dev/databases.js';
import { fakePurchaseVerifier } from '../../dev/fake-purchase-verifier.js';
import { createLocalIdentityProvider, DEV_CLIENT_ID } from '../../dev/local-identity-provider.js';
import { createSmtpMailer } from '../../src/auth/smtp-mailer.js';
import { parseProductionConfig } from '../../src/config/config.js';
import { createApp } from '../../src/create-app.js';
import { runMigrations } from '../../src/database/run-migrations.js';
import { createClient } from './client.js';
import { createDevice, createEmail, NONCE, NONCE_HASH } from './factories.js';
import { startSmtpInbox } from './smtp-inbox.js';

const TIER_REPORTS = { trial: { tier: 'trial' }, pro: { tier: 'pro', receipt: 'fake-receipt' } };

/** Starts the API in this process, with a new database and an SMTP server of its own. */
export async function startTestServer({ environment, adapters, databaseServerUrl } = {}) {
  const database = await createTemporaryDatabase(databaseServerUrl);
  const [inbox, identityProvider] = await Promise.all([
    startSmtpInbox(),
    createLocalIdentityProvider(),
    runMigrations(database.url),
  ]);
  const productionEnvironment = {
    DATABASE_URL: database.url,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Kinora <sign-in@example.com>',
  };
  const config = parseProductionConfig({
    ...productionEnvironment,
    APPLE_CLIENT_IDS: DEV_CLIENT_ID,
    GOOGLE_CLIENT_IDS: DEV_CLIENT_ID,
    AUTH_REQUESTS_PER_MINUTE: '0',
    LOG_LEVEL: 'silent',
    ...environment,
  });
  const app = await createApp({
    config,
    adapters: {
      mailer: createSmtpMailer(config),
      keySets: identityProvider.keySets,
      purchaseVerifier: fakePurchaseVerifier,
      ...adapters,
    },
  });
  await app.listen(0, '127.0.0.1');
  const url = await app.getUrl();
  const anonymous = createClient(url);
  const query = (sql, parameters) => queryDatabase(database.url, sql, parameters);

  /** Resolves to the response of an ID token sign-in. */
  async function attemptSignIn({
    email = createEmail(),
    device = createDevice(),
    provider = 'google',
    claims,
  } = {}) {
    const validClaims = { sub: email, email, email_verified: true, nonce: NONCE_HASH };
    const idToken = await identityProvider.signIdToken(provider, { ...validClaims, ...claims });
    return anonymous.post(`/auth/${provider}`, { idToken, nonce: NONCE, device });
  }

  /** Resolves to the client of a signed-in device, after upgrading its account to `tier` if given. */
  async function signIn({ email = createEmail(), device = createDevice(), tier } = {}) {
    const { status, body } = await attemptSignIn({ email, device });
    if (status !== 200) throw new Error(`Sign-in failed: status=${status} code=${body.code}`);
    const client = createClient(url, body.token);
    if (tier) await client.put('/entitlement', TIER_REPORTS[tier]).expect(200);
    return { ...client, email, device, token: body.token, accountId: body.account.uid };
  }

  return {
    url,
    inbox,
    anonymous,
    productionEnvironment,
    query,
    attemptSignIn,
    signIn,
    expireEntitlement: (email) => expireEntitlement(database.url, email),

    /** Resolves to the rows, of any table, whose text form contains `text`, each prefixed with its table. */
    async searchRows(text) {
      const tables = await query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
      const selects = tables.map(
        ({ tablename }) => `SELECT '${tablename}' || t::text AS line FROM ${tablename} t`,
      );
      const sql = `SELECT line FROM (${selects.join(' UNION ALL ')}) lines
                   WHERE strpos(line, $1) > 0 OR strpos(line, encode(convert_to($1, 'UTF8'), 'hex')) > 0 ORDER BY 1`;
      return (await query(sql, [text])).map(({ line }) => line);
    },

    async close() {
      await app.close();
      await Promise.all([inbox.close(), database.drop()]);
    },
  };
}

/** Returns a server that is started before the enclosing suite and closed after it. */
export function useTestServer(options) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.close?.());
  return server;
}
