import { createFakeCloudProvider } from '../../dev/sources/createFakeCloudProvider';

/**
 * Returns a fake cloud over `files` (bytes by path) that streams `data:` URLs. A test can set `isUnreachable` and
 * `isConsentGiven` on it.
 */
export function createTestCloud(files, brand = { type: 'cloudA', displayName: 'Nimbo Drive' }) {
  const createFile = (bytes) => ({
    loadBytes: async () => bytes,
    url: `data:;base64,${Buffer.from(bytes).toString('base64')}`,
  });
  const cloud = createFakeCloudProvider({
    brand,
    files: Object.fromEntries(Object.entries(files).map(([path, bytes]) => [path, createFile(bytes)])),
    requestConsent: async () => cloud.isConsentGiven,
    isUnreachable: () => cloud.isUnreachable,
  });
  return Object.assign(cloud, { isConsentGiven: true, isUnreachable: false });
}

/** Adds a source of a cloud provider and waits for its scan. Resolves to the source's id. */
export async function addCloudSource(services, type = 'cloudA') {
  await services.sources.authorizeDraft(type);
  const sourceId = await services.sources.saveDraft('');
  await services.scanner.scanSource(sourceId);
  return sourceId;
}
