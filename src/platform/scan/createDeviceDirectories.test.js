import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { createDeviceDirectories } from './createDeviceDirectories';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-file-system', () => {
  // As in expo-file-system, a name is the last segment of the decoded URI.
  class MockFile {
    size = 10;
    lastModified = 20;
    constructor(uri) {
      this.uri = uri;
      this.name = decodeURIComponent(uri).split('/').findLast(Boolean);
    }
  }
  class MockDirectory extends MockFile {
    static pickDirectoryAsync = jest.fn();
    get exists() {
      return true;
    }
    list() {}
  }
  return { File: MockFile, Directory: MockDirectory, Paths: { document: { uri: 'file:///app/Documents/' } } };
});

const TREE = 'content://com.android.externalstorage.documents/tree';

afterEach(() => jest.restoreAllMocks());

describe('Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
  });

  it.each([
    ['primary%3AMovies%2FOld', 'Old'],
    ['1A2B-3C4D%3A', '1A2B-3C4D'],
  ])('picks the tree %s', async (treeId, name) => {
    Directory.pickDirectoryAsync.mockResolvedValue({ uri: `${TREE}/${treeId}/document/${treeId}/` });
    expect(await createDeviceDirectories().pickDirectory()).toEqual({ uri: `${TREE}/${treeId}`, name });
  });

  it('picks nothing when the picker is dismissed', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' });
    expect(await createDeviceDirectories().pickDirectory()).toBeNull();
  });

  it('refuses a provider with opaque document ids', async () => {
    Directory.pickDirectoryAsync.mockResolvedValue({ uri: 'content://com.example.drive/tree/42/' });
    await expect(createDeviceDirectories().pickDirectory()).rejects.toMatchObject({
      code: 'unsupportedDirectory',
    });
  });

  it.each([
    ['primary%3AMovies', '', 'primary%3AMovies'],
    ['primary%3AMovies', 'A #1/b%.mkv', 'primary%3AMovies%2FA%20%231%2Fb%25.mkv'],
    ['1A2B-3C4D%3A', 'b.mkv', '1A2B-3C4D%3Ab.mkv'],
  ])('in tree %s addresses "%s" by its document id', (treeId, path, documentId) => {
    expect(createDeviceDirectories().getUri(`${TREE}/${treeId}`, path)).toBe(
      `${TREE}/${treeId}/document/${documentId}`,
    );
  });

  it('lists the top of a volume without the volume id in the names', async () => {
    const rootUri = `${TREE}/1A2B-3C4D%3A`;
    jest
      .spyOn(Directory.prototype, 'list')
      .mockReturnValue([
        new File(`${rootUri}/document/1A2B-3C4D%3Ab.mkv`),
        new Directory(`${rootUri}/document/1A2B-3C4D%3ATV/`),
      ]);
    expect(await createDeviceDirectories().listEntries(rootUri, '')).toEqual([
      { name: 'b.mkv', isDirectory: false, sizeBytes: 10, modifiedAt: 20 },
      { name: 'TV', isDirectory: true, sizeBytes: 0, modifiedAt: 0 },
    ]);
  });

  it('gives no listing for a volume that was ejected during it', async () => {
    jest.spyOn(Directory.prototype, 'exists', 'get').mockReturnValueOnce(true).mockReturnValue(false);
    jest.spyOn(Directory.prototype, 'list').mockReturnValue([]);
    expect(await createDeviceDirectories().listEntries(`${TREE}/primary%3AMovies`, '')).toBeNull();
  });
});

describe('iOS', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
  });

  it('has the shared directory and no picker', () => {
    expect(createDeviceDirectories()).toMatchObject({
      sharedDirectoryName: 'Kinora folder in Files',
      pickDirectory: null,
    });
  });

  it('addresses a file below Documents', () => {
    expect(createDeviceDirectories().getUri(null, 'A #1/b%.mkv')).toBe(
      'file:///app/Documents/A%20%231/b%25.mkv',
    );
  });

  it('leaves out the inbox of shared files', async () => {
    const children = [new Directory('file:///app/Documents/Inbox/'), new File('file:///app/Documents/b.mkv')];
    jest.spyOn(Directory.prototype, 'list').mockReturnValue(children);
    expect(await createDeviceDirectories().listEntries(null, '')).toMatchObject([{ name: 'b.mkv' }]);
  });
});
