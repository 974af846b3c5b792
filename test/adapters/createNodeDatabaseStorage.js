import Database from 'better-sqlite3';
import { existsSync, mkdirSync, renameSync } from 'node:fs';
import { join } from 'node:path';

/** better-sqlite3's errors come from another realm, in which Jest does not recognise them as errors. */
function withPlainErrors(task) {
  return async (...parameters) => {
    try {
      return task(...parameters);
    } catch (error) {
      throw new Error(error.message);
    }
  };
}

function createConnection(database) {
  const statements = new Map();
  const prepare = (sql) => statements.get(sql) ?? statements.set(sql, database.prepare(sql)).get(sql);
  return {
    all: withPlainErrors((sql, parameters) => prepare(sql).all(parameters)),
    run: withPlainErrors((sql, parameters) => ({ changeCount: prepare(sql).run(parameters).changes })),
    exec: withPlainErrors((sql) => void database.exec(sql)),
    close: withPlainErrors(() => void database.close()),
  };
}

/**
 * Real SQLite, without the encryption.
 *
 * @returns {import('../../src/services/adapters').DatabaseStorage & { filePath: string }}
 */
export function createNodeDatabaseStorage(rootDirectory) {
  const filePath = join(rootDirectory, 'database', 'kinora.db');
  return {
    filePath,
    exists: async () => existsSync(filePath),

    async open() {
      mkdirSync(join(rootDirectory, 'database'), { recursive: true });
      return createConnection(new Database(filePath));
    },

    async setAside(suffix) {
      renameSync(join(rootDirectory, 'database'), join(rootDirectory, `database.${suffix}`));
    },
  };
}
