import pLimit from 'p-limit';
import { shallow } from 'zustand/vanilla/shallow';

import { describeMatch } from '../../domain/upload/describeMatch';
import { createSingleFlight, runInBackground } from '../backgroundTasks';

/** Lookups finish soon after an import, so only the latest titles are read again when the library changes. */
const WATCHED_TITLE_COUNT = 20;

/** Passes complete uploads to the library's import, and keeps their `match` up to date. */
export function createUploadImporter({ uploads, partialFiles, importer, library, changes }) {
  const enqueue = pLimit(1);

  /** Resolves to null if the file has left the library. */
  async function loadMatch(fileId) {
    try {
      const playable = await library.getPlayable(fileId);
      const { titleId, name, posterUri } = playable;
      return { fileId, titleId, name, posterUri, description: describeMatch(playable) };
    } catch (error) {
      if (error.code === 'notFound') return null;
      throw error;
    }
  }

  async function importFile({ id, path }) {
    const { imported, failed } = await importer.importFiles([
      { path, uri: partialFiles.getUri(id), isTemporaryCopy: true },
    ]);
    await partialFiles.remove(id);
    if (failed.length > 0) return { status: 'failed', error: { code: failed[0].code } };
    const [{ type, fileId }] = imported;
    return { status: 'added', match: type === 'video' ? await loadMatch(fileId) : null };
  }

  async function refreshTitle({ titleId: previousTitleId, fileId }) {
    const match = await loadMatch(fileId);
    if (!match) return;
    for (const upload of uploads.getAll().filter((other) => other.match?.titleId === previousTitleId)) {
      // Another episode of the title keeps its own description.
      const { titleId, name, posterUri } = match;
      const nextMatch =
        upload.match.fileId === fileId ? match : { ...upload.match, titleId, name, posterUri };
      if (!shallow(nextMatch, upload.match)) uploads.update(upload.id, { match: nextMatch });
    }
  }

  const refreshMatches = createSingleFlight(() =>
    enqueue(async () => {
      const matches = uploads.getAll().flatMap(({ match }) => match ?? []);
      const matchesByTitleId = new Map(matches.map((match) => [match.titleId, match]));
      for (const match of [...matchesByTitleId.values()].slice(-WATCHED_TITLE_COUNT))
        await refreshTitle(match);
    }),
  );

  return {
    /** Marks the upload as importing at once, and as added or failed later. */
    importUpload(uploadId) {
      const upload = uploads.update(uploadId, { status: 'importing', bytesPerSecond: 0 });
      enqueue(async () => {
        const outcome = await importFile(upload).catch((error) => {
          console.error(error);
          return { status: 'failed', error: { code: 'copyFailed' } };
        });
        uploads.update(uploadId, outcome);
      });
    },

    /** Returns the function that stops watching. */
    watchMatches: () =>
      changes.subscribe((topic) => topic === 'library' && runInBackground(refreshMatches())),

    waitUntilIdle: () => enqueue(() => {}),
  };
}
