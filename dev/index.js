import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { navigationRef } from '../src/navigation/navigationRef';
import { createBrowserHost } from './browser/createBrowserHost';
import { createDevSession } from './createDevSession';
import { DevRoot } from './menu/DevRoot';

const isBrowser = Platform.OS === 'web';
// Playwright opens `/?automated` and then starts the session itself, through `window.kinora`.
const isAutomated = isBrowser && window.location.search.includes('automated');

// Native modules throw on import in a browser, so the phone's are loaded only on a phone.
const hostPromise = isBrowser
  ? Promise.resolve(createBrowserHost({ isAutoSaved: !isAutomated }))
  : import('./createPhoneHost').then((module) => module.createPhoneHost());
const session = createDevSession({ hostPromise, isBrowser });

const getInstance = () => session.store.getState().instance;

globalThis.kinora = {
  ...session,
  navigation: navigationRef,
  get services() {
    return getInstance()?.services;
  },
  get adapters() {
    return getInstance()?.adapters;
  },
  get controls() {
    return getInstance()?.controls;
  },
  get fakes() {
    return getInstance()?.controls.fakes;
  },
};

registerRootComponent(() => createElement(DevRoot, { session, hasMenu: !isAutomated }));
if (!isAutomated) session.launch();
