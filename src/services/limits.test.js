import { createTestServices } from '../../test/createTestServices';
import { createPickedFile, createVideoBytes, importVideo } from '../../test/factories/library';
import { createImageBytes, createTestSource } from '../../test/scan/createTestSource';
import { createDevice, MOVIE } from '../../test/sources/downloads';
import { startUploadServer } from '../../test/upload/startUploadServer';
import { createHeaderReader } from './media/probe/createHeaderReader';

const MIB = 1024 * 1024;
const RESERVED_BYTES = 50 * MIB;

const padBytes = (content, sizeBytes) =>
  Buffer.concat([Buffer.from(content), Buffer.alloc(sizeBytes, ' ')], sizeBytes);
const getErrorCode = (promise) =>
  promise.then(
    () => null,
    ({ code }) => code,
  );

async function getImportCode(services, file) {
  return (await services.importer.importFiles([file])).failed[0]?.code ?? null;
}

describe.each([
  ['at the limit', 0, null],
  ['one byte over', 1, 'insufficientSpace'],
])('free space, %s', (_, excessBytes, expectedCode) => {
  function setFreeSpaceFor({ adapters }, { length }) {
    adapters.fileSystem.getFreeBytes = async () => RESERVED_BYTES + length - excessBytes;
  }

  it('of an import', async () => {
    const services = await createTestServices();
    const bytes = createVideoBytes();
    setFreeSpaceFor(services, bytes);
    expect(await getImportCode(services, createPickedFile('Low Tide.mp4', bytes))).toBe(expectedCode);
  });

  it('of an upload', async () => {
    const { services, client } = await startUploadServer();
    setFreeSpaceFor(services, { length: 1000 });
    expect((await client.offerFile({ path: 'Low Tide.mp4', sizeBytes: 1000 })).code ?? null).toBe(
      expectedCode,
    );
  });

  it('of a download', async () => {
    const { services, server, fileId } = await createDevice();
    setFreeSpaceFor(services, server.files.get(MOVIE));
    expect(await getErrorCode(services.downloads.queueFiles([fileId]))).toBe(expectedCode);
  });
});

describe.each([
  ['at the limit', 0, null],
  ['one byte over', 1, 'fileTooLarge'],
])('a sidecar, %s', (_, excessBytes, expectedCode) => {
  const SIDECARS = [
    ['Low Tide.srt', 20, 'cue'],
    ['Low Tide.nfo', 2, '<movie><title>Low Tide</title></movie>'],
    ['Low Tide.jpg', 20, createImageBytes('poster')],
  ];

  it.each(SIDECARS)('imported as %s with a limit of %i MiB', async (name, maxMib, content) => {
    const file = createPickedFile(name, padBytes(content, maxMib * MIB + excessBytes));
    expect(await getImportCode(await createTestServices(), file)).toBe(expectedCode);
  });

  it.each(SIDECARS)('read from a source as %s with a limit of %i MiB', async (name, maxMib, content) => {
    const { services, sourceId } = await createTestSource({
      'Low Tide.mp4': null,
      [name]: padBytes(content, maxMib * MIB + excessBytes),
    });
    await services.scanner.scanSource(sourceId);
    const sidecar = await services.database.get(
      'SELECT source_id AS sourceId, directory_path AS directoryPath, name, type, size_bytes AS sizeBytes FROM sidecar_files',
    );
    expect(await getErrorCode(services.mediaAccess.readSidecar(sidecar))).toBe(expectedCode);
  });

  it.each(SIDECARS)('offered for upload as %s with a limit of %i MiB', async (path, maxMib) => {
    const { client } = await startUploadServer();
    expect((await client.offerFile({ path, sizeBytes: maxMib * MIB + excessBytes })).code ?? null).toBe(
      expectedCode,
    );
  });

  it('picked as a poster', async () => {
    const services = await createTestServices();
    const { titleId } = await importVideo(services, 'Low Tide.mp4');
    services.filePicker.pickedFiles = [
      createPickedFile('poster.jpg', padBytes('poster', 20 * MIB + excessBytes)),
    ];
    expect(await getErrorCode(services.fixMatch.pickPoster(titleId))).toBe(expectedCode);
  });
});

it.each([
  [8 * MIB, null],
  [8 * MIB + 1, 'damagedMedia'],
])('a probe that reads %i header bytes gives the error code %s', async (byteCount, expectedCode) => {
  const reader = createHeaderReader({
    sizeBytes: 100 * MIB,
    readBytes: async (_, length) => new Uint8Array(length),
  });
  await reader.readBytes(0, MIB);
  expect(await getErrorCode(reader.readBytes(50 * MIB, byteCount - MIB))).toBe(expectedCode);
});

it.each([
  [256 * MIB, 'notBackup'],
  [256 * MIB + 1, 'backupTooLarge'],
])('an empty backup that reports %i bytes gives %s', async (sizeBytes, expectedCode) => {
  const services = await createTestServices();
  services.adapters.fileSystem.getUriSize = async () => sizeBytes;
  services.filePicker.pickedFiles = [createPickedFile('backup.json', '')];
  expect(await getErrorCode(services.backup.pickBackup())).toBe(expectedCode);
});
