import assert from 'node:assert/strict';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { createVideoBytes, importVideo } from '../../../factories/library';
import { createImageBytes, listTitleNames, writeFiles } from '../../../scan/createTestSource';

const FILES = {
  'Known (2001).mp4': createVideoBytes('known'),
  'Large (2002).ts': Buffer.alloc(3_000_000, 'transport stream'),
  'Low Tide (2021).mp4': createVideoBytes('movie'),
  'Low Tide (2021).en.srt': 'cue',
  'Low Tide (2021).nfo': '<movie><title>The Low Tide</title></movie>',
  'Low Tide (2021)-poster.jpg': createImageBytes('poster'),
  'Show.S01E01.mp4': createVideoBytes('episode 1'),
  'Show.S01E02.mp4': createVideoBytes('episode 2'),
};

async function listItems({ database }) {
  const sql = 'SELECT path FROM file_locations UNION ALL SELECT name FROM sidecar_files';
  return (await database.all(sql)).map(({ path }) => path).filter((path) => Object.hasOwn(FILES, path));
}

/** Imports videos and sidecars, one of which the library already has. */
export const importScenario = {
  listItems,

  async prepare(services, originalsDirectory) {
    writeFiles(originalsDirectory, FILES);
    await importVideo(services, 'Known (2001).mp4', FILES['Known (2001).mp4']);
    return { input: { originalsDirectory } };
  },

  async run({ importer, metadata }, { originalsDirectory }, acknowledge) {
    for (const path of Object.keys(FILES)) {
      const uri = pathToFileURL(join(originalsDirectory, path)).href;
      const { failed } = await importer.importFiles([{ path, uri, isTemporaryCopy: false }]);
      if (failed.length === 0) acknowledge(path);
    }
    await metadata.processLookups();
  },

  async expectCompleted(services) {
    assert.equal((await listItems(services)).sort().join(), Object.keys(FILES).sort().join());
    assert.equal((await listTitleNames(services)).join(), 'Known,Large,The Low Tide,Playing');
  },
};
