import { createTestServices } from '../createTestServices';
import { createVideoBytes } from '../factories/library';
import { startWebDavServer } from './startWebDavServer';

/** Returns `{ [path]: bytes }` with a distinct real video for each path. */
export function createVideoFiles(paths) {
  return Object.fromEntries(paths.map((path) => [path, createVideoBytes(path)]));
}

/** Adds a running test server as a source and waits for its scan. Resolves to the source's id. */
export async function addWebDavSource(services, { address, username, password }, rootDirectory = '') {
  await services.sources.authorizeDraft('webdav', { address, username, password });
  const sourceId = await services.sources.saveDraft(rootDirectory);
  await services.scanner.scanSource(sourceId);
  return sourceId;
}

/**
 * Resolves to `{ services, server, sourceId }`: a device whose only source is a scanned WebDAV server.
 *
 * @param {string[] | Record<string, Uint8Array | string>} files The paths of videos, or contents by path.
 * @param {object} [serverOptions] As `startWebDavServer` takes them.
 */
export async function createDeviceWithServer(files, serverOptions) {
  const services = await createTestServices();
  const server = await startWebDavServer({
    files: Array.isArray(files) ? createVideoFiles(files) : files,
    ...serverOptions,
  });
  return { services, server, sourceId: await addWebDavSource(services, server) };
}

/** Resolves to the summary of one source. */
export async function getSourceSummary(services, sourceId) {
  return (await services.sources.listSummaries()).find(({ id }) => id === sourceId);
}

/** Resolves to `{ [name]: availability }` of all movies. */
export async function getMovieAvailability(services) {
  const movies = await services.library.listTitles({ kind: 'movie', limit: 100 });
  return Object.fromEntries(movies.map(({ name, availability }) => [name, availability]));
}

/** Resolves to the detail of the movie or series called `name`. */
export async function findTitleDetail({ library }, name) {
  const titles = [
    ...(await library.listTitles({ kind: 'movie' })),
    ...(await library.listTitles({ kind: 'series' })),
  ];
  return library.getTitleDetail(titles.find((title) => title.name === name).id);
}
