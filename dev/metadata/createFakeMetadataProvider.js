import { AppError } from '../../src/domain/AppError';
import catalog from '../sample/catalog.json';

const getProviderId = (record) => `sample:${record.slug}`;
const splitWords = (text) => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];

/**
 * Returns a SearchableMetadataProvider over the sample catalogue. A title is a result if each word
 * of the query starts a word of its name.
 * @param {{ getArtworkUrl?: (fileName: string) => string, isUnreachable?: () => boolean }} [options]
 * @returns {import('../../src/services/metadata/MetadataProvider').SearchableMetadataProvider}
 */
export function createFakeMetadataProvider({
  getArtworkUrl = (fileName) => `https://artwork.invalid/${fileName}`,
  isUnreachable = () => false,
} = {}) {
  function assertReachable() {
    if (isUnreachable()) throw new AppError('unreachable', 'The fake metadata provider is switched off');
  }

  function toSearchResult(record) {
    const { kind, name, year, overview, slug } = record;
    return {
      providerId: getProviderId(record),
      kind,
      name,
      year,
      overview,
      poster: getArtworkUrl(`${slug}-poster.jpg`),
    };
  }

  function toTitleMetadata(record) {
    const { kind: _kind, ...summary } = toSearchResult(record);
    const { genres, rating, runtimeMin, certification, originalLanguage } = record;
    return {
      ...summary,
      genres,
      rating,
      runtimeMin,
      certification,
      originalLanguage,
      backdrop: getArtworkUrl(`${record.slug}-backdrop.jpg`),
      castMembers: record.cast,
      directors: [record.director],
      studios: [record.studio],
      countries: [record.country],
      episodes: (record.seasons ?? []).flatMap(({ season, episodes }) =>
        episodes.map(({ number, name, overview }) => ({
          seasonNumber: season,
          episodeNumber: number,
          name,
          overview,
          still: getArtworkUrl(`${record.slug}-s${season}e${number}.jpg`),
        })),
      ),
    };
  }

  return {
    async searchTitles({ text, kind }) {
      assertReachable();
      const queryWords = splitWords(text);
      const isMatch = (record) =>
        queryWords.every((queryWord) => splitWords(record.name).some((word) => word.startsWith(queryWord)));
      return catalog
        .filter((record) => (!kind || record.kind === kind) && isMatch(record))
        .map(toSearchResult);
    },
    async getMetadata({ providerId }) {
      assertReachable();
      const record = catalog.find((candidate) => getProviderId(candidate) === providerId);
      return record ? toTitleMetadata(record) : null;
    },
  };
}
