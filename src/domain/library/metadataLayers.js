import { getEpisodeKey } from './seriesProgress';

/** The origins of metadata, from the weakest to the strongest. */
const ORIGINS = ['provider', 'local', 'manual'];

const EMPTY_FIELDS = {
  providerId: null,
  name: null,
  year: null,
  overview: null,
  poster: null,
  backdrop: null,
  genres: [],
  rating: null,
  runtimeMin: null,
  castMembers: [],
  directors: [],
  studios: [],
  countries: [],
  originalLanguage: null,
  certification: null,
};

const EMPTY_EPISODE_FIELDS = { name: null, overview: null, still: null };

const hasValue = (value) => value !== null && value !== undefined && value.length !== 0;

function mergeFields(emptyFields, records) {
  return Object.fromEntries(
    Object.entries(emptyFields).map(([field, emptyValue]) => [
      field,
      records.findLast((record) => hasValue(record[field]))?.[field] ?? emptyValue,
    ]),
  );
}

/**
 * Merges what each origin knows about a title, field by field. A manual match replaces the other origins, since
 * they describe the title that the viewer rejected.
 *
 * @param {Record<string, import('../../services/metadata/MetadataProvider').TitleMetadata>} layers By origin.
 */
export function mergeMetadataLayers(layers) {
  const records = layers.manual?.providerId
    ? [layers.manual]
    : ORIGINS.flatMap((origin) => layers[origin] ?? []);
  const episodesByKey = new Map();
  for (const episode of records.flatMap((record) => record.episodes ?? [])) {
    const key = getEpisodeKey(episode);
    episodesByKey.set(key, mergeFields(EMPTY_EPISODE_FIELDS, [episodesByKey.get(key) ?? {}, episode]));
  }
  return { fields: mergeFields(EMPTY_FIELDS, records), episodesByKey };
}

/** Tells whether `artwork` is a path in the app's storage rather than a URL. */
export function isStoredArtwork(artwork) {
  return Boolean(artwork) && !/^([a-z][a-z0-9+.-]*:|\/)/i.test(artwork);
}

/** Returns the paths of the stored artwork that `layers` refer to. */
export function listStoredArtwork(layers) {
  return Object.values(layers)
    .flatMap((layer) => [
      layer?.poster,
      layer?.backdrop,
      ...(layer?.episodes ?? []).map(({ still }) => still),
    ])
    .filter(isStoredArtwork);
}
