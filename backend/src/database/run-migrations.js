import path from 'node:path';
import { runner } from 'node-pg-migrate';

/** Applies pending migrations in one transaction and resolves to their names. Concurrent calls queue. */
export async function runMigrations(databaseUrl) {
  const migrations = await runner({
    databaseUrl,
    dir: path.join(import.meta.dirname, '../../migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
  return migrations.map((migration) => migration.name);
}
