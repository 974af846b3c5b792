import { getBrightnessAsync } from 'expo-brightness';
import { AppState, Platform } from 'react-native';

import { createBrightness } from './createBrightness';

jest.mock('expo-brightness', () => {
  const SYSTEM_LEVEL = 0.4;
  let level = SYSTEM_LEVEL;
  return {
    getBrightnessAsync: async () => level,
    setBrightnessAsync: async (nextLevel) => void (level = nextLevel),
    restoreSystemBrightnessAsync: async () => void (level = SYSTEM_LEVEL),
  };
});

it('restores the level from before the first change', async () => {
  const brightness = createBrightness();
  await Promise.all([brightness.setLevel(0.8), brightness.setLevel(0.9)]);
  const changedLevel = await getBrightnessAsync();

  await brightness.restore();

  expect([changedLevel, await getBrightnessAsync()]).toEqual([0.9, 0.4]);
});

it('lifts the change while another app is in front on iOS, where it affects the whole device', async () => {
  AppState.addEventListener.mockClear();
  const brightness = createBrightness();
  await brightness.setLevel(0.9);
  const levels = [];

  for (const appState of ['inactive', 'active']) {
    await AppState.addEventListener.mock.lastCall?.[1](appState);
    levels.push(await getBrightnessAsync());
  }
  await brightness.restore();

  expect(levels).toEqual(Platform.select({ ios: [0.4, 0.9], android: [0.9, 0.9] }));
});
