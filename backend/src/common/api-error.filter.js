import { Catch, HttpException, Logger } from '@nestjs/common';
import { ApiError, createValidationError } from './api-error.js';

const CODES_BY_STATUS = {
  404: 'notFound',
  413: 'bodyTooLarge',
  415: 'unsupportedMediaType',
  429: 'tooManyRequests',
};

/** Gives the errors of Nest and Fastify the same shape as the application's own. */
@Catch()
export class ApiErrorFilter {
  logger = new Logger(ApiErrorFilter.name);

  catch(exception, host) {
    const error = this.convertException(exception);
    host.switchToHttp().getResponse().status(error.statusCode).send(error.toJSON());
  }

  convertException(exception) {
    if (exception instanceof ApiError) return exception;
    if (exception instanceof HttpException && exception.getStatus() < 500) {
      const statusCode = exception.getStatus();
      const { message } = exception;
      if (statusCode === 400) return createValidationError([{ path: [], message }]);
      return new ApiError(statusCode, CODES_BY_STATUS[statusCode] ?? 'invalidRequest', message);
    }
    // Only the stack is logged: a pg error's other properties quote row values.
    this.logger.error('Unhandled exception', exception.stack);
    return new ApiError(500, 'internalError', 'Internal server error');
  }
}
