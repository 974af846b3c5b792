import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import { ServicesContext } from '../../hooks/useServices';
import { PlayerUiProvider } from './PlayerUiContext';
import { useControlsVisibility } from './useControlsVisibility';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function getVisibilityAfter(elapsedMs, { isPlaying = true, isScreenReaderEnabled = false } = {}) {
  const services = {
    playback: { store: createStore(() => ({ status: 'ready', isPlaying, positionSec: 0 })) },
  };
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <PlayerUiProvider>{children}</PlayerUiProvider>
    </ServicesContext>
  );
  const { result } = renderHook(() => useControlsVisibility(isScreenReaderEnabled), { wrapper });
  act(() => jest.advanceTimersByTime(elapsedMs));
  return result.current;
}

it('hides the controls after 4 s', () => {
  expect([getVisibilityAfter(3999), getVisibilityAfter(4000)]).toEqual([true, false]);
});

it('keeps the controls while paused', () => {
  expect(getVisibilityAfter(60_000, { isPlaying: false })).toBe(true);
});

it('keeps the controls under a screen reader', () => {
  expect(getVisibilityAfter(60_000, { isScreenReaderEnabled: true })).toBe(true);
});
