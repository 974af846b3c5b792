import { Dependencies, Injectable } from '@nestjs/common';
import { AccountsService } from '../accounts/accounts.service.js';
import { DevicesService } from '../devices/devices.service.js';
import { IdTokensService } from './id-tokens.service.js';
import { SignInCodesService } from './sign-in-codes.service.js';

/** Signs in: verifies a credential, resolves its account, and links the device. */
@Injectable()
@Dependencies(SignInCodesService, IdTokensService, AccountsService, DevicesService)
export class AuthService {
  constructor(signInCodes, idTokens, accounts, devices) {
    this.signInCodes = signInCodes;
    this.idTokens = idTokens;
    this.accounts = accounts;
    this.devices = devices;
  }

  async signInWithCode({ email, code, device }) {
    await this.signInCodes.redeemCode(email, code);
    const accountId = await this.accounts.resolveEmail(email);
    return this.devices.linkDevice(accountId, device);
  }

  async signInWithIdToken(provider, { idToken, nonce, device }) {
    const identity = await this.idTokens.verifyIdToken(provider, idToken, nonce);
    const accountId = await this.accounts.resolveIdentity(identity);
    return this.devices.linkDevice(accountId, device);
  }
}
