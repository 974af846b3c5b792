import { AppError } from '../../domain/AppError';

/**
 * Runs the migrations that the database lacks. Each commits together with its version number, so that an
 * interrupted upgrade continues at the next launch.
 *
 * @param {string[]} migrations SQL scripts; the script at index 0 produces version 1.
 */
export async function applyMigrations(executor, migrations, runInTransaction) {
  const { user_version: storedVersion } = await executor.get('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new AppError(
      'databaseTooNew',
      `The database is from a later release: version=${storedVersion}, supportedVersion=${migrations.length}`,
    );
  }
  for (let version = storedVersion + 1; version <= migrations.length; version += 1) {
    await runInTransaction(() =>
      executor.exec(`${migrations[version - 1]}; PRAGMA user_version = ${version};`),
    );
  }
}
