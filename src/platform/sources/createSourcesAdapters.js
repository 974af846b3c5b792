import { fetch } from 'expo/fetch';

import { createWebDavProvider } from '../../services/sources/webdav/createWebDavProvider';
import { createBackgroundScheduler } from './createBackgroundScheduler';
import { createDownloader } from './createDownloader';
import { createNotifications } from './createNotifications';

/** The phone's adapters for network sources, downloads and the background task. */
export function createSourcesAdapters({ crypto, fileSystem, sourceProviders }) {
  return {
    // React Native's own fetch can neither stream a body nor leave a redirect unfollowed.
    sourceProviders: [...sourceProviders, createWebDavProvider({ fetch, crypto })],
    downloader: createDownloader({ fileSystem }),
    notifications: createNotifications(),
    backgroundScheduler: createBackgroundScheduler(),
  };
}
