import { AppError } from '../../domain/AppError';
import { findSource, updateSource } from '../database/repositories/sourceRepository';

const getCredentialsKey = (sourceId) => `source.${sourceId}`;

/** Joins a stored source with its provider and its credentials. */
export function createSourceAccess({ database, secureStore, sourceProviders, changes }) {
  function getProvider(type) {
    const provider = sourceProviders.find((candidate) => candidate.type === type);
    if (!provider) throw new AppError('unreachable', `No SourceProvider was handed in: type=${type}`);
    return provider;
  }

  /**
   * Rejects with `notFound`.
   *
   * @returns {Promise<{
   *   source: import('../database/repositories/sourceRepository').Source,
   *   provider: import('./SourceProvider').SourceProvider,
   *   connection: import('./SourceProvider').SourceConnection,
   * }>}
   */
  async function loadSource(sourceId) {
    const source = await findSource(database, sourceId);
    if (!source) throw new AppError('notFound', `No such source: sourceId=${sourceId}`);
    const credentials = JSON.parse(await secureStore.getItem(getCredentialsKey(sourceId)));
    return { source, provider: getProvider(source.type), connection: { config: source.config, credentials } };
  }

  return {
    providers: sourceProviders,
    getProvider,
    loadSource,

    /** Like `loadSource`, for reading the source's files: it also rejects with `sourcePaused`. */
    async openSource(sourceId) {
      const access = await loadSource(sourceId);
      if (access.source.isPaused)
        throw new AppError('sourcePaused', `The source is paused: sourceId=${sourceId}`);
      return access;
    },

    /** Removes the stored credentials if `credentials` is null. */
    saveCredentials(sourceId, credentials) {
      const key = getCredentialsKey(sourceId);
      return credentials
        ? secureStore.setItem(key, JSON.stringify(credentials))
        : secureStore.removeItem(key);
    },

    async setStatus(sourceId, status) {
      await updateSource(database, sourceId, { status });
      changes.emit('sources');
      changes.emit('library');
    },
  };
}
