const FILE_SYSTEM_WRITES = ['writeFile', 'move', 'remove', 'copyFromUri', 'moveFromUri'];

/**
 * Routes every call that changes a file, the database, the secure store or the backend through
 * `intercept(operationName, runOperation)`.
 */
export function interceptWrites(adapters, intercept) {
  function wrapMethods(target, methodNames) {
    for (const methodName of methodNames) {
      const method = target[methodName];
      target[methodName] = (...parameters) => intercept(methodName, () => method(...parameters));
    }
    return target;
  }

  const { fileSystem, databaseStorage, secureStore, apiTransport } = adapters;
  const { openAppender } = wrapMethods(fileSystem, FILE_SYSTEM_WRITES);
  fileSystem.openAppender = async (path) => wrapMethods(await openAppender(path), ['append']);
  const { open } = databaseStorage;
  databaseStorage.open = async (key) => wrapMethods(await open(key), ['run', 'exec', 'close']);
  wrapMethods(secureStore, ['setItem']);
  apiTransport.intercept = (request, send) => intercept(request.method, send);
}
