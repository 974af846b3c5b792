import { groupByKeys } from '../../domain/library/segments';
import { getSubtitleFileLanguage } from '../../domain/playback/languages';
import {
  listSearchableFiles,
  listSearchableTitles,
} from '../database/repositories/searchableTitleRepository';
import { listSubtitleSidecars } from '../media/subtitleSidecars';

/**
 * Loads the visible titles among `rowIds`.
 *
 * @returns {Promise<import('../../domain/search/searchDocument').SearchableTitle[]>}
 */
export async function loadSearchableTitles(executor, rowIds) {
  const titles = await listSearchableTitles(executor, rowIds);
  const titleIds = titles.map(({ id }) => id);
  const allFiles = await listSearchableFiles(executor, titleIds);
  const filesByTitle = groupByKeys(allFiles, ({ titleId }) => [titleId]);
  const sidecars = await listSubtitleSidecars(
    executor,
    allFiles.map(({ id }) => id),
  );
  const sidecarsByFile = groupByKeys(sidecars, ({ fileId }) => [fileId]);

  return titles.map((title) => {
    const files = filesByTitle.get(title.id) ?? [];
    return {
      ...title,
      files,
      subtitles: [
        ...files.flatMap(({ subtitleTracks }) => subtitleTracks),
        ...files
          .flatMap(({ id }) => sidecarsByFile.get(id) ?? [])
          .map(({ sidecar }) => ({ language: getSubtitleFileLanguage(sidecar.name) })),
      ],
    };
  });
}
