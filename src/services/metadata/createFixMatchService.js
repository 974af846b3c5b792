import { AppError } from '../../domain/AppError';
import { MAX_SIDECAR_BYTES } from '../../domain/fileTypes';
import { createTitleIdentity, deriveProviderItemId } from '../../domain/library/identity';
import { getSegmentKey, listPredecessors } from '../../domain/library/predecessors';
import { titleEditSchema } from '../../domain/library/titleEdit';
import { getSortName } from '../../domain/naming/getSortName';
import { getExtension } from '../../domain/paths';
import { listMediaFilesOfTitle, updateMediaFile } from '../database/repositories/mediaFileRepository';
import { loadMetadataLayers, queueLookups } from '../database/repositories/metadataRepository';
import { listTitleIdsByItemIds } from '../database/repositories/titleKeyRepository';
import { listTitlesByNamePart } from '../database/repositories/titleListRepository';
import { findTitleHeader, updateTitle } from '../database/repositories/titleRepository';

const LIBRARY_RESULT_COUNT = 20;

/**
 * A result of the searchable provider, which has a `providerId`, or a title of the library, which has a `titleId`.
 *
 * @typedef {{ providerId?: string, titleId?: string, kind: string, name: string, year: ?number, overview: ?string, posterUri: ?string }} MatchCandidate
 */

function selectWithPredecessors(fileId, titleFiles) {
  const file = titleFiles.find(({ id }) => id === fileId);
  if (!file) throw new AppError('notFound', `The title has no such file: fileId=${fileId}`);
  return [file, ...listPredecessors(file, titleFiles)];
}

