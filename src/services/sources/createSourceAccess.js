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

  return {
    providers: sourceProviders,
    getProvider,

    /**
     * Rejects with `notFound` or `sourcePaused`.
     *
     * @returns {Promise<{
     *   source: import('../database/repositories/sourceRepository').Source,
     *   provider: import('./SourceProvider').SourceProvider,
     *   connection: import('./SourceProvider').SourceConnection,
     * }>}
     */
    async openSource(sourceId) {
      const source = await findSource(database, sourceId);
      if (!source) throw new AppError('notFound', `No such source: sourceId=${sourceId}`);
      if (source.isPaused) throw new AppError('sourcePaused', `The source is paused: sourceId=${sourceId}`);
      const credentials = JSON.parse(await secureStore.getItem(getCredentialsKey(sourceId)));
      return {
        source,
        provider: getProvider(source.type),
        connection: { config: source.config, credentials },
      };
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
