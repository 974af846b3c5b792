import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccountsModule } from '../accounts/accounts.module.js';
import { DevicesModule } from '../devices/devices.module.js';
import { AuthController } from './auth.controller.js';
import { AuthService } from './auth.service.js';
import { IdTokensService } from './id-tokens.service.js';
import { SessionGuard } from './session.guard.js';
import { SignInCodesRepository } from './sign-in-codes.repository.js';
import { SignInCodesService } from './sign-in-codes.service.js';

@Module({
  imports: [AccountsModule, DevicesModule],
  controllers: [AuthController],
  providers: [
    AuthService,
    IdTokensService,
    SignInCodesService,
    SignInCodesRepository,
    { provide: APP_GUARD, useClass: SessionGuard },
  ],
})
export class AuthModule {}
