import { Dependencies, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiError } from '../common/api-error.js';
import { DevicesService } from '../devices/devices.service.js';
import { IS_PUBLIC } from './session.decorators.js';

@Injectable()
@Dependencies(Reflector, DevicesService)
export class SessionGuard {
  constructor(reflector, devices) {
    this.reflector = reflector;
    this.devices = devices;
  }

  async canActivate(context) {
    if (this.reflector.get(IS_PUBLIC, context.getHandler())) return true;
    const request = context.switchToHttp().getRequest();
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    request.session = token && (await this.devices.authenticateToken(token));
    if (!request.session)
      throw new ApiError(401, 'unauthorized', 'The bearer token is missing, unknown or revoked');
    return true;
  }
}
