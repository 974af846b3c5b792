import { File, Paths } from 'expo-file-system';

import { createFileSystem, getPrivateDirectory } from './createFileSystem';

const fileSystem = createFileSystem(getPrivateDirectory());
const readNumbers = async (path) => [...(await fileSystem.readFile(path))];

function createOutsideFile(name) {
  const file = new File(Paths.cache, name);
  file.write(Uint8Array.of(1, 2, 3));
  return file;
}

afterEach(() => fileSystem.remove('media'));

it('creates the parent directories of a written file', async () => {
  await fileSystem.writeFile('media/a/b.bin', Uint8Array.of(1, 2));
  expect(await readNumbers('media/a/b.bin')).toEqual([1, 2]);
});

it('lists a name with the characters that a URI escapes', async () => {
  await fileSystem.writeFile('media/100% é #1.json', Uint8Array.of(1));
  expect(await fileSystem.listNames('media')).toEqual(['100% é #1.json']);
});

it('reports no size for a missing file', async () => {
  expect(await fileSystem.getSize('media/missing')).toBeNull();
});

it('lists no names in a missing directory', async () => {
  expect(await fileSystem.listNames('media')).toEqual([]);
});

it('replaces the target of a move', async () => {
  await fileSystem.writeFile('media/new', Uint8Array.of(2));
  await fileSystem.writeFile('media/old', Uint8Array.of(1));
  await fileSystem.move('media/new', 'media/old');
  expect([await fileSystem.listNames('media'), await readNumbers('media/old')]).toEqual([['old'], [2]]);
});

it('keeps the bytes of a file that is opened for appending again', async () => {
  for (const byte of [1, 2]) {
    const appender = await fileSystem.openAppender('media/partial');
    await appender.append(Uint8Array.of(byte));
    await appender.close();
  }
  expect(await readNumbers('media/partial')).toEqual([1, 2]);
});

it('reads a short range at the end of a file', async () => {
  const reader = await fileSystem.openReader(createOutsideFile('range.mkv').uri);
  expect([reader.sizeBytes, [...(await reader.readBytes(1, 10))]]).toEqual([3, [2, 3]]);
});

it('rejects a reader of a missing file with notFound', async () => {
  await expect(fileSystem.openReader(`${Paths.cache.uri}missing`)).rejects.toMatchObject({
    code: 'notFound',
  });
});

it('keeps the original of a copy', async () => {
  const original = createOutsideFile('original.mkv');
  await fileSystem.copyFromUri(original.uri, 'media/copy');
  expect([original.exists, await readNumbers('media/copy')]).toEqual([true, [1, 2, 3]]);
});

it('starts no copy with a signal that has already aborted', async () => {
  const controller = new AbortController();
  controller.abort();
  const copying = fileSystem.copyFromUri(createOutsideFile('aborted.mkv').uri, 'media/copy', controller);
  await expect(copying).rejects.toMatchObject({ code: 'cancelled' });
});

it('refuses to move a content URI, which would delete the original', async () => {
  await expect(fileSystem.moveFromUri('content://media/document/1', 'media/moved')).rejects.toThrow(
    'file: URI',
  );
});
