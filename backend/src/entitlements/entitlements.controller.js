import { Body, Controller, Dependencies, Get, Put } from '@nestjs/common';
import { CurrentSession } from '../auth/session.decorators.js';
import { BindParameters, Reply } from '../common/decorators.js';
import { entitlementReportSchema, entitlementSchema } from './entitlements.schemas.js';
import { EntitlementsService } from './entitlements.service.js';

@Controller('entitlement')
@Dependencies(EntitlementsService)
export class EntitlementsController {
  constructor(entitlements) {
    this.entitlements = entitlements;
  }

  @Get()
  @Reply(200, entitlementSchema)
  @BindParameters(CurrentSession())
  getEntitlement(session) {
    return this.entitlements.getEntitlement(session.accountId);
  }

  @Put()
  @Reply(200, entitlementSchema)
  @BindParameters(CurrentSession(), Body({ schema: entitlementReportSchema }))
  reportEntitlement(session, report) {
    return this.entitlements.reportEntitlement(session.accountId, report);
  }
}
