import { Controller, Delete, Dependencies, Get } from '@nestjs/common';
import { CurrentSession } from '../auth/session.decorators.js';
import { BindParameters, Reply } from '../common/decorators.js';
import { accountSchema } from './accounts.schemas.js';
import { AccountsService } from './accounts.service.js';

@Controller('account')
@Dependencies(AccountsService)
export class AccountsController {
  constructor(accounts) {
    this.accounts = accounts;
  }

  @Get()
  @Reply(200, accountSchema)
  @BindParameters(CurrentSession())
  getAccount(session) {
    return this.accounts.getAccount(session.accountId);
  }

  @Delete()
  @Reply(204)
  @BindParameters(CurrentSession())
  deleteAccount(session) {
    return this.accounts.deleteAccount(session.accountId);
  }
}
