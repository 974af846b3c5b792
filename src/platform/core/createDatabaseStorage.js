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

/**
 * Each statement is prepared once: preparing and finalising are two more round trips to the native thread. A statement
 * has one cursor, so the caller must not overlap calls, and must pass `run` no statement that returns rows.
 *
 * @returns {import('../../services/adapters').DatabaseConnection}
 */
function createConnection(database) {
  const statements = new Map();

  async function executeStatement(sql, parameters) {
    if (!statements.has(sql)) statements.set(sql, await database.prepareAsync(sql));
    return statements.get(sql).executeAsync(parameters);
  }

  return {
    all: async (sql, parameters) => (await executeStatement(sql, parameters)).getAllAsync(),
    run: async (sql, parameters) => ({ changeCount: (await executeStatement(sql, parameters)).changes }),
    exec: (sql) => database.execAsync(sql),

    async close() {
      // Finalising always frees the statement, and then repeats the error of its last execution.
      await Promise.allSettled([...statements.values()].map((statement) => statement.finalizeAsync()));
      await database.closeAsync();
    },
  };
}

/** @returns {import('../../services/adapters').DatabaseStorage} */
export function createDatabaseStorage(rootDirectory) {
  const getDirectory = () => new Directory(rootDirectory, DIRECTORY_NAME);
  return {
    exists: async () => new File(getDirectory(), FILE_NAME).exists,

    open: async (keyHex) => createConnection(await openEncrypted(getDirectory().uri, keyHex)),

    // Renaming the directory keeps the database together with its write-ahead log.
    async setAside(suffix) {
      const directory = getDirectory();
      if (directory.exists) directory.rename(`${DIRECTORY_NAME}.${suffix}`);
    },
  };
}
