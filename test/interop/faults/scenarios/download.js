import assert from 'node:assert/strict';
import { createVideoBytes } from '../../../factories/library';
import { addWebDavSource } from '../../../sources/addWebDavSource';
import { readCopy } from '../../../sources/downloads';
import { startWebDavServer } from '../../../sources/startWebDavServer';

/** Two segments. The pattern's length is prime, so bytes at a wrong offset differ. */
const createLargeVideo = () => Buffer.alloc(41 * 1024 * 1024, 'a pattern of 31 ASCII letters.\n');

async function listItems({ downloads }) {
  return (await downloads.listDownloads()).flatMap(({ path, state }) =>
    state === 'done' ? [`queued ${path}`, `done ${path}`] : `queued ${path}`,
  );
}

/** Downloads a small video with a subtitle, and a large one, from a WebDAV server. */
export const downloadScenario = {
  listItems,

  async prepare(services) {
    const files = {
      'Large (2002).ts': createLargeVideo(),
      'Small (2001).mp4': createVideoBytes('small'),
      'Small (2001).en.srt': 'cue',
    };
    const server = await startWebDavServer({ files });
    await addWebDavSource(services, server);
    const rows = await services.database.all(
      'SELECT id FROM media_files WHERE import_path IS NULL ORDER BY size_bytes',
    );
    return { server, input: { fileIds: rows.map(({ id }) => id) } };
  },

  async run(services, { fileIds }, acknowledge) {
    for (const fileId of fileIds) {
      await services.downloads.queueFiles([fileId]);
      (await listItems(services)).forEach((item) => acknowledge(item));
      await services.downloads.refreshQueue();
      (await listItems(services)).forEach((item) => acknowledge(item));
    }
  },

  async expectCompleted(
    services,
    {
      server,
      input: {
        fileIds: [smallId, largeId],
      },
    },
  ) {
    assert.ok((await readCopy(services, smallId)).equals(server.files.get('Small (2001).mp4')));
    assert.ok((await readCopy(services, largeId)).equals(server.files.get('Large (2002).ts')));
    assert.ok((await services.mediaAccess.listSubtitleFiles(smallId))[0].localPath);
    assert.ok(server.requests.every(({ method }) => ['GET', 'PROPFIND'].includes(method)));
  },
};
