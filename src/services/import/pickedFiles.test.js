import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createTestServices } from '../../../test/createTestServices';
import { exportBackupText } from '../../../test/factories/backup';
import { createPickedFile, importVideo } from '../../../test/factories/library';

const PICKS = [
  [
    'poster',
    'fileTooLarge',
    async (services) => services.fixMatch.pickPoster((await importVideo(services, 'a.mp4')).titleId),
  ],
  ['backup', 'backupTooLarge', (services) => services.backup.pickBackup()],
];

describe.each(PICKS)('a picked %s', (_, tooLargeCode, pickFile) => {
  async function createPick(isTemporaryCopy) {
    const services = await createTestServices();
    const file = { ...createPickedFile('picked.png', await exportBackupText(services)), isTemporaryCopy };
    services.filePicker.pickedFiles = [file];
    return { services, file, isPresent: () => existsSync(fileURLToPath(file.uri)) };
  }

  it("is removed if it is the picker's temporary copy", async () => {
    const { services, isPresent } = await createPick(true);
    await pickFile(services);
    expect(isPresent()).toBe(false);
  });

  it('is also removed if that copy is refused', async () => {
    const { services, file, isPresent } = await createPick(true);
    const { getUriSize } = services.adapters.fileSystem;
    services.adapters.fileSystem.getUriSize = async (uri) => (uri === file.uri ? 2 ** 30 : getUriSize(uri));
    await expect(pickFile(services)).rejects.toMatchObject({ code: tooLargeCode });
    expect(isPresent()).toBe(false);
  });

  it('stays if it is the original', async () => {
    const { services, isPresent } = await createPick(false);
    await pickFile(services);
    expect(isPresent()).toBe(true);
  });
});

it.each([
  ['Low Tide.nfo', '<movie><title>Cut short', 'invalidNfo'],
  ['Low Tide.nfo', 'Release notes', 'invalidNfo'],
  ['Low Tide-poster.jpg', '<html>Not found</html>', 'damagedImage'],
])('refuses %s that holds "%s" with %s', async (path, content, code) => {
  const services = await createTestServices();
  const { failed } = await services.importer.importFiles([createPickedFile(path, content)]);
  expect([failed, await services.adapters.fileSystem.listNames('media')]).toMatchObject([
    [{ path, code }],
    [],
  ]);
});

it('keeps only the later of two subtitle files with one name, size and time', async () => {
  const services = await createTestServices({ clock: { now: () => 1 } });
  const { fileId } = await importVideo(services, 'Low Tide.mp4');
  for (const text of ['old', 'new'])
    await services.importer.importFiles([createPickedFile('Low Tide.srt', text)]);
  const [sidecar] = await services.mediaAccess.listSubtitleFiles(fileId);
  expect(Buffer.from(await services.mediaAccess.readSidecar(sidecar)).toString()).toBe('new');
  // The video, the subtitle file and a label for each.
  expect(await services.adapters.fileSystem.listNames('media')).toHaveLength(4);
});
