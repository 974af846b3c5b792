import 'react-native-gesture-handler/jestSetup';

import { TextDecoder } from 'node:util';

import { configure } from '@testing-library/react-native';

// @exodus/bytes detects Node by its Buffer and then needs Node's decoder, not Expo's UTF-8 polyfill.
Object.defineProperty(globalThis, 'TextDecoder', { value: TextDecoder, configurable: true, writable: true });

// Only a failing query waits this long; real SQLite and files are slow on a busy machine.
configure({ asyncUtilTimeout: 15000 });

// Screens run on real SQLite, files and timers, whose results arrive between a test's steps. React
// applies them as it does on a phone, and tests wait for them with `findBy` and `waitFor`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
  // The library's mock returns a new value on every render.
  useSharedValue: (initialValue) =>
    require('react').useState(() => ({
      value: initialValue,
      get() {
        return this.value;
      },
      set(value) {
        this.value = typeof value === 'function' ? value(this.value) : value;
      },
    }))[0],
}));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true, null] }));

// Nothing is laid out in Jest, so FlashList is given fixed measurements.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const windowLayout = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => windowLayout,
    measureFirstChildLayout: () => windowLayout,
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
  };
});
