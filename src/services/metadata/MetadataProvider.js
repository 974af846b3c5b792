/**
 * What one origin knows about a title. Every field is optional. Artwork is a URL or a path in the app's storage.
 *
 * @typedef {object} TitleMetadata
 * @property {string} [providerId] Unique across providers and kinds. Titles that share it are merged.
 * @property {string} [name]
 * @property {number} [year]
 * @property {string} [overview]
 * @property {string} [poster]
 * @property {string} [backdrop]
 * @property {string[]} [genres]
 * @property {number} [rating] From 0 to 10.
 * @property {number} [runtimeMin]
 * @property {{ name: string, role?: string }[]} [castMembers]
 * @property {string[]} [directors]
 * @property {string[]} [studios]
 * @property {string[]} [countries]
 * @property {string} [originalLanguage] ISO 639-1.
 * @property {string} [certification]
 * @property {EpisodeMetadata[]} [episodes]
 */

/**
 * @typedef {object} EpisodeMetadata Identified by `episodeNumber`, or without one by `airDate`.
 * @property {number} seasonNumber
 * @property {number} [episodeNumber]
 * @property {string} [airDate]
 * @property {string} [name]
 * @property {string} [overview]
 * @property {string} [still]
 */

/**
 * A provider that cannot reach what it needs rejects with the AppError `unreachable`, and the lookup stays queued.
 *
 * @typedef {object} MetadataProvider
 * @property {(request: MetadataRequest) => Promise<TitleMetadata | null>} getMetadata
 */

/**
 * @typedef {object} MetadataRequest
 * @property {{ id: string, kind: string, name: string, year: number | null }} title
 * @property {string} [providerId] For a searchable provider: the id of one of its results.
 * @property {string} language ISO 639-1.
 */

/**
 * @typedef {MetadataProvider & {
 *   searchTitles: (query: { text: string, kind?: 'movie' | 'series', language: string }) => Promise<SearchResult[]>,
 * }} SearchableMetadataProvider
 */

/**
 * @typedef {object} SearchResult
 * @property {string} providerId
 * @property {'movie' | 'series'} kind
 * @property {string} name
 * @property {number | null} year
 * @property {string} [overview]
 * @property {string} [poster]
 */

export {};
