import { readFileSync, writeFileSync } from 'node:fs';
import { addCleanup } from '../../../test/cleanup';
import { createTestAdapters } from '../../../test/createTestServices';
import { createDatabase } from './createDatabase';

const FIRST_MIGRATION = 'CREATE TABLE notes (text TEXT)';

function createTestDatabase(adapters, migrations = [FIRST_MIGRATION]) {
  const database = createDatabase({ ...adapters, migrations });
  addCleanup(database.close);
  return database;
}

/** Returns the adapters of a closed database that holds one row. */
async function createStoredDatabase() {
  const adapters = createTestAdapters();
  const database = createTestDatabase(adapters);
  await database.open();
  await database.run("INSERT INTO notes VALUES ('kept')");
  await database.close();
  return adapters;
}

describe('open', () => {
  it('opens an existing database with the key that created it', async () => {
    const adapters = await createStoredDatabase();
    const key = await adapters.secureStore.getItem('databaseKey');
    const open = jest.spyOn(adapters.databaseStorage, 'open');
    await createTestDatabase(adapters).open();
    expect(open.mock.calls).toEqual([[key]]);
  });

  it('generates no key for a database whose key is missing', async () => {
    const adapters = await createStoredDatabase();
    adapters.secureStore.items.clear();
    await expect(createTestDatabase(adapters).open()).rejects.toMatchObject({ code: 'databaseKeyMissing' });
    expect(adapters.secureStore.items.size).toBe(0);
  });

  it('leaves an unreadable database as it is', async () => {
    const adapters = await createStoredDatabase();
    writeFileSync(adapters.databaseStorage.filePath, 'not a database, but possibly recoverable');
    await expect(createTestDatabase(adapters).open()).rejects.toMatchObject({ code: 'databaseUnreadable' });
    expect(readFileSync(adapters.databaseStorage.filePath, 'utf8')).toBe(
      'not a database, but possibly recoverable',
    );
  });

  it('reports an I/O error on a full disk as a lack of space, not as damage', async () => {
    const adapters = await createStoredDatabase();
    jest.spyOn(adapters.databaseStorage, 'open').mockRejectedValue(new Error('disk I/O error'));
    jest.spyOn(adapters.fileSystem, 'getFreeBytes').mockResolvedValue(0);
    await expect(createTestDatabase(adapters).open()).rejects.toMatchObject({ code: 'insufficientSpace' });
  });

  it('refuses a database from a later release', async () => {
    const database = createTestDatabase(await createStoredDatabase(), []);
    await expect(database.open()).rejects.toMatchObject({ code: 'databaseTooNew' });
  });

  it('applies a later migration and keeps the rows', async () => {
    const database = createTestDatabase(await createStoredDatabase(), [
      FIRST_MIGRATION,
      'ALTER TABLE notes ADD color TEXT',
    ]);
    await database.open();
    expect(await database.all('SELECT * FROM notes')).toEqual([{ text: 'kept', color: null }]);
  });

  it('undoes all of a migration that fails', async () => {
    const adapters = await createStoredDatabase();
    await expect(
      createTestDatabase(adapters, [FIRST_MIGRATION, 'DELETE FROM notes; INVALID']).open(),
    ).rejects.toThrow();
    const database = createTestDatabase(adapters);
    await database.open();
    expect(await database.all('SELECT * FROM notes')).toEqual([{ text: 'kept' }]);
  });
});

it('keeps a concurrent statement out of a transaction that rolls back', async () => {
  const database = createTestDatabase(await createStoredDatabase());
  await database.open();
  const failing = database.transaction(async (transaction) => {
    await transaction.run("INSERT INTO notes VALUES ('undone')");
    throw new Error('Failure inside the transaction');
  });
  await Promise.allSettled([failing, database.run("INSERT INTO notes VALUES ('concurrent')")]);
  expect(await database.all('SELECT * FROM notes')).toEqual([{ text: 'kept' }, { text: 'concurrent' }]);
});

it('keeps the key of a database that is set aside', async () => {
  const adapters = await createStoredDatabase();
  const key = await adapters.secureStore.getItem('databaseKey');
  const database = createTestDatabase(adapters);
  await database.setAside();
  await database.open();
  expect([...adapters.secureStore.items.values()]).toEqual([expect.not.stringMatching(key), key]);
});
