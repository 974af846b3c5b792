import { createTestSource, readArtworkLabel } from './createTestSource';

export const createMovieNfo = (plot) => `<movie><title>The Low Tide</title><plot>${plot}</plot></movie>`;

export async function scanFiles(files, overrides) {
  const source = await createTestSource(files, overrides);
  return { ...source, report: await source.scan() };
}

export async function listPosterLabels(services, kind = 'movie') {
  const titles = await services.library.listTitles({ kind, sort: 'name', limit: 100 });
  return Promise.all(titles.map(({ posterUri }) => readArtworkLabel(services, posterUri)));
}

export const listArtworkNames = (services) => services.adapters.fileSystem.listNames('artwork');
