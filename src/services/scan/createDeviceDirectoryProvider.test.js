import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { describeSourceProvider } from '../../../test/contracts/describeSourceProvider';
import { createNodeFileSystem } from '../../../test/adapters/createNodeFileSystem';
import { createTemporaryDirectory } from '../../../test/createTemporaryDirectory';
import { createNodeDeviceDirectories } from '../../../test/scan/createScanTestAdapters';
import { writeFiles } from '../../../test/scan/createTestSource';
import { createDeviceDirectoryProvider } from './createDeviceDirectoryProvider';

function createProvider(pickedDirectory) {
  const deviceDirectories = Object.assign(createNodeDeviceDirectories(), { pickedDirectory });
  return createDeviceDirectoryProvider({
    deviceDirectories,
    fileSystem: createNodeFileSystem(createTemporaryDirectory()),
  });
}

describeSourceProvider('device directory', async (files) => {
  const directory = createTemporaryDirectory();
  writeFiles(directory, files);
  const provider = createProvider(directory);
  return {
    provider,
    connection: await provider.authorizeSource(),
    fetchStream: ({ url }) => readFile(new URL(url)),
  };
});

it('labels a source with the name of the picked directory', async () => {
  const directory = createTemporaryDirectory();
  expect((await createProvider(directory).authorizeSource()).label).toBe(basename(directory));
});

it('authorizes nothing when the picker is dismissed', async () => {
  expect(await createProvider(null).authorizeSource()).toBeNull();
});

it('gives no stream for a file that is gone', async () => {
  const provider = createProvider(createTemporaryDirectory());
  const connection = await provider.authorizeSource();
  await expect(provider.getStreamUrl(connection, 'gone.mp4')).rejects.toMatchObject({ code: 'notFound' });
});
