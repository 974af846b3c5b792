import { AppError } from '../../../domain/AppError';

/** expo/fetch reports a native failure as a message only, so the cause is read from its text. */
const REASON_PATTERNS = [
  ['untrustedCertificate', /certificat|chain validation/i],
  ['insecureAddress', /App Transport Security|cleartext/i],
  ['tlsFailure', /SSL|TLS/],
];

/** Creates the `unreachable` error; `details.reason` lets a screen name the cause. */
export function createUnreachableError(reason, message) {
  return new AppError('unreachable', message, { reason });
}

/** Converts a rejection of fetch or of a body read into an AppError. */
export function convertNetworkError(error, url) {
  const description = [error.message, error.cause?.message].filter(Boolean).join(': ');
  const match = REASON_PATTERNS.find(([, pattern]) => pattern.test(description));
  return createUnreachableError(
    match?.[0] ?? 'noConnection',
    `Request failed: origin=${new URL(url).origin} cause=${description}`,
  );
}

/** Converts an unexpected HTTP status into an AppError. */
export function convertStatusError(status, url) {
  const message = `Unexpected response: status=${status} path=${new URL(url).pathname}`;
  if (status === 403) return new AppError('permissionDenied', message);
  if (status === 404 || status === 410) return new AppError('notFound', message);
  const isServerFault = status === 429 || (status >= 500 && status !== 501);
  return createUnreachableError(isServerFault ? 'serverError' : 'notWebDav', message);
}
