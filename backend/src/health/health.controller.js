import { Controller, Dependencies, Get } from '@nestjs/common';
import { z } from 'zod';
import { Reply } from '../common/decorators.js';
import { Public } from '../auth/session.decorators.js';
import { Database } from '../database/database.js';

@Controller('health')
@Dependencies(Database)
export class HealthController {
  constructor(database) {
    this.database = database;
  }

  @Get()
  @Public()
  @Reply(200, z.object({ status: z.literal('ok') }))
  async getHealth() {
    await this.database.query('SELECT 1');
    return { status: 'ok' };
  }
}
