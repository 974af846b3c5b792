import { applyDecorators, Bind, HttpCode } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';

/**
 * Binds a route's parameters as `@Bind` does. It also defines the `design:paramtypes` metadata
 * without which @nestjs/swagger omits bodies and queries from the OpenAPI document.
 */
export function BindParameters(...parameterDecorators) {
  return (target, methodName, descriptor) => {
    const parameterTypes = parameterDecorators.map(() => Object);
    Reflect.defineMetadata('design:paramtypes', parameterTypes, target, methodName);
    return Bind(...parameterDecorators)(target, methodName, descriptor);
  };
}

/** Sets a route's success status and documents it, with the zod schema of its body if it has one. */
export function Reply(status, standardSchema) {
  return applyDecorators(HttpCode(status), ApiResponse({ status, standardSchema }));
}
