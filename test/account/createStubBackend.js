const FREE_ENTITLEMENT = { tier: 'free', expiresAt: null, familyShared: false, trialUsed: false };

export const ACCOUNT = { uid: 'account', email: 'robin@example.com', provider: 'email' };

export const createEntitlement = (overrides) => ({ ...FREE_ENTITLEMENT, ...overrides });

export const createSessionReply = (entitlement = FREE_ENTITLEMENT) => ({
  token: 'token',
  account: ACCOUNT,
  entitlement,
});

export function createLinkedDevice(name, overrides) {
  const lastSeenAt = new Date(Date.now() - 2 * 60 * 60 * 1000).toISOString();
  return {
    id: name.toLowerCase(),
    name,
    platform: 'ios',
    lastSeenAt,
    isCurrent: false,
    isPaused: false,
    ...overrides,
  };
}

/** Returns a handler that replies with the backend's error `code`. */
export const refuseWith = (code, details) => () =>
  Promise.reject({ response: { data: { code, ...details } } });

/** A handler that stands for an unreachable backend. */
export const dropRequest = () => Promise.reject(new Error('No reply'));

/**
 * Canned replies for screen tests; test/integration checks the calls against the real backend. `handlers` maps a
 * route such as "GET /devices" to a function of the request's body, and may be changed during a test.
 */
export function createStubBackend({ entitlement = FREE_ENTITLEMENT, handlers: overrides } = {}) {
  const bodiesByRoute = {};
  const getSyncFields = () => ({
    scope: backend.entitlement.tier === 'free' ? 'watchlist' : 'full',
    serverTime: new Date().toISOString(),
  });

  const handlers = {
    'POST /auth/code': () => {},
    'POST /auth/verify': () => createSessionReply(backend.entitlement),
    'POST /auth/sign-out': () => {},
    'GET /entitlement': () => backend.entitlement,
    'GET /devices': () => ({ devices: [createLinkedDevice('Phone', { isCurrent: true })], deviceLimit: 1 }),
    'GET /sync': () => ({
      playbackStates: [],
      listEntries: [],
      cursor: 0,
      hasMore: false,
      ...getSyncFields(),
    }),
    'PUT /sync': getSyncFields,
    ...overrides,
  };

  async function apiTransport({ method, url, data }) {
    const route = `${method.toUpperCase()} ${url}`;
    const body = data && JSON.parse(data);
    (bodiesByRoute[route] ??= []).push(body);
    const reply = await (handlers[route] ?? dropRequest)(body);
    return { status: reply ? 200 : 204, data: reply, headers: {} };
  }

  const backend = {
    entitlement,
    handlers,
    adapters: { apiUrl: 'https://backend.test', apiTransport },
    /** Returns the body of each request that `route` has received. */
    listRequests: (route) => bodiesByRoute[route] ?? [],
  };
  return backend;
}
