import { Body, Controller, Delete, Dependencies, Get, Param, Post, UseGuards } from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';
import { CurrentSession } from '../auth/session.decorators.js';
import { BindParameters, Reply } from '../common/decorators.js';
import { entitlementSchema } from '../entitlements/entitlements.schemas.js';
import { familySchema, inviteSchema, joinRequestSchema, memberParametersSchema } from './family.schemas.js';
import { FamilyService } from './family.service.js';

@Controller('family')
@Dependencies(FamilyService)
export class FamilyController {
  constructor(family) {
    this.family = family;
  }

  @Get()
  @Reply(200, familySchema)
  @BindParameters(CurrentSession())
  getFamily(session) {
    return this.family.getFamily(session.accountId);
  }

  @Post('invites')
  @UseGuards(ThrottlerGuard)
  @Reply(201, inviteSchema)
  @BindParameters(CurrentSession())
  createInvite(session) {
    return this.family.createInvite(session.accountId);
  }

  @Post('join')
  @UseGuards(ThrottlerGuard)
  @Reply(200, entitlementSchema)
  @BindParameters(CurrentSession(), Body({ schema: joinRequestSchema }))
  joinFamily(session, { code }) {
    return this.family.joinFamily(session.accountId, code);
  }

  @Delete('members/:id')
  @Reply(204)
  @BindParameters(CurrentSession(), Param({ schema: memberParametersSchema }))
  removeMember(session, { id }) {
    return this.family.removeMember(session.accountId, id);
  }

  @Delete('membership')
  @Reply(204)
  @BindParameters(CurrentSession())
  leaveFamily(session) {
    return this.family.leaveFamily(session.accountId);
  }
}
