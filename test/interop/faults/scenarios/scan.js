import assert from 'node:assert/strict';
import { renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { addSource } from '../../../factories/library';
import { createImageBytes, listTitleNames, writeFiles } from '../../../scan/createTestSource';

/** More than one batch of the scanner. */
const EPISODE_COUNT = 60;

const NEW_FILES = {
  'Low Tide (2021)/Low Tide (2021).mp4': null,
  'Low Tide (2021)/movie.nfo': '<movie><title>The Low Tide</title></movie>',
  'Low Tide (2021)/poster.jpg': createImageBytes('new poster'),
  'Replaced (2003)/Replaced (2003).mp4': null,
  'Replaced (2003)/poster.jpg': createImageBytes('second poster'),
  ...Object.fromEntries(
    Array.from({ length: EPISODE_COUNT }, (_, index) => [`Show/Show.S01E${index + 1}.mp4`, null]),
  ),
};

const listItems = async ({ sources }) =>
  (await sources.listSummaries()).map(({ lastScanAt }) => `scanned at ${lastScanAt}`);

/** Rescans a directory in which seen and liked videos were renamed, replaced and removed, and others added. */
export const scanScenario = {
  listItems,

  async prepare(services, directory) {
    writeFiles(directory, {
      'Misspelt (2001).mp4': null,
      'Removed (2002).mp4': null,
      'Replaced (2003)/Replaced (2003).mp4': null,
      'Replaced (2003)/poster.jpg': createImageBytes('first'),
    });
    const config = { rootUri: pathToFileURL(directory).href };
    const sourceId = await addSource(services, { type: 'deviceDirectory', category: 'device', config });
    await services.scanner.scanSource(sourceId);
    await services.metadata.processLookups();
    const titles = await services.library.listTitles({ kind: 'movie' });
    const titleIds = titles.filter(({ name }) => name !== 'Playing').map(({ id }) => id);
    await services.viewing.setTitlesSeen(titleIds, true);
    await services.viewing.setListed(titleIds, 'liked', true);

    renameSync(join(directory, 'Misspelt (2001).mp4'), join(directory, 'Renamed (2001).mp4'));
    rmSync(join(directory, 'Removed (2002).mp4'));
    writeFiles(directory, NEW_FILES);
    return { input: { sourceId } };
  },

  async run(services, { sourceId }, acknowledge) {
    await services.scanner.scanSource(sourceId);
    (await listItems(services)).forEach((item) => acknowledge(item));
    await services.metadata.processLookups();
  },

  async expectCompleted(services) {
    const movies = await services.library.listTitles({ kind: 'movie', sort: 'name' });
    const listNames = (isIncluded) =>
      movies
        .filter(isIncluded)
        .map(({ name }) => name)
        .join();
    assert.equal((await listTitleNames(services)).join(), 'The Low Tide,Playing,Renamed,Replaced');
    assert.equal(
      listNames(({ isLiked, watchState }) => isLiked && watchState === 'seen'),
      'Renamed,Replaced',
    );
    assert.equal(
      listNames(({ posterUri }) => posterUri),
      'The Low Tide,Replaced',
    );
    assert.equal((await services.library.listTitles({ kind: 'series' }))[0].episodeCount, EPISODE_COUNT);
  },
};
