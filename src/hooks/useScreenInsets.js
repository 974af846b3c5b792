import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Height of the bars that float over the bottom of a screen. */
export const BottomBarHeightContext = createContext(0);

/** Returns the safe area, with `bottom` extended over the tab bar and the activity bars. */
export function useScreenInsets() {
  const insets = useSafeAreaInsets();
  return { ...insets, bottom: Math.max(insets.bottom, useContext(BottomBarHeightContext)) };
}
