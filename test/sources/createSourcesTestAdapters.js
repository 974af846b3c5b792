import { createFetchDownloader } from '../../dev/sources/createFetchDownloader';
import { createNodeWebDavProvider } from './connectWebDav';

/** `shown` collects the notifications; `isGranted` is the answer to the permission prompt. */
function createNotifications() {
  const notifications = {
    shown: [],
    isGranted: true,
    requestPermission: async () => notifications.isGranted,
    showNotification: async (content) => void notifications.shown.push(content),
  };
  return notifications;
}

/** `runTask(signal)` is the defined task, for a test to run as the system would. */
function createBackgroundScheduler() {
  const scheduler = {
    isScheduled: false,
    defineTask: (runTask) => Object.assign(scheduler, { runTask }),
    scheduleTask: async () => void (scheduler.isScheduled = true),
  };
  return scheduler;
}

/** The real WebDAV provider on Node's fetch, and recording stand-ins for the system's services. */
export function createSourcesTestAdapters({ fileSystem, sourceProviders }) {
  return {
    sourceProviders: [...sourceProviders, createNodeWebDavProvider()],
    downloader: createFetchDownloader({ fileSystem }),
    notifications: createNotifications(),
    backgroundScheduler: createBackgroundScheduler(),
  };
}
