import { formatChannels } from '../describeTitle';
import { normalizeLanguage } from '../playback/languages';
import {
  formatCodec,
  formatLanguage,
  getBitrateKbps,
  getCodecFamily,
  getOrientation,
  getResolution,
  RESOLUTIONS,
} from './fileTraits';
import {
  AGE_DAY_OPTIONS,
  BITRATE_KBPS_OPTIONS,
  createFlagOptions,
  DURATION_SEC_OPTIONS,
  KIND_OPTIONS,
  MATCH_STATE_OPTIONS,
  ORIENTATION_OPTIONS,
  REMAINING_SEC_OPTIONS,
  SEASON_COUNT_OPTIONS,
  SIZE_MEGABYTE_OPTIONS,
  WATCH_STATE_OPTIONS,
} from './filterOptions';

/** The `source` value of imported and uploaded videos. */
const IMPORTED_SOURCE = 'imported';

/**
 * A filter reads either a `column` of `titles`, or the values that `getValues` puts in the search
 * index. Ids, types and units are stored in collections, so they must not change.
 *
 * @typedef {object} Filter
 * @property {string} id
 * @property {string} label
 * @property {'choice'|'values'|'range'|'age'|'flag'} type Its value is one option; an array, of which
 *   any may match; `{ min?, max? }`, inclusive; the same in days before now; or a boolean.
 * @property {string} [column]
 * @property {(title: import('./searchDocument').SearchableTitle) => unknown[]} [getValues]
 * @property {{ value: unknown, label: string }[]} [options] Without them, options come from the library.
 * @property {(value: any, context: { sourceLabels?: Record<string, string> }) => string} [formatValue]
 * @property {boolean} [isNamedOnChip] Whether a value needs `label` beside it to be understood.
 */

const mapFiles =
  (getValue) =>
  ({ files }) =>
    files.map(getValue);
const mapAudioTracks =
  (getValue) =>
  ({ files }) =>
    files.flatMap(({ audioTracks }) => audioTracks.map(getValue));

function formatSource(sourceId, { sourceLabels }) {
  if (sourceId === IMPORTED_SOURCE) return 'Imported';
  return sourceLabels ? (sourceLabels[sourceId] ?? 'Removed source') : 'Source';
}

