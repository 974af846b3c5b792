/**
 * The interface between the playback session and a native player. Every implementation passes
 * test/playback/describePlayerEngineContract.jsx.
 *
 * @typedef {object} PlayerEngine
 * @property {'system' | 'libVlc'} name
 * @property {EngineCapabilities} capabilities
 * @property {(options: PlayerOptions, listener: PlayerListener) => EnginePlayer} createPlayer Loads one stream
 *   and plays it from `startSec`, with subtitles off.
 * @property {Function} Surface The component that shows a player. Props: `player` (an EnginePlayer of this
 *   engine, or null between files), `contentFit` ('contain', 'cover' or 'fill'), `width` and `height`. It must
 *   stay mounted for as long as the player lives.
 */

/**
 * @typedef {object} EngineCapabilities
 * @property {boolean} pictureInPicture The player has `startPictureInPicture`.
 * @property {boolean} scrubPreviews The player has `createPreviewImage`.
 * @property {boolean} externalPlayback The picture follows an AirPlay route.
 * @property {boolean} requestHeaders The engine sends `stream.headers`. Otherwise it uses `stream.credentials`.
 * @property {boolean} contentUris The engine opens Android's `content://` URIs.
 */

/**
 * @typedef {object} MediaStream
 * @property {string} uri
 * @property {Record<string, string>} [headers]
 * @property {{ username: string, password: string } | null} [credentials]
 * @property {boolean} [requiresDigest]
 * @property {boolean} isRemote
 */

/**
 * @typedef {object} PlayerOptions
 * @property {MediaStream} stream
 * @property {number} startSec
 * @property {number} speed
 * @property {boolean} playsInBackground
 * @property {{ title: string, subtitle: string | null, artworkUri: string | null }} metadata For the lock screen.
 */

/**
 * No method is called during `createPlayer`. Events that arrive after `release` are ignored.
 *
 * @typedef {object} PlayerListener
 * @property {(media: { durationSec: number }) => void} onLoad `durationSec` is 0 while unknown; it may be called again.
 * @property {(tracks: { audioTracks: Track[], subtitleTracks: Track[] }) => void} onTracksChange
 * @property {(positionSec: number) => void} onProgress About four times a second.
 * @property {(isPlaying: boolean) => void} onPlayingChange Includes pauses by the system; excludes buffering.
 * @property {(isBuffering: boolean) => void} onBufferingChange
 * @property {() => void} onEnd The stream ended, which includes some dropped connections.
 * @property {(message: string) => void} onError
 */

/**
 * @typedef {object} EnginePlayer
 * @property {() => void} play
 * @property {() => void} pause
 * @property {(positionSec: number) => void} seekTo
 * @property {(speed: number) => void} setSpeed Leaves a paused player paused.
 * @property {(trackId: string) => void} selectAudioTrack
 * @property {(trackId: string | null) => void} selectSubtitleTrack
 * @property {() => Promise<void>} [startPictureInPicture]
 * @property {(positionSec: number) => Promise<object>} [createPreviewImage] Resolves to an expo-image source.
 * @property {() => void} release
 */

/** @typedef {import('../../domain/playback/tracks').Track} Track */

export {};
