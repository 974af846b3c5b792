import { AppError } from '../../domain/AppError';
import { getFileType, isSystemName } from '../../domain/fileTypes';
import { runInBackground } from '../backgroundTasks';
import {
  findSource,
  insertSource,
  listSources,
  updateSource,
} from '../database/repositories/sourceRepository';
import { listAllEntries } from './listAllEntries';

/** Returns whether two sources name the same directory of the same storage. */
export function isSameSource(left, right) {
  const getKey = ({ type, config, rootDirectory }) => JSON.stringify([type, config, rootDirectory]);
  return getKey(left) === getKey(right);
}

/**
 * Adds sources and changes what they connect to. Between authorization and the choice of a root directory, the
 * connection is a draft in memory: nothing is stored for a flow that the viewer abandons, and no secret enters the
 * navigation state.
 */
export function createSourceSetup({ database, sourceAccess, sourceLimits, scanner, crypto, clock, changes }) {
  /** @type {{ sourceId?: string, provider: object, label?: string, config: object, credentials: ?object } | null} */
  let draft = null;

  function getDraft() {
    if (!draft) throw new AppError('noDraft', 'No source is being set up');
    return draft;
  }

  async function assertUnique(candidate) {
    const duplicate = (await listSources(database)).find(
      (source) => source.id !== candidate.id && isSameSource(source, candidate),
    );
    if (duplicate)
      throw new AppError('duplicateSource', `The directory is already a source: sourceId=${duplicate.id}`);
  }

  /** Stores the draft with `rootDirectory` and starts its scan. Resolves to the source's id. */
  async function saveDraft(rootDirectory) {
    const { sourceId, provider, label, config, credentials } = getDraft();
    const { type, category } = provider;
    const id = sourceId ?? crypto.createUuid();
    await assertUnique({ id, type, config, rootDirectory });
    if (sourceId) await scanner.cancelScan(sourceId);
    else await sourceLimits.assertCanAdd(category);

    await sourceAccess.saveCredentials(id, credentials);
    if (sourceId) await updateSource(database, id, { config, rootDirectory, status: 'ok' });
    else
      await insertSource(database, {
        id,
        type,
        category,
        label,
        config,
        rootDirectory,
        createdAt: clock.now(),
      });
    draft = null;
    changes.emit('sources');
    changes.emit('library');
    if (!(await findSource(database, id)).isPaused) runInBackground(scanner.scanSource(id));
    return id;
  }

  /** An empty password in the form of a stored server means "unchanged". */
  function fillInPassword(input, storedCredentials) {
    if (!input?.username || input.password) return input;
    return { ...input, password: storedCredentials?.password ?? '' };
  }

  return {
    saveDraft,

    /** Runs the provider's consent flow or sign-in for a new source. Resolves to false if the viewer cancels. */
    async authorizeDraft(type, input) {
      const provider = sourceAccess.getProvider(type);
      await sourceLimits.assertCanAdd(provider.category);
      const authorization = await provider.authorizeSource(input);
      draft = authorization && { ...authorization, provider };
      return draft !== null;
    },

    /** Makes a stored source the draft, to choose another root directory for it. */
    async openDraft(sourceId) {
      const { provider, connection } = await sourceAccess.loadSource(sourceId);
      draft = { ...connection, sourceId, provider };
    },

    /** Resolves to the subdirectories, then the videos, of a directory of the draft. */
    async listDraftDirectory(path) {
      const { provider, config, credentials } = getDraft();
      const nameCollator = new Intl.Collator(undefined, { numeric: true });
      return (await listAllEntries(provider, { config, credentials }, path))
        .filter(
          ({ name, isDirectory }) => !isSystemName(name) && (isDirectory || getFileType(name) === 'video'),
        )
        .sort(
          (left, right) =>
            right.isDirectory - left.isDirectory || nameCollator.compare(left.name, right.name),
        );
    },

    /**
     * Authorizes a stored source again, at a new address or with a new password if `input` has one. Its library
     * stays as it is, and a failure changes nothing.
     *
     * @returns {Promise<'connected' | 'cancelled' | 'needsDirectory'>} `needsDirectory` if its root directory is
     *   not there; the source is then the draft.
     */
    async reconnectSource(sourceId, input) {
      const { source, provider, connection } = await sourceAccess.loadSource(sourceId);
      const authorization = await provider.authorizeSource(fillInPassword(input, connection.credentials));
      if (!authorization) return 'cancelled';
      draft = { ...authorization, sourceId, provider };
      try {
        await provider.listDirectory(authorization, source.rootDirectory);
      } catch (error) {
        if (error.code === 'notFound') return 'needsDirectory';
        throw error;
      }
      await saveDraft(source.rootDirectory);
      return 'connected';
    },

    /** Resolves to what the form of a stored server shows; never to the password. */
    async getServerLogin(sourceId) {
      const { config, credentials } = (await sourceAccess.loadSource(sourceId)).connection;
      return {
        address: config.url,
        username: credentials?.username ?? '',
        hasPassword: Boolean(credentials?.password),
      };
    },
  };
}
