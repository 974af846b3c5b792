import { AppError } from '../../domain/AppError';
import { createInputStream } from './createInputStream';
import { createRequest } from './createRequest';
import { HttpError } from './HttpError';
import { LINGER_TIMEOUT_MS, READ_TIMEOUT_MS } from './limits';
import { readRequestHead } from './readRequestHead';
import { runWithTimeout } from './runWithTimeout';
import { writeResponse } from './writeResponse';

/**
 * Answers the HTTP/1.1 requests of one connection in order, until either side closes it. Never rejects.
 * @param {import('./types').Connection} connection
 * @param {import('./types').Route['handle']} handleRequest
 */
export async function serveConnection(connection, handleRequest) {
  let abortController = null;
  const input = createInputStream(connection, () => abortController?.abort());

  async function serveRequest() {
    const head = await runWithTimeout(connection, READ_TIMEOUT_MS, () => readRequestHead(input));
    abortController = new AbortController();
    const request = createRequest({ head, input, connection, signal: abortController.signal });
    const response = await handleRequest(request).catch(createErrorResponse);
    const { shouldKeepAlive } = head;
    await writeResponse(connection, response, { hasBody: head.method !== 'HEAD', shouldKeepAlive });
    abortController = null;
    while (await request.readChunk()) {
      // A body that the route left unread precedes the next request.
    }
    return shouldKeepAlive;
  }

  async function refuseRequest(error) {
    await writeResponse(connection, createErrorResponse(error), { hasBody: true, shouldKeepAlive: false });
    for (;;) await input.readBytes(1, Infinity);
  }

  try {
    while (await serveRequest()) {
      // Keep-alive.
    }
  } catch (error) {
    if (error instanceof HttpError) {
      await runWithTimeout(connection, LINGER_TIMEOUT_MS, () => refuseRequest(error)).catch(
        logUnexpectedError,
      );
    } else {
      logUnexpectedError(error);
    }
  } finally {
    connection.close();
  }
}

function createErrorResponse(error) {
  if (error instanceof HttpError) {
    return { status: error.status, json: { ...error.details, code: error.code, message: error.message } };
  }
  logUnexpectedError(error);
  return { status: 500, json: { code: 'internalError', message: 'The request failed' } };
}

function logUnexpectedError(error) {
  if (!(error instanceof AppError)) console.error(error);
}
