import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { AppError } from '../../domain/AppError';

const PROGRESS_INTERVAL_MS = 250;

/** Returns the app's private directory. On iOS, Documents is visible in Files and holds only the viewer's own files. */
export function getPrivateDirectory() {
  return Platform.OS === 'ios'
    ? new Directory(Paths.document.parentDirectory, 'Library', 'Application Support', 'Kinora')
    : new Directory(Paths.document, 'Kinora');
}

/** Opens a handle for one read only, so that an idle reader does not block the ejection of a volume. */
function readFileRange(file, offset, length) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

function getExistingSize(file) {
  if (!file.exists)
    throw new AppError('notFound', `The file does not exist or may not be read: uri=${file.uri}`);
  return file.size;
}

/** The native copy reports no progress and cannot be interrupted: on abort it is left to finish, and then removed. */
function copyFile(source, target, { onProgress, signal }) {
  return new Promise((resolve, reject) => {
    const timer = setInterval(() => onProgress?.(target.size ?? 0), PROGRESS_INTERVAL_MS);
    const abort = () => {
      clearInterval(timer);
      reject(new AppError('cancelled', `The copy was cancelled: uri=${source.uri}`));
    };
    if (signal?.aborted) return abort();
    signal?.addEventListener('abort', abort);
    source
      .copy(target, { overwrite: true })
      .finally(() => {
        clearInterval(timer);
        signal?.removeEventListener('abort', abort);
        if (signal?.aborted && target.exists) target.delete();
      })
      .then(resolve, reject);
  });
}

/** @returns {import('../../services/adapters').FileSystem} */
export function createFileSystem(rootDirectory) {
  const getFile = (path) => new File(rootDirectory, path);

  function prepareTarget(path) {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    getUri: (path) => Paths.join(rootDirectory, path),
    getFreeBytes: async () => Paths.availableDiskSpace,
    getUriSize: async (uri) => getExistingSize(new File(uri)),
    readFile: async (path) => getFile(path).bytes(),
    writeFile: async (path, bytes) => prepareTarget(path).write(bytes),
    move: async (fromPath, toPath) => getFile(fromPath).move(prepareTarget(toPath), { overwrite: true }),
    copyFromUri: async (uri, path, options = {}) => copyFile(new File(uri), prepareTarget(path), options),

    async moveFromUri(uri, path) {
      // Moving a content:// URI would delete the viewer's original.
      if (!uri.startsWith('file:')) throw new Error(`Only a file: URI may be moved: uri=${uri}`);
      await new File(uri).move(prepareTarget(path), { overwrite: true });
    },

    async getSize(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },

    async listNames(path) {
      const directory = new Directory(rootDirectory, path);
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },

    async remove(path) {
      const { exists, isDirectory } = Paths.info(Paths.join(rootDirectory, path));
      if (exists) (isDirectory ? new Directory(rootDirectory, path) : getFile(path)).delete();
    },

    async openAppender(path) {
      const file = prepareTarget(path);
      // iOS opens only an existing file for writing.
      if (!file.exists) file.create();
      const handle = file.open(FileMode.Append);
      return { append: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
    },

    async openReader(uri) {
      const file = new File(uri);
      return {
        sizeBytes: getExistingSize(file),
        readBytes: async (offset, length) => readFileRange(file, offset, length),
        close: async () => {},
      };
    },
  };
}
