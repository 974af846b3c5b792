/**
 * The device capabilities that `createServices` takes. `src/platform/` implements them for phones, `test/` for
 * Node and `dev/` for the browser preview. A feature's own adapters are described in its directory.
 *
 * @typedef {object} CoreAdapters
 * @property {'ios' | 'android'} platformName
 * @property {DatabaseStorage} databaseStorage
 * @property {FileSystem} fileSystem
 * @property {SecureStore} secureStore
 * @property {Network} network
 * @property {{ subscribe: (listener: (isForeground: boolean) => void) => () => void }} appState
 * @property {{ now: () => number }} clock Milliseconds since the epoch, by the device's clock.
 * @property {Crypto} crypto
 * @property {FilePicker} filePicker
 * @property {{ activate: (tag: string) => Promise<void>, deactivate: (tag: string) => Promise<void> }} keepAwake
 * @property {{ shareFile: (uri: string, options: { mimeType: string }) => Promise<void> }} fileSharer The share sheet.
 * @property {{ open: () => Promise<void> }} systemSettings Opens the app's page in the system settings.
 * @property {string | null} apiUrl The backend's address; null in a build without sync.
 * @property {import('./metadata/MetadataProvider').SearchableMetadataProvider | null} metadataProvider
 * @property {import('./sources/SourceProvider').SourceProvider[]} sourceProviders
 */

/**
 * @typedef {object} DatabaseStorage
 * @property {() => Promise<boolean>} exists
 * @property {(keyHex: string) => Promise<DatabaseConnection>} open Creates the database if it does not exist.
 * @property {(suffix: string) => Promise<void>} setAside Renames the closed database, so that `exists` is false.
 */

/**
 * @typedef {object} DatabaseConnection Parameters are positional: strings, numbers or null.
 * @property {(sql: string, parameters: unknown[]) => Promise<object[]>} all
 * @property {(sql: string, parameters: unknown[]) => Promise<{ changeCount: number }>} run
 * @property {(sql: string) => Promise<void>} exec Runs several statements.
 * @property {() => Promise<void>} close
 */

/**
 * A `path` is relative to the app's private directory; writing to one creates its parent directories and replaces
 * an existing file. A `uri` is absolute and may name a file that the app does not own.
 *
 * @typedef {object} FileSystem
 * @property {(path: string) => string} getUri
 * @property {() => Promise<number>} getFreeBytes
 * @property {(path: string) => Promise<number | null>} getSize Null if the file does not exist.
 * @property {(path: string) => Promise<string[]>} listNames Empty if the directory does not exist.
 * @property {(path: string) => Promise<Uint8Array>} readFile
 * @property {(path: string, bytes: Uint8Array) => Promise<void>} writeFile
 * @property {(path: string) => Promise<FileAppender>} openAppender Keeps the bytes of an existing file.
 * @property {(fromPath: string, toPath: string) => Promise<void>} move
 * @property {(path: string) => Promise<void>} remove Removes a file or a directory tree, if it exists.
 * @property {(uri: string) => Promise<number>} getUriSize Rejects if the file cannot be read.
 * @property {(uri: string) => Promise<FileReader>} openReader Of `content://` URIs, only those of a document.
 * @property {(uri: string, path: string, options?: CopyOptions) => Promise<void>} copyFromUri
 * @property {(uri: string, path: string) => Promise<void>} moveFromUri Only for a temporary copy.
 */

/**
 * @typedef {object} FileReader
 * @property {number} sizeBytes
 * @property {(offset: number, length: number) => Promise<Uint8Array>} readBytes Short only at the end of the file.
 * @property {() => Promise<void>} close
 */

/** @typedef {{ append: (bytes: Uint8Array) => Promise<void>, close: () => Promise<void> }} FileAppender */

/** @typedef {{ onProgress?: (copiedBytes: number) => void, signal?: AbortSignal }} CopyOptions */

/**
 * Items are readable after the first unlock. Keys consist of letters, digits, `.`, `-` and `_`.
 *
 * @typedef {object} SecureStore
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string, options?: { isDeviceOnly?: boolean }) => Promise<void>} setItem
 *   A device-only item is not restored onto another phone.
 * @property {(key: string) => Promise<void>} removeItem
 */

/** @typedef {{ isConnected: boolean, isWifi: boolean, isInternetReachable: boolean }} NetworkState */

/**
 * @typedef {object} Network
 * @property {() => Promise<NetworkState>} getState
 * @property {(listener: (state: NetworkState) => void) => () => void} subscribe
 * @property {() => Promise<string | null>} getIpAddress The IPv4 address on Wi-Fi.
 */

/**
 * @typedef {object} Crypto
 * @property {(bytes: Uint8Array) => Promise<Uint8Array>} hashSha256
 * @property {(byteCount: number) => Uint8Array} getRandomBytes
 * @property {() => string} createUuid
 */

/**
 * @typedef {object} IncomingFile
 * @property {string} path The file's name, with the directories that it was picked or uploaded with.
 * @property {string} uri
 * @property {boolean} isTemporaryCopy True only if nobody else owns the file, so that it may be moved.
 */

/**
 * Each function resolves to an empty result if the viewer cancels, and rejects with the AppError
 * `permissionDenied` if the system refuses access.
 *
 * @typedef {object} FilePicker
 * @property {() => Promise<IncomingFile[]>} pickFiles Any number of files of any type.
 * @property {() => Promise<IncomingFile[]>} pickVideosFromPhotos
 * @property {() => Promise<IncomingFile | null>} pickFile One file of any type.
 * @property {() => Promise<IncomingFile | null>} pickImage
 */

export {};
