import { parseServerConfig } from '../dist/config/config.js';
import { createApp } from '../dist/create-app.js';
import { runMigrations } from '../dist/database/run-migrations.js';
import { createConsoleMailer } from './console-mailer.js';
import { createTemporaryDatabase, DEFAULT_DATABASE_URL, ensureDatabase } from './databases.js';
import { registerDevRoutes } from './dev-routes.js';
import { fakePurchaseVerifier } from './fake-purchase-verifier.js';
import { createLocalIdentityProvider, DEV_CLIENT_ID } from './local-identity-provider.js';

const DEV_DEFAULTS = {
  APPLE_CLIENT_IDS: DEV_CLIENT_ID,
  GOOGLE_CLIENT_IDS: DEV_CLIENT_ID,
  AUTH_REQUESTS_PER_MINUTE: '0',
  LOG_LEVEL: 'warn',
};

async function serveDatabase(databaseUrl, environment) {
  const config = parseServerConfig({ ...DEV_DEFAULTS, ...environment, DATABASE_URL: databaseUrl });
  await ensureDatabase(databaseUrl);
  const [identityProvider] = await Promise.all([createLocalIdentityProvider(), runMigrations(databaseUrl)]);
  const mailer = createConsoleMailer();
  const app = await createApp({
    config,
    adapters: { mailer, keySets: identityProvider.keySets, purchaseVerifier: fakePurchaseVerifier },
  });
  app.enableCors({ methods: ['GET', 'POST', 'PUT', 'DELETE'] });
  await app.init();
  registerDevRoutes(app.getHttpAdapter().getInstance(), { mailer, identityProvider, databaseUrl });
  await app.listen(config.PORT, config.HOST);
  return app;
}

/** Creates and migrates the database, serves the API with stand-in adapters, and resolves to its URL. */
export async function startDevServer(environment) {
  const configuredUrl = environment.DATABASE_URL || DEFAULT_DATABASE_URL;
  const temporaryDatabase =
    environment.TEMPORARY_DATABASE === 'true' ? await createTemporaryDatabase(configuredUrl) : null;
  const app = await serveDatabase(temporaryDatabase?.url ?? configuredUrl, environment).catch(
    async (error) => {
      await temporaryDatabase?.drop();
      throw error;
    },
  );

  async function stopServer() {
    await app.close();
    await temporaryDatabase?.drop();
    process.exit(0);
  }
  process.once('SIGINT', stopServer);
  process.once('SIGTERM', stopServer);
  return `http://127.0.0.1:${app.getHttpServer().address().port}`;
}
