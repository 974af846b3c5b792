import { Controller, Delete, Dependencies, Get, Param } from '@nestjs/common';
import { CurrentSession } from '../auth/session.decorators.js';
import { BindParameters, Reply } from '../common/decorators.js';
import { deviceListSchema, deviceParametersSchema } from './devices.schemas.js';
import { DevicesService } from './devices.service.js';

@Controller('devices')
@Dependencies(DevicesService)
export class DevicesController {
  constructor(devices) {
    this.devices = devices;
  }

  @Get()
  @Reply(200, deviceListSchema)
  @BindParameters(CurrentSession())
  listDevices(session) {
    return this.devices.listDevices(session);
  }

  @Delete(':id')
  @Reply(204)
  @BindParameters(CurrentSession(), Param({ schema: deviceParametersSchema }))
  unlinkDevice(session, { id }) {
    return this.devices.unlinkDevice(session.accountId, id);
  }
}
