import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { insertSource } from '../../src/services/database/repositories/sourceRepository';
import { createTemporaryDirectory } from '../createTemporaryDirectory';
import { readMediaFixture } from '../fixtures/readMediaFixture';

/** Returns the bytes of a real two-second video. Equal `contentKey`s give equal bytes. */
export function createVideoBytes(contentKey = randomUUID(), fixtureName = 'clip.mp4') {
  return new Uint8Array(Buffer.concat([readMediaFixture(fixtureName), Buffer.from(contentKey)]));
}

/** Writes `content` outside the app's storage and returns it as a picked `IncomingFile`. */
export function createPickedFile(path, content = createVideoBytes()) {
  const filePath = join(createTemporaryDirectory(), 'original');
  writeFileSync(filePath, content);
  return { path, uri: pathToFileURL(filePath).href, isTemporaryCopy: false };
}

/** Imports a real two-second video under `path`. Resolves to `{ fileId, titleId }`. */
export async function importVideo(services, path, content) {
  const { imported, failed } = await services.importer.importFiles([createPickedFile(path, content)]);
  if (failed.length > 0) throw new Error(`Import failed: path=${path}, code=${failed[0].code}`);
  return imported[0];
}

/** Returns a `CatalogEntry` of a 100-minute video that has no bytes on disk. */
export function createCatalogEntry(
  path,
  { fileId = randomUUID(), sourceId = null, sizeBytes = 1_000_000, ...media } = {},
) {
  return {
    fileId,
    sourceId,
    path,
    sizeBytes,
    modifiedAt: 1,
    importPath: sourceId ? undefined : `media/${fileId}.mp4`,
    media: {
      container: 'mp4',
      durationSec: 6000,
      width: 1920,
      height: 1080,
      videoCodec: 'h264',
      audioTracks: [{ codec: 'aac', channels: 2, language: 'eng' }],
      ...media,
    },
  };
}

/**
 * Adds a 100-minute video to the library, with a placeholder as its imported copy unless `options.sourceId` is set.
 * Resolves to `{ fileId, titleId }`.
 *
 * @param {object} [options] `fileId`, `sourceId`, `sizeBytes` and any field of `MediaInfo`.
 */
export async function addVideo(services, path, options) {
  const entry = createCatalogEntry(path, options);
  if (entry.importPath)
    await services.adapters.fileSystem.writeFile(entry.importPath, createVideoBytes(entry.fileId));
  return (await services.catalog.addFiles([entry]))[0];
}

/** Stores `metadata` as if a provider had matched the title. Resolves to the title's id. */
export async function setMetadata(services, titleId, metadata) {
  const { commitWrites, writeLayer } = services.metadataWriter;
  return (
    await commitWrites(async (transaction) => [
      await writeLayer(transaction, { titleId, origin: 'provider', metadata }),
    ])
  )[0];
}

/** Stores a source row. Resolves to its id. */
export async function addSource(services, overrides = {}) {
  const source = {
    id: randomUUID(),
    type: 'webdav',
    category: 'server',
    label: 'NAS',
    config: {},
    createdAt: Date.now(),
    ...overrides,
  };
  await insertSource(services.database, source);
  return source.id;
}
