// The native side of expo-sqlite on better-sqlite3, after its Swift and Kotlin sources. Nothing is encrypted.
import Database from 'better-sqlite3';

/** What the native side holds. A test reads and sets it, and `resetSqlite` empties it. */
export const sqlite = {};

export function resetSqlite() {
  Object.assign(sqlite, { hasSqlCipher: true, databases: [] });
}

class NativeDatabase {
  connection = new Database(':memory:');
  /** The SQL that was executed or prepared, in order. */
  sources = [];
  openStatements = new Set();

  constructor(path) {
    this.path = path;
    sqlite.databases.push(this);
  }

  async initAsync() {}

  async execAsync(source) {
    this.sources.push(source);
    this.connection.exec(source);
  }

  async prepareAsync(statement, source) {
    this.sources.push(source);
    const isCipherQuery = source === 'PRAGMA cipher_version';
    const sql = isCipherQuery ? `SELECT '4.7.0' AS cipher_version WHERE ${sqlite.hasSqlCipher}` : source;
    statement.prepared = this.connection.prepare(sql);
    this.openStatements.add(statement);
  }

  async closeAsync() {
    if (this.openStatements.size > 0) throw new Error('unable to close due to unfinalized statements');
    this.connection.close();
  }
}

class NativeStatement {
  remainingRows = [];
  lastError = null;

  async runAsync(database, parametersByIndex) {
    const parameters = Object.values(parametersByIndex);
    this.lastError = null;
    try {
      if (!this.prepared.reader)
        return { changes: this.prepared.run(parameters).changes, firstRowValues: [] };
      this.remainingRows = this.prepared.raw().all(parameters);
      return { changes: 0, firstRowValues: this.remainingRows.shift() ?? [] };
    } catch (error) {
      this.lastError = new Error(error.message);
      throw this.lastError;
    }
  }

  async stepAsync() {
    return this.remainingRows.shift() ?? null;
  }

  async getAllAsync() {
    return this.remainingRows.splice(0);
  }

  async getColumnNamesAsync() {
    return this.prepared.reader ? this.prepared.columns().map(({ name }) => name) : [];
  }

  async finalizeAsync(database) {
    database.openStatements.delete(this);
    if (this.lastError) throw this.lastError;
  }
}

export const ExpoSQLite = { NativeDatabase, NativeStatement, ensureDatabasePathExistsAsync: async () => {} };
