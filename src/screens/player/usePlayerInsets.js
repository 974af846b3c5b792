import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../hooks/useLayout';

/** Returns the distance of the controls from each edge. Both sides take the larger inset, which keeps them centred. */
export function usePlayerInsets() {
  const insets = useSafeAreaInsets();
  const { isTablet, isLandscape } = useLayout();
  const margin = isTablet ? 32 : 16;
  const sideMargin = isLandscape && !isTablet ? 24 : margin;
  return {
    top: Math.max(insets.top + 8, margin),
    bottom: Math.max(insets.bottom + 8, isLandscape ? margin : margin + 12),
    side: Math.max(insets.left, insets.right, sideMargin),
  };
}
