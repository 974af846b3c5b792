import { Buffer } from 'buffer';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { createToken } from './createToken';
import { HttpError } from './HttpError';

const CODE_LENGTH = 6;
const MAX_ATTEMPT_COUNT = 5;
/** 48 random bits make the bias of the modulo negligible. */
const CODE_ENTROPY_BYTES = 6;

const sessionSchema = z.object({ code: z.string() });

/**
 * Guards one feature's routes with a six-digit code that the phone shows. A browser exchanges the code for
 * a bearer token. After five wrong codes, from any clients, only the phone can unlock it.
 */
export function createCodeGuard({ crypto }) {
  const store = createStore(() => ({ code: null, isLocked: false }));
  const tokens = new Set();
  let attemptsLeft = MAX_ATTEMPT_COUNT;

  /** Replaces the code and unlocks it. Browsers that are signed in stay so. */
  function renewCode() {
    const number = Buffer.from(crypto.getRandomBytes(CODE_ENTROPY_BYTES)).readUIntBE(0, CODE_ENTROPY_BYTES);
    attemptsLeft = MAX_ATTEMPT_COUNT;
    store.setState({ code: String(number % 10 ** CODE_LENGTH).padStart(CODE_LENGTH, '0'), isLocked: false });
  }

  function exchangeCode(code) {
    if (attemptsLeft > 0 && code === store.getState().code) {
      const token = createToken(crypto);
      tokens.add(token);
      return token;
    }
    attemptsLeft = Math.max(0, attemptsLeft - 1);
    if (attemptsLeft > 0) {
      throw new HttpError(401, 'wrongCode', `Wrong code: attemptsLeft=${attemptsLeft}`, { attemptsLeft });
    }
    store.setState({ isLocked: true });
    throw new HttpError(429, 'codeLocked', `Code is locked: maxAttemptCount=${MAX_ATTEMPT_COUNT}`);
  }

  function assertAuthorized({ headers }) {
    const [scheme, token] = (headers.authorization ?? '').split(' ');
    if (scheme !== 'Bearer' || !tokens.has(token)) {
      throw new HttpError(401, 'unauthorized', 'Authorization has no valid bearer token');
    }
  }

  return {
    store,
    renewCode,

    /** Replaces the code and revokes every token. */
    reset() {
      tokens.clear();
      renewCode();
    },

    /**
     * Returns the route that answers `{ code }` with `{ token }`.
     * @param {string} path
     * @returns {import('./types').Route}
     */
    createSessionRoute: (path) => ({
      method: 'POST',
      path,
      async handle(request) {
        const { code } = await request.readJson(sessionSchema);
        return { json: { token: exchangeCode(code) } };
      },
    }),

    /**
     * Returns the same routes, each of which requires a token.
     * @param {import('./types').Route[]} routes
     */
    protect: (routes) =>
      routes.map((route) => ({
        ...route,
        handle(request) {
          assertAuthorized(request);
          return route.handle(request);
        },
      })),
  };
}
