/**
 * Read-only access to the viewer's own directories on the device. `rootUri` is the result of
 * `pickDirectory`, or null for the app's shared directory.
 *
 * @typedef {object} DeviceDirectories
 * @property {string|null} sharedDirectoryName Set where the system's file manager shows a directory
 *   of the app's (iOS).
 * @property {(() => Promise<{ uri: string, name: string }|null>)|null} pickDirectory Set where access to
 *   a picked directory outlasts the process (Android). Resolves to null if the viewer cancels;
 *   rejects with AppError `unsupportedDirectory`.
 * @property {(rootUri: string|null, path: string) => string} getUri
 * @property {(rootUri: string|null, path: string) => Promise<DirectoryEntry[]|null>} listEntries
 *   Resolves to null when the directory is absent or access to it was revoked.
 *
 * @typedef {import('../sources/SourceProvider').DirectoryEntry} DirectoryEntry
 */

/**
 * @typedef {object} FrameExtractor
 * @property {(request: FrameRequest) => Promise<string|null>} extractFrame Resolves to the URI of a
 *   temporary JPEG file, or null when the device cannot decode the video.
 *
 * @typedef {object} FrameRequest
 * @property {string} uri
 * @property {Record<string, string>} [headers]
 * @property {number} timeSec
 */

/**
 * @typedef {object} ImageScaler
 * @property {(uri: string, maxEdgePx: number) => Promise<string|null>} scaleImage Resolves to the URI
 *   of a temporary JPEG file whose longer edge is at most `maxEdgePx`, or null for an undecodable image.
 */

export {};
