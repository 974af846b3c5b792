import { createTestServers } from '../../../test/localServer/createTestServers';
import { createMemoryReader } from './writeResponse';

const GIB = 1024 ** 3;

const createMedia = (overrides) => ({
  openReader: async () => createMemoryReader(Buffer.from('0123456789')),
  mimeType: 'video/mp4',
  extension: 'mp4',
  ...overrides,
});

async function fetchRange(url, range) {
  const response = await fetch(url, { headers: { Range: range } });
  return [response.status, response.headers.get('Content-Range'), await response.text()];
}

it.each([
  ['bytes=2-4', 206, 'bytes 2-4/10', '234'],
  ['bytes=7-', 206, 'bytes 7-9/10', '789'],
  ['bytes=8-99', 206, 'bytes 8-9/10', '89'],
  ['bytes=-3', 206, 'bytes 7-9/10', '789'],
  ['bytes=-99', 206, 'bytes 0-9/10', '0123456789'],
  ['bytes=10-', 416, 'bytes */10', ''],
  ['bytes=5-2', 200, null, '0123456789'],
  ['bytes=0-1,4-5', 200, null, '0123456789'],
])('answers Range %s with %i', async (range, ...expected) => {
  const { url } = await createTestServers().localServer.shareMedia(createMedia());
  expect(await fetchRange(url, range)).toEqual(expected);
});

it('reads at an offset above 4 GiB', async () => {
  const reader = { sizeBytes: 6 * GIB, readBytes: async (offset) => Buffer.from(String(offset)) };
  const { url } = await createTestServers().localServer.shareMedia(createMedia({ openReader: () => reader }));
  expect(await fetchRange(url, 'bytes=5368709120-5368709129')).toEqual([
    206,
    'bytes 5368709120-5368709129/6442450944',
    '5368709120',
  ]);
});

it("answers a TV's HEAD with byte seeking and the extra headers", async () => {
  const headers = (request) =>
    request.headers['getcontentfeatures.dlna.org'] && { 'contentFeatures.dlna.org': 'DLNA.ORG_OP=01' };
  const { url } = await createTestServers().localServer.shareMedia(createMedia({ headers }));
  const response = await fetch(url, { method: 'HEAD', headers: { 'getcontentFeatures.dlna.org': '1' } });
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'accept-ranges': 'bytes',
    'content-length': '10',
    'content-type': 'video/mp4',
    'contentfeatures.dlna.org': 'DLNA.ORG_OP=01',
  });
});

it('serves on loopback without Wi-Fi', async () => {
  const servers = createTestServers();
  await servers.setWifi(false);
  const { url } = await servers.loopbackServer.shareMedia(createMedia());
  expect(await fetchRange(url, 'bytes=2-4')).toEqual([206, 'bytes 2-4/10', '234']);
});

it('answers 404 to another token', async () => {
  const { url } = await createTestServers().loopbackServer.shareMedia(createMedia());
  expect((await fetch(url.replace(/[0-9a-f]{32}/, '0'.repeat(32)))).status).toBe(404);
});

it('answers 404 after the expiry', async () => {
  const servers = createTestServers();
  const { url } = await servers.localServer.shareMedia(createMedia({ ttlMs: 600000 }));
  servers.advanceClock(600000);
  expect((await fetch(url)).status).toBe(404);
});

it('ends a response in progress when its link is revoked', async () => {
  const { localServer } = createTestServers();
  await localServer.mount([]);
  const reader = { sizeBytes: GIB, readBytes: async (offset, length) => new Uint8Array(length) };
  const link = await localServer.shareMedia(createMedia({ openReader: () => reader }));
  const response = await fetch(link.url);
  await link.revoke();
  await expect(response.arrayBuffer()).rejects.toMatchObject({ message: 'terminated' });
});
