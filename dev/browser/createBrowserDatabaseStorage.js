const DATABASE_PATH = 'kinora.db';
const SAVE_DELAY_MS = 100;

async function loadDatabase(sqlite, blob) {
  const database = new sqlite.oo1.DB();
  if (blob) {
    const { capi, wasm } = sqlite;
    const pointer = wasm.allocFromTypedArray(new Uint8Array(await blob.arrayBuffer()));
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    database.checkRc(capi.sqlite3_deserialize(database, 'main', pointer, blob.size, blob.size, flags));
  }
  return database;
}

/** Returns the `databaseStorage` adapter: unencrypted SQLite in memory, saved to the blob store after writes. */
export function createBrowserDatabaseStorage(blobStore) {
  let sqlite = null;
  let database = null;
  let saveTimeoutId = null;

  function save() {
    clearTimeout(saveTimeoutId);
    const isOutsideTransaction = database && sqlite.capi.sqlite3_get_autocommit(database);
    if (isOutsideTransaction)
      blobStore.set(DATABASE_PATH, new Blob([sqlite.capi.sqlite3_js_db_export(database)]));
  }

  function execute(sql, parameters = []) {
    const previousChangeCount = database.changes(true);
    const rows = database.exec({
      sql,
      bind: parameters.length > 0 ? parameters : undefined,
      rowMode: 'object',
      returnValue: 'resultRows',
    });
    if (sql === 'COMMIT' || database.changes(true) !== previousChangeCount) {
      clearTimeout(saveTimeoutId);
      saveTimeoutId = setTimeout(save, SAVE_DELAY_MS);
    }
    return rows;
  }

  return {
    save,
    exists: async () => Boolean(blobStore.get(DATABASE_PATH)),
    async open() {
      sqlite = await window.sqliteModule;
      database = await loadDatabase(sqlite, blobStore.get(DATABASE_PATH));
      return {
        all: async (sql, parameters) => execute(sql, parameters).map((row) => ({ ...row })),
        async run(sql, parameters) {
          execute(sql, parameters);
          return { changeCount: database.changes() };
        },
        exec: async (sql) => void execute(sql),
        async close() {
          save();
          database.close();
          database = null;
        },
      };
    },
    async setAside(suffix) {
      blobStore.set(`${DATABASE_PATH}.${suffix}`, blobStore.get(DATABASE_PATH));
      blobStore.delete(DATABASE_PATH);
    },
  };
}
