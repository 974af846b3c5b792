import { applyDecorators, Body, Controller, Dependencies, Get, Post, UseGuards } from '@nestjs/common';
import { ApiConflictResponse } from '@nestjs/swagger';
import { ThrottlerGuard } from '@nestjs/throttler';
import { BindParameters, Reply } from '../common/decorators.js';
import { deviceLimitErrorSchema } from '../devices/devices.schemas.js';
import { DevicesService } from '../devices/devices.service.js';
import {
  codeRequestSchema,
  codeSignInSchema,
  idTokenSignInSchema,
  providersSchema,
  sessionSchema,
  unlinkRequestSchema,
} from './auth.schemas.js';
import { AuthService } from './auth.service.js';
import { IdTokensService } from './id-tokens.service.js';
import { CurrentSession, Public } from './session.decorators.js';
import { SignInCodesService } from './sign-in-codes.service.js';

function SignInRoute(path, schema) {
  return applyDecorators(
    Post(path),
    Public(),
    Reply(200, sessionSchema),
    ApiConflictResponse({ standardSchema: deviceLimitErrorSchema }),
    BindParameters(Body({ schema })),
  );
}

@Controller('auth')
@UseGuards(ThrottlerGuard)
@Dependencies(AuthService, SignInCodesService, IdTokensService, DevicesService)
export class AuthController {
  constructor(auth, signInCodes, idTokens, devices) {
    this.auth = auth;
    this.signInCodes = signInCodes;
    this.idTokens = idTokens;
    this.devices = devices;
  }

  @Get('providers')
  @Public()
  @Reply(200, providersSchema)
  getProviders() {
    return this.idTokens.getEnabledProviders();
  }

  @Post('code')
  @Public()
  @Reply(204)
  @BindParameters(Body({ schema: codeRequestSchema }))
  sendCode({ email }) {
    return this.signInCodes.sendCode(email);
  }

  @SignInRoute('verify', codeSignInSchema)
  signInWithCode(body) {
    return this.auth.signInWithCode(body);
  }

  @SignInRoute('apple', idTokenSignInSchema)
  signInWithApple(body) {
    return this.auth.signInWithIdToken('apple', body);
  }

  @SignInRoute('google', idTokenSignInSchema)
  signInWithGoogle(body) {
    return this.auth.signInWithIdToken('google', body);
  }

  @SignInRoute('unlink', unlinkRequestSchema)
  replaceDevice(body) {
    return this.devices.replaceDevice(body);
  }

  @Post('sign-out')
  @Reply(204)
  @BindParameters(CurrentSession())
  signOut(session) {
    return this.devices.unlinkDevice(session.accountId, session.deviceId);
  }
}
