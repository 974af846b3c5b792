import { describe, expect, it } from 'vitest';
import { useTestServer } from './support/test-server.js';

async function sendFromAddresses(server, addresses) {
  const statuses = [];
  for (const address of addresses) {
    statuses.push((await server.anonymous.get('/auth/providers').set('x-forwarded-for', address)).status);
  }
  return statuses;
}

describe('without TRUSTED_PROXIES', () => {
  const server = useTestServer({ environment: { AUTH_REQUESTS_PER_MINUTE: '1' } });

  it('ignores X-Forwarded-For', async () => {
    expect(await sendFromAddresses(server, ['192.0.2.1', '192.0.2.2'])).toEqual([200, 429]);
  });

  it('does not limit sync', async () => {
    const user = await server.signIn();
    await user.get('/sync').expect(200);

    expect((await user.get('/sync')).status).toBe(200);
  });
});

describe('behind a trusted proxy', () => {
  const server = useTestServer({
    environment: { AUTH_REQUESTS_PER_MINUTE: '1', TRUSTED_PROXIES: '127.0.0.1' },
  });

  it('limits each forwarded address separately', async () => {
    expect(await sendFromAddresses(server, ['192.0.2.1', '192.0.2.2', '192.0.2.1'])).toEqual([200, 200, 429]);
  });
});
