import axios from 'axios';
import { randomUUID } from 'node:crypto';
import { createTestServices } from '../createTestServices';

const sendOverHttp = axios.getAdapter('http');

export const createEmail = () => `${randomUUID()}@example.com`;

/** Rejects as axios does when no reply arrives. */
export const failWithoutReply = () => Promise.reject(new axios.AxiosError('No reply', 'ERR_NETWORK'));

/**
 * Returns an `apiTransport` that records each request in `requests`. A test may set `intercept(request, send)` to
 * drop, repeat or alter requests and replies.
 */
export function createRecordingTransport() {
  function transport(config) {
    const request = {
      method: config.method.toUpperCase(),
      url: config.url,
      body: config.data && JSON.parse(config.data),
    };
    transport.requests.push(request);
    const send = (body) =>
      sendOverHttp({ ...config, proxy: false, ...(body && { data: JSON.stringify(body) }) });
    return transport.intercept ? transport.intercept(request, send) : send();
  }
  return Object.assign(transport, { requests: [], intercept: null });
}

/** Returns the services of a signed-out device whose backend is at `apiUrl`. */
export function createDevice(apiUrl, overrides) {
  const deviceDescription = { name: 'Phone', formFactor: 'phone' };
  return createTestServices({
    apiUrl,
    apiTransport: createRecordingTransport(),
    deviceDescription,
    describeThisDevice: () => deviceDescription,
    ...overrides,
  });
}

/** Signs in a device of `createDevice` by email code. With `tier: 'pro'` the account also buys a subscription. */
export async function signIn(services, email, options = {}) {
  const {
    tier = 'pro',
    deviceName = 'Phone',
    syncEnabled = services.settings.store.getState().syncEnabled,
  } = options;
  services.adapters.deviceDescription.name = deviceName;
  await services.signIn.requestCode(email);
  const { code } = await services.api.send({ method: 'GET', url: '/dev/code', params: { email } });
  await services.signIn.signInWithCode({ email, code, syncEnabled });
  if (tier === 'pro') {
    const data = { tier, receipt: `fake-receipt-${email}` };
    await services.entitlement.sendRequest({ method: 'PUT', url: '/entitlement', data });
  }
}