/** The viewer's corrections, which no scan or lookup overrides. Each resolves to the id of the resulting title. */
export function createFixMatchService(context) {
  const {
    database,
    fileSystem,
    filePicker,
    importStore,
    crypto,
    metadataProvider,
    metadataWriter,
    titleLinker,
    titleCards,
    settings,
    changes,
  } = context;
  const getLanguage = () => settings.store.getState().metadataLanguage;

  async function loadTitle(executor, titleId) {
    const title = await findTitleHeader(executor, titleId);
    if (!title) throw new AppError('notFound', `No such title: titleId=${titleId}`);
    return title;
  }

  /** Runs `task`, which resolves to results of `writeLayer`; the first is the resulting title. */
  async function commitCorrection(task) {
    const [titleId] = await metadataWriter.commitWrites(task);
    changes.emit('lookups');
    return titleId;
  }

  /** Makes `files` part of `title`. Files that become episodes without given numbers follow the season's last one. */
  async function placeFiles(transaction, files, title, { seasonNumber = null, episodeNumber = null } = {}) {
    const season = seasonNumber ?? 1;
    const seasonFiles = (await listMediaFilesOfTitle(transaction, title.id)).filter(
      (file) => file.seasonNumber === season,
    );
    let nextNumber = episodeNumber ?? Math.max(0, ...seasonFiles.flatMap((file) => file.episodeNumbers)) + 1;
    const numbersBySegment = new Map();
    for (const file of files) {
      const link = { titleId: title.id, isLinkManual: true, extraType: null, ownerNameKey: null };
      if (title.kind !== 'series')
        Object.assign(link, { seasonNumber: null, episodeNumbers: [], airDate: null });
      else if (file.seasonNumber === null || episodeNumber !== null) {
        const segmentKey = getSegmentKey(file);
        if (!numbersBySegment.has(segmentKey)) {
          const isSameEpisode = file.episodeNumbers[0] === nextNumber;
          numbersBySegment.set(segmentKey, isSameEpisode ? file.episodeNumbers : [nextNumber++]);
        }
        Object.assign(link, {
          seasonNumber: season,
          episodeNumbers: numbersBySegment.get(segmentKey),
          airDate: null,
        });
      }
      await updateMediaFile(transaction, file.id, link);
    }
  }

  /** Moves `files` from `title` into the existing `target`. */
  async function moveFiles(transaction, files, title, target, numbers) {
    await placeFiles(transaction, files, target, numbers);
    await titleLinker.retireTitleIfEmpty(transaction, title.id, target.id);
    await queueLookups(transaction, [target.id], 'local');
    return [{ titleId: target.id }, { titleId: title.id }];
  }

  async function moveTitle(transaction, title, targetId, numbers) {
    const files = await listMediaFilesOfTitle(transaction, title.id);
    return moveFiles(transaction, files, title, await loadTitle(transaction, targetId), numbers);
  }

  async function changeKind(transaction, title, kind, numbers) {
    if (title.kind === kind && !Number.isInteger(numbers.episodeNumber)) return;
    await updateTitle(transaction, title.id, { kind });
    await placeFiles(
      transaction,
      await listMediaFilesOfTitle(transaction, title.id),
      { ...title, kind },
      numbers,
    );
  }

  async function updateManualLayer(transaction, titleId, patch) {
    const { manual } = await loadMetadataLayers(transaction, titleId);
    return metadataWriter.writeLayer(transaction, {
      titleId,
      origin: 'manual',
      metadata: { ...manual, ...patch },
    });
  }

  async function applyEdit(transaction, { titleId, fileId }, edit) {
    const title = await loadTitle(transaction, titleId);
    const allFiles = await listMediaFilesOfTitle(transaction, titleId);
    const files = fileId ? selectWithPredecessors(fileId, allFiles) : allFiles;
    const identity = createTitleIdentity(edit);
    const isSameTitle = ['kind', 'name', 'year'].every((field) => title[field] === edit[field]);
    const targetId = isSameTitle ? titleId : await titleLinker.findTitleId(transaction, identity);

    if (targetId && (targetId !== titleId || files.length < allFiles.length)) {
      return moveFiles(transaction, files, title, await loadTitle(transaction, targetId), edit);
    }
    if (files.length < allFiles.length) {
      const newTitle = await loadTitle(
        transaction,
        await titleLinker.resolveTitle(transaction, identity, files[0]),
      );
      return moveFiles(transaction, files, title, newTitle, edit);
    }
    const isOneSegment = new Set(files.map(getSegmentKey)).size === 1;
    await changeKind(transaction, title, edit.kind, isOneSegment || title.kind !== edit.kind ? edit : {});
    await titleLinker.addName(transaction, titleId, identity);
    await updateTitle(transaction, titleId, { parsedYear: edit.year });
    return [await updateManualLayer(transaction, titleId, { name: edit.name, year: edit.year })];
  }

  return {
    /** False in a build without a searchable provider: `searchCandidates` then finds the library's own titles. */
    canSearchOnline: Boolean(metadataProvider),

    /** @returns {Promise<MatchCandidate[]>} Rejects with `unreachable`. */
    async searchCandidates({ titleId, text }) {
      const results = metadataProvider
        ? await metadataProvider.searchTitles({ text, language: getLanguage() })
        : (await listTitlesByNamePart(database, { sortName: getSortName(text), limit: LIBRARY_RESULT_COUNT }))
            .filter(({ id }) => id !== titleId)
            .map(({ id, ...title }) => ({ ...title, titleId: id }));
      return results.map(({ poster, ...result }) => ({
        ...result,
        posterUri: titleCards.getArtworkUri(poster),
      }));
    },

    /**
     * @param {MatchCandidate} candidate
     * @param {{ seasonNumber?: number, episodeNumber?: number }} [numbers] For a video that becomes an episode.
     */
    async chooseCandidate(titleId, candidate, numbers = {}) {
      const title = await loadTitle(database, titleId);
      if (candidate.titleId) {
        return commitCorrection((transaction) => moveTitle(transaction, title, candidate.titleId, numbers));
      }
      const metadata = await metadataProvider.getMetadata({
        title,
        providerId: candidate.providerId,
        language: getLanguage(),
      });
      return commitCorrection(async (transaction) => {
        const [ownerId = titleId] = await listTitleIdsByItemIds(transaction, [
          deriveProviderItemId(candidate.providerId),
        ]);
        if (ownerId === titleId) await changeKind(transaction, title, candidate.kind, numbers);
        else await moveTitle(transaction, title, ownerId, numbers);
        return [
          await metadataWriter.writeLayer(transaction, { titleId: ownerId, origin: 'manual', metadata }),
        ];
      });
    },

    /**
     * Sets kind, name and year, and for one file also season and episode. With a `fileId`, only that file changes.
     * A name and year that another title has moves the files there. Rejects with `invalidEdit`.
     *
     * @param {{ titleId: string, fileId?: string }} target
     * @param {import('zod').input<typeof titleEditSchema>} input
     */
    async editDetails(target, input) {
      const { data: edit, error } = titleEditSchema.safeParse(input);
      if (error)
        throw new AppError('invalidEdit', `Invalid edit: field=${error.issues[0].path}`, {
          issues: error.issues,
        });
      return commitCorrection((transaction) => applyEdit(transaction, target, edit));
    },

    /** Resolves to null if the viewer cancels. Rejects with `permissionDenied`, `fileTooLarge` or `insufficientSpace`. */
    async pickPoster(titleId) {
      const image = await filePicker.pickImage();
      if (!image) return null;
      const sizeBytes = await fileSystem.getUriSize(image.uri);
      const maxBytes = MAX_SIDECAR_BYTES.image;
      if (sizeBytes > maxBytes) {
        await importStore.discardTemporaryCopy(image);
        throw new AppError('fileTooLarge', `Poster too large: sizeBytes=${sizeBytes}, maxBytes=${maxBytes}`, {
          maxBytes,
        });
      }
      const poster = `posters/${crypto.createUuid()}.${getExtension(image.path) || 'jpg'}`;
      return importStore.withPartialCopy({ ...image, sizeBytes }, {}, (partialPath) =>
        commitCorrection(async (transaction) => {
          await loadTitle(transaction, titleId);
          await fileSystem.move(partialPath, poster);
          return [await updateManualLayer(transaction, titleId, { poster })];
        }),
      );
    },
  };
}
