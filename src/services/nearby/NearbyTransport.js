/**
 * Finds devices and connects to them. Errors are AppErrors with the code `localNetworkDenied`,
 * `unreachable`, `notPaired`, `notShared`, `notFound` or `targetRefused`.
 *
 * @typedef {object} NearbyTransport
 * @property {(onDevices: (devices: NearbyDevice[]) => void) => Promise<Discovery>} startDiscovery
 *   Calls `onDevices` with the whole list whenever it changes.
 * @property {(deviceId: string) => Promise<CastTarget>} connectTarget
 * @property {(deviceId: string) => SharedLibrary} getSharedLibrary
 */

/**
 * @typedef {object} Discovery
 * @property {Promise<void>} settled Resolves when the first search has had time for its replies.
 * @property {() => void} stop
 */

/**
 * @typedef {object} NearbyDevice
 * @property {string} id
 * @property {string} name
 * @property {'kinora' | 'browser' | 'dlna'} protocol
 * @property {'tv' | 'computer' | 'tablet' | 'phone'} formFactor
 * @property {('castTarget' | 'sharedLibrary')[]} roles Empty for an unpaired device.
 * @property {boolean} needsPairing
 * @property {number | null} videoCount The size of the shared library.
 */

/**
 * A device that plays one file at a time under this device's control.
 *
 * @typedef {object} CastTarget
 * @property {import('../../domain/nearby/castCapabilities').CastCapabilities} capabilities
 * @property {(media: CastMedia, options: { startSec: number, speed: number, onActivity?: () => void })
 *   => Promise<{ isStreamedFromPhone: boolean }>} load Starts playback. A target that reports by itself
 *   calls `onActivity` with each report.
 * @property {(command: import('../../domain/nearby/castMessages').CastCommand) => Promise<void>} sendCommand
 * @property {() => Promise<import('../../domain/nearby/castMessages').CastStatus>} getStatus
 * @property {() => Promise<void>} release Revokes the target's access to the file. Sends nothing.
 */

/**
 * @typedef {object} CastMedia
 * @property {string} fileId
 * @property {string} name
 * @property {string} caption The episode, or the year and genre.
 * @property {string} container
 * @property {number | null} durationSec
 * @property {number} sizeBytes
 * @property {() => Promise<MediaReader>} openReader
 * @property {CastSubtitle[]} subtitles The subtitle files beside the video.
 * @property {string | null} preferredSubtitleId
 */

/**
 * @typedef {object} CastSubtitle
 * @property {string} id
 * @property {string} label
 * @property {string | null} language
 * @property {() => Promise<{ startSec: number, endSec: number, text: string }[]>} readCues
 */

/**
 * @typedef {object} MediaReader
 * @property {number} sizeBytes
 * @property {(offset: number, length: number) => Promise<Uint8Array>} readBytes
 * @property {() => unknown} [close]
 */

/**
 * Read-only access to another device's library.
 *
 * @typedef {object} SharedLibrary
 * @property {(query: { text: string, offset: number })
 *   => Promise<{ titles: SharedTitle[], nextOffset: number | null }>} listTitles
 * @property {(titleId: string) => Promise<SharedTitle & { overview: string, videos: SharedVideo[] }>} getTitle
 * @property {(titleId: string) => Promise<string | null>} getPosterUri
 * @property {(fileId: string) => Promise<SharedStream>} openStream
 */

/**
 * @typedef {import('zod').infer<typeof import('../../domain/nearby/peerMessages').sharedTitleSchema>} SharedTitle
 * @typedef {import('zod').infer<typeof import('../../domain/nearby/peerMessages').sharedVideoSchema>} SharedVideo
 */

/**
 * @typedef {object} SharedStream
 * @property {string} fileId
 * @property {string} name
 * @property {string} caption
 * @property {string} container
 * @property {number | null} durationSec
 * @property {string} uri An address that this device's player can open.
 * @property {CastSubtitle[]} subtitles
 * @property {() => Promise<void>} close
 */

export {};
