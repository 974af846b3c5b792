import { Body, Controller, Dependencies, Get, Put, Query } from '@nestjs/common';
import { CurrentSession } from '../auth/session.decorators.js';
import { BindParameters, Reply } from '../common/decorators.js';
import { batchSchema, pageSchema, pullQuerySchema, pushReplySchema } from './sync.schemas.js';
import { SyncService } from './sync.service.js';

@Controller('sync')
@Dependencies(SyncService)
export class SyncController {
  constructor(sync) {
    this.sync = sync;
  }

  @Get()
  @Reply(200, pageSchema)
  @BindParameters(CurrentSession(), Query({ schema: pullQuerySchema }))
  pullChanges(session, query) {
    return this.sync.pullChanges(session, query);
  }

  @Put()
  @Reply(200, pushReplySchema)
  @BindParameters(CurrentSession(), Body({ schema: batchSchema }))
  pushChanges(session, batch) {
    return this.sync.pushChanges(session, batch);
  }
}
