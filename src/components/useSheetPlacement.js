import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../hooks/useLayout';

const RADIUS = 20;
const SIDE_WIDTH = 360;

/** Returns how a sheet is placed: a dialog on tablets, at the side in landscape, else at the bottom. */
export function useSheetPlacement() {
  const { isTablet, isLandscape, height } = useLayout();
  const insets = useSafeAreaInsets();
  if (isTablet) {
    return {
      container: { justifyContent: 'center', alignItems: 'center', padding: 48 },
      panel: { width: 520, borderRadius: RADIUS, paddingBottom: 12 },
      offset: { x: 0, y: 40, opacity: 0 },
    };
  }
  if (isLandscape) {
    return {
      // A video stays watchable beside it.
      scrimOpacity: 0.25,
      container: { alignItems: 'flex-end' },
      panel: {
        flex: 1,
        width: SIDE_WIDTH + insets.right,
        paddingRight: insets.right,
        paddingBottom: insets.bottom,
        borderTopLeftRadius: RADIUS,
        borderBottomLeftRadius: RADIUS,
      },
      offset: { x: SIDE_WIDTH + insets.right, y: 0, opacity: 1 },
    };
  }
  return {
    isDraggable: true,
    container: { justifyContent: 'flex-end', paddingTop: insets.top + 12 },
    panel: { paddingBottom: insets.bottom + 8, borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
    offset: { x: 0, y: height * 0.8, opacity: 1 },
  };
}
