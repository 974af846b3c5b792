import { Logger } from '@nestjs/common';
import { createRemoteJWKSet } from 'jose';
import { IDENTITY_PROVIDERS } from './auth/identity-providers.js';
import { createSmtpMailer } from './auth/smtp-mailer.js';
import { parseProductionConfig } from './config/config.js';
import { createApp } from './create-app.js';

const config = parseProductionConfig(process.env);
const app = await createApp({
  config,
  adapters: {
    mailer: createSmtpMailer(config),
    keySets: {
      apple: createRemoteJWKSet(new URL(IDENTITY_PROVIDERS.apple.keySetUrl)),
      google: createRemoteJWKSet(new URL(IDENTITY_PROVIDERS.google.keySetUrl)),
    },
    purchaseVerifier: null,
  },
});
app.enableShutdownHooks(['SIGINT', 'SIGTERM']);
await app.listen(config.PORT, config.HOST);
Logger.log(`Listening on port ${app.getHttpServer().address().port}`, 'Main');
