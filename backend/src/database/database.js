import { Dependencies, Injectable, Logger } from '@nestjs/common';
import pg from 'pg';
import { ApiError } from '../common/api-error.js';
import { CONFIG } from '../config/config.module.js';

const CONNECTION_TIMEOUT_MS = 5_000;
const QUERY_TIMEOUT_MS = 15_000;
// Connection exception, transaction rollback, insufficient resources, operator intervention.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)/;

/**
 * @typedef {object} Executor The database or one of its transactions.
 * @property {(sql: string, parameters?: unknown[]) => Promise<object[]>} query Resolves to the rows.
 */

/** The connection pool. A lost connection fails its request with 503, and the next request reconnects. */
@Injectable()
@Dependencies(CONFIG)
export class Database {
  logger = new Logger(Database.name);
  statementNames = new Map();

  constructor(config) {
    this.pool = new pg.Pool({
      connectionString: config.DATABASE_URL,
      max: config.DATABASE_POOL_SIZE,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
      keepAlive: true,
    });
    // An 'error' event without a listener ends the process. The pool emits it for idle
    // connections, and a checked-out client for its own.
    const logDisconnection = (error) => this.logger.warn(`Connection lost: ${error.message}`);
    this.pool.on('error', logDisconnection);
    this.pool.on('connect', (client) => client.on('error', logDisconnection));
  }

  /** Runs `sql` as a prepared statement and resolves to its rows. `sql` must be a constant. */
  query(sql, parameters) {
    return this.execute(this.pool, sql, parameters);
  }

  /** Calls `callback` with an {@link Executor}; commits if it resolves and rolls back if it rejects. */
  async runTransaction(callback) {
    const client = await this.pool.connect().catch((error) => this.throwError(error));
    const transaction = { query: (sql, parameters) => this.execute(client, sql, parameters) };
    let isBroken = false;
    try {
      await transaction.query('BEGIN');
      const result = await callback(transaction);
      await transaction.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(() => (isBroken = true));
      throw error;
    } finally {
      client.release(isBroken);
    }
  }

  async execute(connection, sql, parameters) {
    if (!this.statementNames.has(sql)) this.statementNames.set(sql, `statement_${this.statementNames.size}`);
    try {
      const { rows } = await connection.query({
        name: this.statementNames.get(sql),
        text: sql,
        values: parameters,
      });
      return rows;
    } catch (error) {
      this.throwError(error);
    }
  }

  throwError(error) {
    if (error instanceof pg.DatabaseError && !TRANSIENT_SQLSTATE_PATTERN.test(error.code)) throw error;
    this.logger.error(`Database unavailable: ${error.message || error.code}`);
    throw new ApiError(503, 'unavailable', 'The database is unavailable');
  }

  async onApplicationShutdown() {
    await this.pool.end();
  }
}
