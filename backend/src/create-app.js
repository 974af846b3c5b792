import helmet from '@fastify/helmet';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { AppModule } from './app.module.js';
import { createValidationError } from './common/api-error.js';
import { createLogger, createRequestLogHook } from './common/logging.js';

const MAX_BODY_BYTES = 1024 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;

/** Fastify reports an unparsable URL before routing, where no exception filter runs. */
function sendUrlError(error, _request, reply) {
  reply.status(400).send(createValidationError([{ path: ['url'], message: error.message }]).toJSON());
}

/**
 * Returns the Nest application, not yet listening.
 *
 * @param {object} options
 * @param {import('./config/config.js').Config} options.config
 * @param {import('./config/config.module.js').Adapters} options.adapters
 */
export async function createApp({ config, adapters }) {
  const httpAdapter = new FastifyAdapter({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES.length > 0 && config.TRUSTED_PROXIES,
    // The pool closes last, so requests that arrive during shutdown can still be served.
    return503OnClosing: false,
    frameworkErrors: sendUrlError,
  });
  const app = await NestFactory.create(AppModule.register({ config, adapters }), httpAdapter, {
    logger: createLogger(config.LOG_LEVEL),
    abortOnError: false,
  });
  await app.register(helmet);
  httpAdapter.getInstance().addHook('onResponse', createRequestLogHook(config.LOG_LEVEL));
  return app;
}
