import { createTestServices } from '../../../test/createTestServices';
import { createVideoBytes } from '../../../test/factories/library';
import { startUploadServer, turnOnUpload } from '../../../test/upload/startUploadServer';

it.each([
  ['GET', '/upload/status'],
  ['POST', '/upload/plan'],
  ['POST', '/upload/files'],
  ['PATCH', '/upload/files/:id?offset=0'],
  ['DELETE', '/upload/files/:id'],
  ['GET', '/upload/files/:id/poster'],
])('answers 401 and nothing else to %s %s without the code', async (method, path) => {
  const { origin, client } = await startUploadServer();
  const { upload } = await client.offerFile({ path: 'Low Tide.mp4', sizeBytes: 100 });
  const response = await fetch(`${origin}${path.replace(':id', upload.id)}`, { method });
  expect([response.status, Object.keys(await response.json())]).toEqual([401, ['code', 'message']]);
});

it('stops listening when it is turned off', async () => {
  const { services, origin } = await startUploadServer();
  await services.wifiUpload.turnOff();
  await expect(fetch(origin)).rejects.toMatchObject({ cause: { code: 'ECONNREFUSED' } });
});

it('refuses the earlier token after it is turned off and on', async () => {
  const { services, client } = await startUploadServer();
  client.close();
  await services.wifiUpload.turnOff();
  await turnOnUpload(services);
  expect((await client.sendRequest('GET', '/status')).status).toBe(401);
});

it('does not listen when the local network permission is denied', async () => {
  const services = await createTestServices();
  services.adapters.localNetworkPermission.setStatus('denied');
  const { origin } = await turnOnUpload(services);
  expect([origin, services.wifiUpload.store.getState()]).toEqual([
    null,
    { status: 'off', errorCode: 'localNetworkDenied' },
  ]);
});

it('stays off without Wi-Fi', async () => {
  const services = await createTestServices();
  services.adapters.network.setState({ isWifi: false });
  await services.wifiUpload.turnOn();
  expect(services.wifiUpload.store.getState()).toEqual({ status: 'off', errorCode: 'wifiOff' });
});

it('keeps the screen awake from the first upload', async () => {
  const { services, client } = await startUploadServer();
  const { activeTags } = services.keepAwake;
  expect([...activeTags]).toEqual([]);
  await client.offerFile({ path: 'Low Tide.mp4', sizeBytes: 100 });
  expect([...activeTags]).toEqual(['wifiUpload']);
});

it('lets the screen sleep a minute after the last upload', async () => {
  const { services, uploadFile } = await startUploadServer();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  await uploadFile('Low Tide.mp4', createVideoBytes());
  jest.advanceTimersByTime(60000);
  jest.useRealTimers();
  expect([...services.keepAwake.activeTags]).toEqual([]);
});
