// The adapters that `createSystemServices` takes.

/**
 * Both subscriptions first deliver what arrived while nobody listened, such as the link that launched the app. Each
 * returns the function that unsubscribes.
 *
 * @typedef {object} IncomingLinks Links, quick actions, Siri and Spotlight, all as URLs.
 * @property {(listener: (url: string) => void) => () => void} subscribe
 */

/**
 * @typedef {object} IncomingFiles "Open in Kinora" and the share sheet.
 * @property {(listener: (delivery: FileDelivery) => void) => () => void} subscribe
 */

/**
 * @typedef {object} FileDelivery
 * @property {import('../adapters').IncomingFile[]} files
 * @property {() => void} release Gives up access to the files. Call it once they are imported.
 */

/**
 * @typedef {object} Spotlight The system's search index. Null on Android, which has none for apps.
 * @property {(items: SpotlightItem[]) => Promise<void>} indexItems Replaces items with the same `link`.
 * @property {(links: string[]) => Promise<void>} removeItems
 * @property {() => Promise<void>} removeAllItems
 */

/**
 * @typedef {object} SpotlightItem
 * @property {string} link Identifies the item, and is opened when it is tapped.
 * @property {string} name
 * @property {string} detail
 * @property {string[]} keywords
 * @property {string | null} artworkUri Only a `file:` URI is shown.
 */

/**
 * @typedef {object} SystemShortcuts Quick actions and Siri's suggestions on iOS; dynamic shortcuts on Android.
 * @property {(titles: SuggestedTitle[]) => Promise<boolean>} publishTitles Replaces the earlier titles. Resolves to
 *   false if the system refused, as Android does when an app in the background publishes too often.
 */

/**
 * @typedef {object} SuggestedTitle
 * @property {string} id
 * @property {string} link Plays a title in Continue Watching, and opens any other.
 * @property {string} name
 * @property {string} detail
 * @property {string | null} artworkUri Only a `file:` URI is shown.
 * @property {boolean} isInContinueWatching
 */

/**
 * @typedef {object} CloudBackup Null on Android, whose manifest keeps all files out of backups.
 * @property {(paths: string[]) => Promise<void>} excludeDirectories Creates and excludes these private directories,
 *   and excludes the directory that is visible in Files.
 */

export {};
