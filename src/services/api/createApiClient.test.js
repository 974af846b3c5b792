import { once } from 'node:events';
import { createServer } from 'node:http';
import { addCleanup } from '../../../test/cleanup';
import { createApiClient } from './createApiClient';

const REQUEST = { method: 'GET', url: '/entitlement' };

async function createClientOfServer(status, body) {
  const server = createServer((request, response) =>
    response.writeHead(status, { Connection: 'close' }).end(body),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  addCleanup(() => server.close());
  return createApiClient({ apiUrl: `http://127.0.0.1:${server.address().port}` });
}

it("rejects with the backend's code and details", async () => {
  const api = await createClientOfServer(409, '{"code":"deviceLimitReached","deviceLimit":5}');
  await expect(api.send(REQUEST)).rejects.toMatchObject({
    code: 'deviceLimitReached',
    details: { deviceLimit: 5 },
  });
});

it.each([200, 401, 502])("takes a portal's page with status %i for no reply", async (status) => {
  const api = await createClientOfServer(status, '<html>Log in to this Wi-Fi</html>');
  await expect(api.send(REQUEST)).rejects.toMatchObject({ code: 'serverUnreachable' });
});

it('makes no request without apiUrl', async () => {
  const apiTransport = jest.fn();
  await expect(createApiClient({ apiUrl: null, apiTransport }).send(REQUEST)).rejects.toMatchObject({
    code: 'syncNotSetUp',
  });
  expect(apiTransport).not.toHaveBeenCalled();
});
