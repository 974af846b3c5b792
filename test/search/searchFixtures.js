import { addVideo, setMetadata } from '../factories/library';

/** Adds a movie with `metadata`. Resolves to `{ fileId, titleId }`. */
export async function addMovie(services, name, metadata = {}, fileOptions = {}) {
  const video = await addVideo(services, `${name}.mkv`, fileOptions);
  return { ...video, titleId: await setMetadata(services, video.titleId, { name, ...metadata }) };
}

/** Resolves to the names of one page of results, in their order. */
export async function searchNames(services, criteria, page) {
  return (await services.search.searchTitles(criteria, page)).map(({ name }) => name);
}
