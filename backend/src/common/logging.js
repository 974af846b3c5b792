import { ConsoleLogger, Logger } from '@nestjs/common';

const NEST_LEVELS = {
  silent: [],
  error: ['fatal', 'error'],
  warn: ['fatal', 'error', 'warn'],
  info: ['fatal', 'error', 'warn', 'log'],
  debug: ['fatal', 'error', 'warn', 'log', 'debug'],
};

/** Returns a logger that writes one JSON object a line. */
export function createLogger(level) {
  return new ConsoleLogger({ json: true, logLevels: NEST_LEVELS[level] });
}

/**
 * Returns a Fastify `onResponse` hook that logs failed requests, and all requests at level debug.
 * It logs the route pattern and never the URL, headers, body or client address.
 */
export function createRequestLogHook(level) {
  const logger = new Logger('Request');
  return (request, reply, done) => {
    if (reply.statusCode >= 400 || level === 'debug') {
      logger.log({
        method: request.method,
        route: request.routeOptions.url,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      });
    }
    done();
  };
}
