// The shapes that `library` returns for one title or one file.

/**
 * @typedef {object} FileSummary
 * @property {string} id
 * @property {string} fileName
 * @property {string} container
 * @property {number} sizeBytes
 * @property {number | null} durationSec
 * @property {number | null} width
 * @property {number | null} height
 * @property {string | null} hdrTransfer
 * @property {string | null} edition
 * @property {number | null} partNumber
 * @property {boolean} isOnDevice Imported, downloaded or in a directory of the device.
 * @property {boolean} isDownloaded
 * @property {import('../../domain/availability').Availability} availability
 */

/**
 * @typedef {object} EpisodeItem
 * @property {string} key
 * @property {number} seasonNumber 0 for specials.
 * @property {number | null} episodeNumber Null for an episode that has only an air date.
 * @property {string | null} airDate
 * @property {string | null} name
 * @property {string | null} overview
 * @property {string | null} stillUri
 * @property {number} positionSec 0 unless it is half watched.
 * @property {boolean} seen
 * @property {FileSummary} file The one that plays.
 * @property {FileSummary[]} files All its versions.
 */

/**
 * @typedef {import('./createTitleCards').TitleCard & {
 *   overview: ?string, castMembers: { name: string, role?: string }[], directors: string[], studios: string[],
 *   countries: string[], originalLanguage: ?string, certification: ?string,
 *   files: FileSummary[],
 *   seasons: { seasonNumber: number, episodes: EpisodeItem[] }[],
 *   extras: (FileSummary & { name: string, extraType: string })[],
 * }} TitleDetail `files` holds a movie's versions and parts, or all files of a series.
 */

/**
 * The stored media file (`container`, `sizeBytes`, `durationSec`, `width`, `height`, `rotation`, `videoCodec`,
 * `hdrTransfer`, `audioTracks`, `subtitleTracks`, `chapters`, `edition`, `partNumber`), and:
 *
 * @typedef {object} FileInfo
 * @property {string} fileName
 * @property {{ sourceId: ?string, sourceLabel: ?string, path: string }[]} locations No source: imported.
 */

/**
 * @typedef {object} Playable
 * @property {string} fileId
 * @property {string} titleId
 * @property {string} kind
 * @property {string} name Of the movie or series.
 * @property {number | null} year
 * @property {{ seasonNumber: number, episodeNumber: ?number, episodeNumbers: number[], airDate: ?string, name: ?string, overview: ?string } | null} episode
 * @property {number | null} partNumber
 * @property {string | null} posterUri
 * @property {string | null} artworkUri Wide if there is any: the episode's still, the backdrop or a frame.
 * @property {number} startSec
 * @property {number | null} durationSec
 * @property {import('../../domain/availability').Availability} availability
 * @property {FileInfo} file
 */

export {};
