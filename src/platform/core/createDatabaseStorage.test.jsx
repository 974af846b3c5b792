import '../../../test/phone/nativeModules';

import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { sqlite } from '../../../test/phone/sqliteSimulator';
import { createDatabaseStorage } from './createDatabaseStorage';
import { getPrivateDirectory } from './createFileSystem';

const KEY_HEX = 'ab'.repeat(32);
const INSERT_NOTE = 'INSERT INTO notes VALUES (?)';

const createStorage = () => createDatabaseStorage(getPrivateDirectory());

async function openNotes() {
  const connection = await createStorage().open(KEY_HEX);
  await connection.exec('CREATE TABLE notes (text TEXT UNIQUE)');
  return connection;
}

it('opens the database in the private directory', async () => {
  await openNotes();
  expect(sqlite.databases[0].path).toBe(
    Platform.OS === 'ios'
      ? 'file:///mock/Library/Application%20Support/Kinora/database/kinora.db'
      : 'file:///mock/document/Kinora/database/kinora.db',
  );
});

it('sets the key before any other statement', async () => {
  await openNotes();
  expect(sqlite.databases[0].sources[0]).toBe(`PRAGMA key = "x'${KEY_HEX}'"`);
});

it('refuses a build without SQLCipher', async () => {
  sqlite.hasSqlCipher = false;
  await expect(createStorage().open(KEY_HEX)).rejects.toThrow('without SQLCipher');
});

it('returns all rows, by column name', async () => {
  const connection = await openNotes();
  await connection.run(INSERT_NOTE, ['first']);
  await connection.run(INSERT_NOTE, [null]);
  expect(await connection.all('SELECT text FROM notes ORDER BY rowid', [])).toEqual([
    { text: 'first' },
    { text: null },
  ]);
});

it('returns the number of changed rows', async () => {
  const connection = await openNotes();
  expect(await connection.run(INSERT_NOTE, ['first'])).toEqual({ changeCount: 1 });
});

it('prepares a repeated statement once', async () => {
  const connection = await openNotes();
  await connection.run(INSERT_NOTE, ['first']);
  await connection.run(INSERT_NOTE, ['second']);
  expect(sqlite.databases[0].sources.filter((source) => source === INSERT_NOTE)).toHaveLength(1);
});

it('closes after a statement has failed', async () => {
  const connection = await openNotes();
  await connection.run(INSERT_NOTE, ['first']);
  await expect(connection.run(INSERT_NOTE, ['first'])).rejects.toThrow('UNIQUE');
  await connection.close();
  expect(sqlite.databases[0].connection.open).toBe(false);
});

it('sets the database aside together with its write-ahead log', async () => {
  const fileNames = ['kinora.db', 'kinora.db-wal'];
  for (const name of fileNames)
    new File(getPrivateDirectory(), 'database', name).create({ intermediates: true });
  await createStorage().setAside('7');
  const keptNames = fileNames.filter((name) => new File(getPrivateDirectory(), 'database.7', name).exists);
  expect([await createStorage().exists(), keptNames]).toEqual([false, fileNames]);
});
