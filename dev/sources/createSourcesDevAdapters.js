import { createElement } from 'react';
import { createStore } from 'zustand/vanilla';

import { createWebDavProvider } from '../../src/services/sources/webdav/createWebDavProvider';
import { ConsentScreen } from './ConsentScreen';
import { createFakeCloudProvider } from './createFakeCloudProvider';
import { createFakeDownloader } from './createFakeDownloader';
import { createFetchDownloader } from './createFetchDownloader';
import { listFakeClouds } from './fakeClouds';

const POLL_INTERVAL_MS = 100;
/** Longer than the interval at which a scan stores what it has read. */
const SLOW_READ_MS = 600;
/** A held scan stops at these files, so that it shows both progress and new titles. */
const HELD_FILE_PATTERN = /S02E0[34]\.mp4$/;

const sleep = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

function addConsentScreen(controls) {
  const store = createStore(() => ({ request: null }));
  controls.addOverlay(() => createElement(ConsentScreen, { store }));
  return (brand) => new Promise((resolve) => store.setState({ request: { brand, resolve } }));
}

function addCloudControls(controls, providers) {
  controls.addSwitch({ id: 'cloudUnreachable', label: 'Clouds are unreachable' });
  controls.addSwitch({ id: 'cloudEmpty', label: 'Clouds list no files' });
  controls.addSwitch({ id: 'holdScans', label: 'Hold cloud scans half way' });
  controls.addSwitch({ id: 'holdDownloads', label: 'Hold cloud downloads half way' });
  controls.addAction({
    id: 'expireCloudSignIns',
    label: 'Expire cloud sign-ins',
    run({ scanner }) {
      for (const provider of providers) provider.revokeTokens();
      return scanner.scanAllSources();
    },
  });
  controls.addAction({
    id: 'runBackgroundTask',
    label: 'Run the background task',
    run: ({ backgroundRefresh }) => backgroundRefresh.runRefresh(new AbortController().signal),
  });
}

function createBrowserAdapters({ crypto, fileSystem, sourceProviders }, controls) {
  const shownNotifications = [];
  controls.addSwitch({ id: 'notificationsDenied', label: 'Notifications are denied' });
  controls.expose('notifications', shownNotifications);
  return {
    sourceProviders: [...sourceProviders, createWebDavProvider({ fetch, crypto })],
    downloader: createFetchDownloader({ fileSystem }),
    notifications: {
      requestPermission: async () => !controls.isOn('notificationsDenied'),
      showNotification: async (content) => void shownNotifications.push(content),
    },
  };
}

/** Adds the four fake clouds with their switches, and in a browser the stand-ins for the phone's adapters. */
export function createSourcesDevAdapters({ adapters, controls, isBrowser }) {
  const deviceAdapters = isBrowser ? createBrowserAdapters(adapters, controls) : adapters;
  const clouds = listFakeClouds();
  const requestConsent = addConsentScreen(controls);

  async function waitWhileOn(switchId, signal) {
    while (controls.isOn(switchId) && !signal?.aborted) await sleep(POLL_INTERVAL_MS);
  }

  async function waitBeforeRead(path, signal) {
    if (controls.isOn('holdScans')) await sleep(SLOW_READ_MS);
    if (HELD_FILE_PATTERN.test(path)) await waitWhileOn('holdScans', signal);
  }

  const providers = clouds.map((cloud) =>
    createFakeCloudProvider({
      ...cloud,
      requestConsent,
      isUnreachable: () => controls.isOn('cloudUnreachable') || controls.isOn('offline'),
      isEmpty: () => controls.isOn('cloudEmpty'),
      waitBeforeRead,
    }),
  );
  addCloudControls(controls, providers);

  return {
    sourceProviders: [...deviceAdapters.sourceProviders, ...providers],
    notifications: deviceAdapters.notifications,
    downloader: createFakeDownloader({
      files: clouds.flatMap(({ files }) => Object.values(files)),
      fileSystem: adapters.fileSystem,
      fallback: deviceAdapters.downloader,
      waitWhileHeld: (signal) => waitWhileOn('holdDownloads', signal),
    }),
    // The dev entry creates its services asynchronously, too late to define a task. The dev menu runs it instead.
    backgroundScheduler: { defineTask() {}, async scheduleTask() {} },
  };
}
