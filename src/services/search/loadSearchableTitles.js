import { isNamedAfterVideo, SUBTITLE_DIRECTORY_NAMES } from '../../domain/fileTypes';
import { groupByKeys } from '../../domain/library/segments';
import { getSubtitleFileLanguage } from '../../domain/playback/languages';
import {
  listSearchableFiles,
  listSearchableTitles,
  listSubtitleCandidates,
} from '../database/repositories/searchableTitleRepository';

const groupByTitle = (records) => groupByKeys(records, ({ titleId }) => [titleId]);

async function listSubtitleFiles(executor, titleIds) {
  const candidates = await listSubtitleCandidates(executor, titleIds, ['', ...SUBTITLE_DIRECTORY_NAMES]);
  return candidates
    .filter(({ isOnlyVideo, name, videoPath }) => isOnlyVideo || isNamedAfterVideo(name, videoPath))
    .map(({ titleId, name }) => ({ titleId, language: getSubtitleFileLanguage(name) }));
}

/**
 * Loads the visible titles among `rowIds`.
 *
 * @returns {Promise<import('../../domain/search/searchDocument').SearchableTitle[]>}
 */
export async function loadSearchableTitles(executor, rowIds) {
  const titles = await listSearchableTitles(executor, rowIds);
  const titleIds = titles.map(({ id }) => id);
  const filesByTitle = groupByTitle(await listSearchableFiles(executor, titleIds));
  const subtitleFilesByTitle = groupByTitle(await listSubtitleFiles(executor, titleIds));

  return titles.map((title) => {
    const files = filesByTitle.get(title.id) ?? [];
    return {
      ...title,
      files,
      subtitles: [
        ...files.flatMap(({ subtitleTracks }) => subtitleTracks),
        ...(subtitleFilesByTitle.get(title.id) ?? []),
      ],
    };
  });
}