/** @type {{ id: string, label: string, isPaid: boolean, filters: Filter[] }[]} */
export const FILTER_GROUPS = [
  {
    id: 'basic',
    label: 'Filters',
    isPaid: false,
    filters: [
      { id: 'kind', label: 'Type', type: 'choice', column: 'kind', options: KIND_OPTIONS },
      { id: 'genre', label: 'Genre', type: 'values', getValues: ({ genres }) => genres },
      { id: 'year', label: 'Year', type: 'range', column: 'year' },
      { id: 'rating', label: 'Rating', type: 'range', column: 'rating', isNamedOnChip: true },
      {
        id: 'watchState',
        label: 'Watched',
        type: 'choice',
        column: 'watch_state',
        options: WATCH_STATE_OPTIONS,
      },
    ],
  },
  {
    id: 'people',
    label: 'People and story',
    isPaid: true,
    filters: [
      { id: 'cast', label: 'Cast', type: 'values', getValues: ({ castNames }) => castNames },
      {
        id: 'director',
        label: 'Director',
        type: 'values',
        getValues: ({ directors }) => directors,
        isNamedOnChip: true,
      },
      { id: 'studio', label: 'Studio', type: 'values', getValues: ({ studios }) => studios },
      { id: 'country', label: 'Country', type: 'values', getValues: ({ countries }) => countries },
      {
        id: 'originalLanguage',
        label: 'Original language',
        type: 'values',
        getValues: ({ originalLanguage }) => [normalizeLanguage(originalLanguage)],
        formatValue: formatLanguage,
        isNamedOnChip: true,
      },
      {
        id: 'certification',
        label: 'Age rating',
        type: 'values',
        getValues: ({ certification }) => [certification],
        isNamedOnChip: true,
      },
      {
        id: 'seasonCount',
        label: 'Seasons',
        type: 'range',
        column: 'season_count',
        options: SEASON_COUNT_OPTIONS,
      },
    ],
  },
  {
    id: 'picture',
    label: 'Picture and sound',
    isPaid: true,
    filters: [
      {
        id: 'resolution',
        label: 'Resolution',
        type: 'values',
        getValues: mapFiles(getResolution),
        formatValue: (resolution) =>
          RESOLUTIONS.find(({ value }) => value === resolution)?.label ?? resolution,
      },
      {
        id: 'hdr',
        label: 'HDR',
        type: 'flag',
        getValues: mapFiles(({ hdrTransfer }) => hdrTransfer),
        options: createFlagOptions('HDR', 'Not HDR'),
      },
      {
        id: 'videoCodec',
        label: 'Video codec',
        type: 'values',
        getValues: mapFiles(({ videoCodec }) => videoCodec),
        formatValue: formatCodec,
      },
      {
        id: 'orientation',
        label: 'Orientation',
        type: 'choice',
        getValues: mapFiles(getOrientation),
        options: ORIENTATION_OPTIONS,
      },
      {
        id: 'audioCodec',
        label: 'Audio codec',
        type: 'values',
        getValues: mapAudioTracks(({ codec }) => getCodecFamily(codec)),
        formatValue: formatCodec,
      },
      {
        id: 'audioChannels',
        label: 'Audio channels',
        type: 'values',
        getValues: mapAudioTracks(({ channels }) => channels && String(channels)),
        formatValue: formatChannels,
      },
      {
        id: 'audioLanguage',
        label: 'Audio language',
        type: 'values',
        getValues: mapAudioTracks(({ language }) => normalizeLanguage(language)),
        formatValue: formatLanguage,
        isNamedOnChip: true,
      },
      {
        id: 'subtitleLanguage',
        label: 'Subtitle language',
        type: 'values',
        getValues: ({ subtitles }) => subtitles.map(({ language }) => normalizeLanguage(language)),
        formatValue: formatLanguage,
        isNamedOnChip: true,
      },
      {
        id: 'hasSubtitles',
        label: 'Subtitles',
        type: 'flag',
        getValues: ({ subtitles }) => subtitles.map(() => 1),
        options: createFlagOptions('Has subtitles', 'No subtitles'),
      },
      {
        id: 'hasChapters',
        label: 'Chapters',
        type: 'flag',
        getValues: mapFiles(({ hasChapters }) => (hasChapters ? 1 : null)),
        options: createFlagOptions('Has chapters', 'No chapters'),
      },
    ],
  },
  {
    id: 'file',
    label: 'File and source',
    isPaid: true,
    filters: [
      {
        id: 'duration',
        label: 'Length',
        type: 'range',
        column: 'duration_sec',
        options: DURATION_SEC_OPTIONS,
      },
      {
        id: 'container',
        label: 'Format',
        type: 'values',
        getValues: mapFiles(({ container }) => container),
        formatValue: (container) => container.toUpperCase(),
      },
      {
        id: 'source',
        label: 'Source',
        type: 'values',
        getValues: ({ sourceIds, files }) => [
          ...sourceIds,
          files.some(({ isImported }) => isImported) ? IMPORTED_SOURCE : null,
        ],
        formatValue: formatSource,
      },
      {
        id: 'fileSize',
        label: 'File size',
        type: 'range',
        getValues: mapFiles(({ sizeBytes }) => Math.round(sizeBytes / 1e6)),
        options: SIZE_MEGABYTE_OPTIONS,
      },
      {
        id: 'bitrate',
        label: 'Bitrate',
        type: 'range',
        getValues: mapFiles(getBitrateKbps),
        options: BITRATE_KBPS_OPTIONS,
      },
      {
        id: 'availableOffline',
        label: 'Offline',
        type: 'flag',
        column: 'is_available_offline',
        options: createFlagOptions('Available offline', 'Needs connection'),
      },
      {
        id: 'matchState',
        label: 'Match',
        type: 'choice',
        column: 'match_state',
        options: MATCH_STATE_OPTIONS,
      },
      {
        id: 'hasSeveralVersions',
        label: 'Versions',
        type: 'flag',
        column: 'has_several_versions',
        options: createFlagOptions('Several versions', 'One version'),
      },
    ],
  },
  {
    id: 'lists',
    label: 'Lists and history',
    isPaid: true,
    filters: [
      {
        id: 'watchlist',
        label: 'Watchlist',
        type: 'flag',
        column: 'watchlisted_at',
        options: createFlagOptions('On watchlist', 'Not on watchlist'),
      },
      {
        id: 'liked',
        label: 'Liked',
        type: 'flag',
        column: 'liked_at',
        options: createFlagOptions('Liked', 'Not liked'),
      },
      {
        id: 'dateAdded',
        label: 'Added',
        type: 'age',
        column: 'added_at',
        options: AGE_DAY_OPTIONS,
        isNamedOnChip: true,
      },
      {
        id: 'lastWatched',
        label: 'Last watched',
        type: 'age',
        column: 'last_watched_at',
        options: AGE_DAY_OPTIONS,
        isNamedOnChip: true,
      },
      {
        id: 'timeRemaining',
        label: 'Time left',
        type: 'range',
        column: 'remaining_sec',
        options: REMAINING_SEC_OPTIONS,
        isNamedOnChip: true,
      },
      {
        id: 'hasUnseenEpisodes',
        label: 'Unseen episodes',
        type: 'flag',
        column: 'unseen_count',
        options: createFlagOptions('Has unseen episodes', 'No unseen episodes'),
      },
    ],
  },
];

/** @type {(Filter & { isPaid: boolean })[]} */
export const FILTERS = FILTER_GROUPS.flatMap(({ filters, isPaid }) =>
  filters.map((filter) => ({ ...filter, isPaid })),
);
