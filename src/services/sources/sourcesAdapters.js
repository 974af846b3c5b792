/**
 * @typedef {object} Downloader
 * @property {(request: DownloadRequest) => Promise<void>} downloadFile Writes the body of a GET to
 *   `path`, replacing that file. Rejects on a status outside 2xx, a lost connection or an abort.
 *
 * @typedef {object} DownloadRequest
 * @property {string} url
 * @property {Record<string, string>} headers
 * @property {string} path Relative to the app's private directory.
 * @property {(receivedBytes: number) => void} onProgress
 * @property {AbortSignal} signal
 */

/**
 * @typedef {object} Notifications
 * @property {() => Promise<boolean>} requestPermission Asks if the system still allows asking.
 * @property {(content: { title: string, body: string }) => Promise<void>} showNotification
 */

/**
 * @typedef {object} BackgroundScheduler
 * @property {(runTask: (signal: AbortSignal) => Promise<void>) => void} defineTask Must be called
 *   while the bundle loads, because the system can start the app without its UI. `signal` aborts
 *   when the task's time is up.
 * @property {() => Promise<void>} scheduleTask
 */

export {};
