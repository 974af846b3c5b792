import { Global, Module } from '@nestjs/common';

export const CONFIG = Symbol('Config');
export const ADAPTERS = Symbol('Adapters');

/**
 * @typedef {object} PurchaseVerifier
 * @property {(purchase: { receipt: string, accountId: string }) => Promise<{ expiresAt: Date } | null>} verifyReceipt
 *   Resolves to null unless the store issued `receipt` for `accountId`.
 */

/**
 * @typedef {object} Adapters The outside services that an entry point hands in.
 * @property {{ sendSignInCode: (email: string, code: string) => Promise<void> }} mailer
 * @property {Record<'apple' | 'google', import('jose').JWTVerifyGetKey>} keySets
 * @property {PurchaseVerifier | null} purchaseVerifier
 */

@Global()
@Module({})
export class ConfigModule {
  static register({ config, adapters }) {
    return {
      module: ConfigModule,
      providers: [
        { provide: CONFIG, useValue: config },
        { provide: ADAPTERS, useValue: adapters },
      ],
      exports: [CONFIG, ADAPTERS],
    };
  }
}
