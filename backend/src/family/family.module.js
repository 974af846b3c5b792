import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { EntitlementsModule } from '../entitlements/entitlements.module.js';
import { FamilyController } from './family.controller.js';
import { FamilyRepository } from './family.repository.js';
import { FamilyService } from './family.service.js';

@Module({
  imports: [AccountsModule, EntitlementsModule],
  controllers: [FamilyController],
  providers: [FamilyService, FamilyRepository],
})
export class FamilyModule {}
