/**
 * Read-only access to one type of storage. Paths are decoded, separated by `/` and relative to the top of the
 * storage, which is `''`. A failure is an AppError with the code `authExpired`, `unreachable`, `notFound`,
 * `permissionDenied` (one file or directory) or `rangeUnsupported`.
 *
 * @typedef {object} SourceProvider
 * @property {string} type Stored with each source, so it never changes.
 * @property {string} displayName
 * @property {'device' | 'cloud' | 'server'} category
 * @property {string} [tint] The theme colour of its icon.
 * @property {(input: object) => Promise<SourceAuthorization | null>} authorizeSource Null if the viewer cancels.
 * @property {(connection: SourceConnection, path: string, options?: ListOptions) => Promise<DirectoryPage>} listDirectory
 * @property {(connection: SourceConnection, path: string, offset: number, length: number, options?: { signal?: AbortSignal }) => Promise<Uint8Array>} readBytes
 *   Short only at the end of the file.
 * @property {(connection: SourceConnection, path: string, options?: { signal?: AbortSignal }) => Promise<StreamUrl>} getStreamUrl
 */

/**
 * @typedef {object} SourceConnection
 * @property {object} config Stored in the database.
 * @property {object | null} credentials Stored in the secure store.
 */

/** @typedef {SourceConnection & { label: string }} SourceAuthorization */

/** @typedef {{ cursor?: string | null, signal?: AbortSignal }} ListOptions */

/** @typedef {{ entries: DirectoryEntry[], nextCursor: string | null }} DirectoryPage */

/** @typedef {{ name: string, isDirectory: boolean, sizeBytes: number, modifiedAt: number }} DirectoryEntry */

/**
 * @typedef {object} StreamUrl
 * @property {string} url
 * @property {Record<string, string>} [headers]
 * @property {{ username: string, password: string } | null} [credentials] For an engine that takes no headers.
 * @property {boolean} [requiresDigest] If true, `headers` are valid for one request only.
 */

export {};
