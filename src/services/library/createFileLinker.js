import { getFilePlacement, getPathIdentity, isAmbiguousName } from '../../domain/library/identity';
import { listPredecessors } from '../../domain/library/predecessors';
import { parseMediaPath } from '../../domain/naming/parseMediaPath';
import {
  findMediaFile,
  insertMediaFile,
  listMediaFilesOfTitle,
  updateMediaFile,
} from '../database/repositories/mediaFileRepository';
import { loadMetadataLayers } from '../database/repositories/metadataRepository';
import { findTitleHeader } from '../database/repositories/titleRepository';

function getMediaColumns(media) {
  return {
    container: media.container,
    durationSec: media.durationSec ? Math.max(Math.round(media.durationSec), 1) : null,
    width: media.width,
    height: media.height,
    rotation: media.rotation ?? 0,
    videoCodec: media.videoCodec,
    hdrTransfer: media.hdrTransfer,
    audioTracks: media.audioTracks ?? [],
    subtitleTracks: media.subtitleTracks ?? [],
    chapters: media.chapters ?? [],
  };
}

function getLinkColumns(file) {
  const { titleId, isLinkManual, seasonNumber, episodeNumbers, airDate, extraType, ownerNameKey } = file;
  return { titleId, isLinkManual, seasonNumber, episodeNumbers, airDate, extraType, ownerNameKey };
}

async function updateWithPredecessors(transaction, file, patch) {
  const titleFiles = await listMediaFilesOfTitle(transaction, file.titleId);
  const predecessors = listPredecessors(file, titleFiles).filter(({ isLinkManual }) => !isLinkManual);
  for (const { id } of [file, ...predecessors]) await updateMediaFile(transaction, id, patch);
}

/** Decides which title and episode a file is. Every function runs in the caller's transaction. */
export function createFileLinker({ titleLinker, clock }) {
  function resolveTitle(transaction, path, parsed, file) {
    return titleLinker.resolveTitle(transaction, getPathIdentity(path, parsed), file, {
      isAmbiguous: isAmbiguousName(parsed),
    });
  }

  return {
    /**
     * Stores a file that the library has not seen. One that replaces another at the same path takes over its link.
     * Resolves to the file's title id.
     */
    async insertFile(transaction, { fileId, path, sizeBytes, media }, replacedFileId) {
      const parsed = parseMediaPath(path);
      const file = {
        id: fileId,
        path,
        sizeBytes,
        addedAt: clock.now(),
        ...getMediaColumns(media),
        ...getFilePlacement(parsed),
      };
      const link = replacedFileId
        ? getLinkColumns(await findMediaFile(transaction, replacedFileId))
        : { titleId: await resolveTitle(transaction, path, parsed, file) };
      await insertMediaFile(transaction, { ...file, ...link });
      return link.titleId;
    },

    /**
     * Follows a rename or move of `file` to `path`. A manual choice stays, and so does the link if the new name says
     * less than the old one. Resolves to the file's title id.
     */
    async relinkFile(transaction, file, path) {
      const parsed = parseMediaPath(path);
      const isLessSpecific = isAmbiguousName(parsed) && !isAmbiguousName(parseMediaPath(file.path));
      if (file.isLinkManual || isLessSpecific) {
        await updateMediaFile(transaction, file.id, { path });
        return file.titleId;
      }

      const identity = getPathIdentity(path, parsed);
      const previousIdentity = getPathIdentity(file.path, parseMediaPath(file.path));
      const isSameName = ['kind', 'name', 'year'].every(
        (field) => identity[field] === previousIdentity[field],
      );
      const { manual } = await loadMetadataLayers(transaction, file.titleId);
      if (isSameName || manual?.name) {
        const isSameKind = (await findTitleHeader(transaction, file.titleId)).kind === identity.kind;
        await updateWithPredecessors(transaction, file, {
          path,
          ...(isSameKind && getFilePlacement(parsed)),
        });
        if (isSameKind) await titleLinker.addName(transaction, file.titleId, identity);
        return file.titleId;
      }

      const titleId = await resolveTitle(transaction, path, parsed, file);
      await updateWithPredecessors(transaction, file, { path, titleId, ...getFilePlacement(parsed) });
      await titleLinker.retireTitleIfEmpty(transaction, file.titleId, titleId);
      return titleId;
    },
  };
}
