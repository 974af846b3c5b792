import { bytesToHex } from '@noble/hashes/utils.js';
import pLimit from 'p-limit';
import { AppError } from '../../domain/AppError';
import { getUsableBytes, isDiskFullError } from '../storage/freeSpace';
import { applyMigrations } from './applyMigrations';
import { MIGRATIONS } from './migrations';

const KEY_NAME = 'databaseKey';
const KEY_BYTE_COUNT = 32;

/**
 * What a repository function takes: the database, or the transaction that it is part of.
 *
 * @typedef {object} Executor
 * @property {(sql: string, parameters?: unknown[]) => Promise<object[]>} all
 * @property {(sql: string, parameters?: unknown[]) => Promise<object | null>} get
 * @property {(sql: string, parameters?: unknown[]) => Promise<{ changeCount: number }>} run
 */

/** @returns {Executor} */
function createExecutor(connection) {
  return {
    all: (sql, parameters = []) => connection.all(sql, parameters),
    get: async (sql, parameters = []) => (await connection.all(sql, parameters))[0] ?? null,
    run: (sql, parameters = []) => connection.run(sql, parameters),
    exec: (sql) => connection.exec(sql),
  };
}

async function runInTransaction(executor, task) {
  await executor.exec('BEGIN IMMEDIATE');
  try {
    const result = await task(executor);
    await executor.exec('COMMIT');
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK then fails.
    await executor.exec('ROLLBACK').catch(() => {});
    throw error;
  }
}

/**
 * Creates the one keyed connection and the queue that serialises its statements and transactions. Inside
 * `transaction`, use only the executor that it passes: a call to the database would wait for the transaction.
 */
export function createDatabase(context) {
  const { databaseStorage, fileSystem, secureStore, crypto, clock, migrations = MIGRATIONS } = context;
  const enqueue = pLimit(1);
  let connection = null;
  let executor = null;

  function enqueueTask(task) {
    return enqueue(() => {
      if (!executor) throw new AppError('databaseClosed', 'The database is not open');
      return task();
    });
  }

  async function loadKey() {
    if (await databaseStorage.exists()) {
      const storedKey = await secureStore.getItem(KEY_NAME);
      if (!storedKey)
        throw new AppError('databaseKeyMissing', `The secure store has no item: key=${KEY_NAME}`);
      return storedKey;
    }
    const key = bytesToHex(crypto.getRandomBytes(KEY_BYTE_COUNT));
    await secureStore.setItem(KEY_NAME, key);
    return key;
  }

  async function closeConnection() {
    const openConnection = connection;
    connection = null;
    executor = null;
    await openConnection?.close();
  }

  async function openConnection() {
    if (connection) return;
    try {
      connection = await databaseStorage.open(await loadKey());
      await connection.exec(
        'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON;',
      );
      executor = createExecutor(connection);
      await applyMigrations(executor, migrations, (task) => runInTransaction(executor, task));
    } catch (error) {
      await closeConnection();
      if (error instanceof AppError) throw error;
      // On a full disk SQLite also reports a plain I/O error, when it cannot grow the index of its log.
      const isDiskFull = isDiskFullError(error) || (await getUsableBytes(fileSystem)) === 0;
      const code = isDiskFull ? 'insufficientSpace' : 'databaseUnreadable';
      throw new AppError(code, `Cannot open the database: ${error.message}`, { cause: error });
    }
  }

  async function setAsideDatabase() {
    await closeConnection();
    const suffix = String(clock.now());
    const key = await secureStore.getItem(KEY_NAME);
    if (key) await secureStore.setItem(`${KEY_NAME}.${suffix}`, key);
    await databaseStorage.setAside(suffix);
  }

  return {
    /** Rejects with `databaseKeyMissing`, `databaseTooNew`, `databaseUnreadable` or `insufficientSpace`. */
    open: () => enqueue(openConnection),
    close: () => enqueue(closeConnection),
    /** Keeps the database and its key under other names, so that the next `open` creates an empty one. */
    setAside: () => enqueue(setAsideDatabase),
    all: (sql, parameters) => enqueueTask(() => executor.all(sql, parameters)),
    get: (sql, parameters) => enqueueTask(() => executor.get(sql, parameters)),
    run: (sql, parameters) => enqueueTask(() => executor.run(sql, parameters)),
    transaction: (task) => enqueueTask(() => runInTransaction(executor, task)),
  };
}
