import { hash } from 'node:crypto';
import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { errors, jwtVerify } from 'jose';
import { ApiError } from '../common/api-error.js';
import { emailSchema } from '../common/schemas.js';
import { ADAPTERS, CONFIG } from '../config/config.module.js';
import { IDENTITY_PROVIDERS } from './identity-providers.js';

const CLOCK_TOLERANCE_SEC = 30;
// jose throws its base error, ERR_JOSE_GENERIC, when the key set's reply is not 200 or not JSON.
const KEY_SET_FAILURE_CODES = ['ERR_JOSE_GENERIC', 'ERR_JWKS_TIMEOUT', 'ERR_JWKS_INVALID'];

@Injectable()
@Dependencies(CONFIG, ADAPTERS)
export class IdTokensService {
  logger = new Logger(IdTokensService.name);

  constructor(config, { keySets }) {
    this.clientIds = { apple: config.APPLE_CLIENT_IDS, google: config.GOOGLE_CLIENT_IDS };
    this.keySets = keySets;
  }

  getEnabledProviders() {
    return { apple: this.clientIds.apple.length > 0, google: this.clientIds.google.length > 0 };
  }

  /** Checks signature, issuer, audience, expiry and nonce, and returns the identity in `idToken`. */
  async verifyIdToken(provider, idToken, nonce) {
    if (!this.getEnabledProviders()[provider]) {
      throw new ApiError(403, 'providerDisabled', `No client id is configured: provider=${provider}`);
    }
    const claims = await this.verifyClaims(provider, idToken);
    // The token holds only the hash, so a leaked token is useless without the app's raw nonce.
    if (claims.nonce !== hash('sha256', nonce)) {
      throw new ApiError(
        401,
        'invalidIdToken',
        'Invalid idToken: its nonce claim is not the SHA-256 of nonce',
      );
    }
    // Apple sends email_verified as a boolean or as a string.
    const isEmailVerified = String(claims.email_verified) === 'true';
    const email = emailSchema.safeParse(claims.email).data ?? null;
    return { provider, subject: claims.sub, verifiedEmail: isEmailVerified ? email : null };
  }

  async verifyClaims(provider, idToken) {
    try {
      const { payload } = await jwtVerify(idToken, this.keySets[provider], {
        algorithms: ['RS256'],
        issuer: IDENTITY_PROVIDERS[provider].issuers,
        audience: this.clientIds[provider],
        requiredClaims: ['sub', 'exp'],
        clockTolerance: CLOCK_TOLERANCE_SEC,
      });
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError && !KEY_SET_FAILURE_CODES.includes(error.code)) {
        throw new ApiError(401, 'invalidIdToken', `Invalid idToken: ${error.message}`);
      }
      this.logger.error(`Key set unavailable: provider=${provider} reason=${error.message}`);
      throw new ApiError(503, 'unavailable', `The key set is unavailable: provider=${provider}`);
    }
  }
}
