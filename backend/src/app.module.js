import { Module, StandardSchemaValidationPipe } from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import { minutes, ThrottlerModule } from '@nestjs/throttler';
import { AccountsModule } from './accounts/accounts.module.js';
import { AuthModule } from './auth/auth.module.js';
import { ApiErrorFilter } from './common/api-error.filter.js';
import { createValidationError } from './common/api-error.js';
import { CONFIG, ConfigModule } from './config/config.module.js';
import { DatabaseModule } from './database/database.module.js';
import { DevicesModule } from './devices/devices.module.js';
import { EntitlementsModule } from './entitlements/entitlements.module.js';
import { FamilyModule } from './family/family.module.js';
import { HealthModule } from './health/health.module.js';
import { SyncModule } from './sync/sync.module.js';

@Module({
  imports: [
    ThrottlerModule.forRootAsync({
      inject: [CONFIG],
      useFactory: ({ AUTH_REQUESTS_PER_MINUTE: limit }) => [
        { ttl: minutes(1), limit, skipIf: () => limit === 0 },
      ],
    }),
    DatabaseModule,
    AuthModule,
    AccountsModule,
    DevicesModule,
    EntitlementsModule,
    FamilyModule,
    SyncModule,
    HealthModule,
  ],
  providers: [
    { provide: APP_FILTER, useClass: ApiErrorFilter },
    {
      provide: APP_PIPE,
      useValue: new StandardSchemaValidationPipe({ exceptionFactory: createValidationError }),
    },
  ],
})
export class AppModule {
  static register(options) {
    return { module: AppModule, imports: [ConfigModule.register(options)] };
  }
}
