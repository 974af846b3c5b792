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
  return createTestServices({ apiUrl, apiTransport: createRecordingTransport(), ...overrides });
}

/** Signs the device in by email code. With `tier: 'pro'` the account also buys a subscription. */
export async function signIn(services, email, { tier = 'pro', deviceName = 'Phone' } = {}) {
  const { api, session, entitlement } = services;
  await api.send({ method: 'POST', url: '/auth/code', data: { email } });
  const { code } = await api.send({ method: 'GET', url: '/dev/code', params: { email } });
  const device = { id: await session.getDeviceId(), name: deviceName, platform: 'ios' };
  await session.beginSession(
    await api.send({ method: 'POST', url: '/auth/verify', data: { email, code, device } }),
  );
  if (tier === 'pro') {
    await entitlement.accept(
      await session.send({
        method: 'PUT',
        url: '/entitlement',
        data: { tier, receipt: `fake-receipt-${email}` },
      }),
    );
  }
}
