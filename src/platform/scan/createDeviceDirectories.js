import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { AppError } from '../../domain/AppError';
import { createYielder } from '../../services/scan/createYielder';

/**
 * The Storage Access Framework provider of internal storage, SD cards and USB drives. Its document
 * ids are `volume:path`. Other providers use opaque ids, and expo-file-system derives a file's name
 * from its id, so their videos could not be named.
 */
const STORAGE_TREE_URI = /^content:\/\/com\.android\.externalstorage\.documents\/tree\/([^/]+)/;

/** iOS puts temporary copies of shared files here, and the app imports them. */
const SHARE_INBOX_NAME = 'Inbox';

async function pickDirectory() {
  const directory = await Directory.pickDirectoryAsync().catch((cause) => {
    if (cause.code !== 'ERR_PICKER_CANCELLED') throw cause;
    return null;
  });
  if (!directory) return null;
  const [treeUri, encodedTreeId] = STORAGE_TREE_URI.exec(directory.uri) ?? [];
  if (!treeUri) {
    throw new AppError('unsupportedDirectory', `Directory is not on a storage volume: uri=${directory.uri}`);
  }
  return { uri: treeUri, name: decodeURIComponent(encodedTreeId).split(/[:/]/).findLast(Boolean) };
}

function getDocumentUri(treeUri, path) {
  const treeId = decodeURIComponent(STORAGE_TREE_URI.exec(treeUri)[1]);
  const separator = path === '' || treeId.endsWith(':') ? '' : '/';
  return `${treeUri}/document/${encodeURIComponent(treeId + separator + path)}`;
}

/** The address of Documents changes when iOS updates the app, so it is never stored. */
function getUri(rootUri, path) {
  if (rootUri) return getDocumentUri(rootUri, path);
  return Paths.document.uri + path.split('/').map(encodeURIComponent).join('/');
}

/** At the top of a volume the last segment of an id is `volume:name`. */
function getEntryName(child, rootUri, path) {
  const isVolumeTop = path === '' && /%3A$/i.test(rootUri ?? '');
  return isVolumeTop ? child.name.slice(child.name.indexOf(':') + 1) : child.name;
}

async function listEntries(rootUri, path) {
  const directory = new Directory(getUri(rootUri, path));
  if (!directory.exists) return null;

  // Each property is a synchronous call, on Android into another process.
  const yieldIfDue = createYielder();
  const entries = [];
  for (const child of directory.list()) {
    const isDirectory = child instanceof Directory;
    if (!rootUri && path === '' && child.name === SHARE_INBOX_NAME) continue;
    entries.push({
      name: getEntryName(child, rootUri, path),
      isDirectory,
      sizeBytes: isDirectory ? 0 : (child.size ?? 0),
      modifiedAt: isDirectory ? 0 : (child.lastModified ?? 0),
    });
    await yieldIfDue();
  }
  // Android answers with an empty list, not an error, when the volume is ejected during the query.
  return directory.exists ? entries : null;
}

/** @returns {import('../../services/scan/scanAdapters').DeviceDirectories} */
export function createDeviceDirectories() {
  const isAndroid = Platform.OS === 'android';
  return {
    sharedDirectoryName: isAndroid ? null : 'Kinora folder in Files',
    pickDirectory: isAndroid ? pickDirectory : null,
    getUri,
    listEntries,
  };
}
