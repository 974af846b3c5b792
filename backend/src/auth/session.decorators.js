import { applyDecorators, createParamDecorator, SetMetadata } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';

export const IS_PUBLIC = Symbol('isPublic');

/** Exempts a route from `SessionGuard`, which covers every other route. */
export function Public() {
  return applyDecorators(SetMetadata(IS_PUBLIC, true), ApiOperation({ security: [] }));
}

/** Binds the session that `SessionGuard` authenticated. */
export const CurrentSession = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest().session,
);
