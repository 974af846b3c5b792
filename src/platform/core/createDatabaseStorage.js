import { Directory, File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

const DIRECTORY_NAME = 'database';
const FILE_NAME = 'kinora.db';

const OPEN_OPTIONS = {
  useNewConnection: true,
  // FTS5 finalises its own statements at close; finalising them first frees them twice.
  finalizeUnusedStatementsBeforeClosing: false,
};

async function openEncrypted(directoryUri, keyHex) {
  const database = await openDatabaseAsync(FILE_NAME, OPEN_OPTIONS, directoryUri);
  try {
    await database.execAsync(`PRAGMA key = "x'${keyHex}'"`);
    // Plain SQLite ignores PRAGMA key and would store the library unencrypted.
    if (!(await database.getFirstAsync('PRAGMA cipher_version'))) {
      throw new Error('expo-sqlite was built without SQLCipher: useSQLCipher=false');
    }
    return database;
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}

/** @returns {import('../../services/adapters').DatabaseStorage} */
export function createDatabaseStorage(rootDirectory) {
  const getDirectory = () => new Directory(rootDirectory, DIRECTORY_NAME);
  return {
    exists: async () => new File(getDirectory(), FILE_NAME).exists,

    async open(keyHex) {
      const database = await openEncrypted(getDirectory().uri, keyHex);
      return {
        all: (sql, parameters) => database.getAllAsync(sql, parameters),
        run: async (sql, parameters) => ({ changeCount: (await database.runAsync(sql, parameters)).changes }),
        exec: (sql) => database.execAsync(sql),
        close: () => database.closeAsync(),
      };
    },

    // Renaming the directory keeps the database together with its write-ahead log.
    async setAside(suffix) {
      const directory = getDirectory();
      if (directory.exists) directory.rename(`${DIRECTORY_NAME}.${suffix}`);
    },
  };
}
