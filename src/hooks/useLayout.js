import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_RAIL_WINDOW_WIDTH = 768;
const MIN_TABLET_HEIGHT = 500;
const MAX_SHORT_HEIGHT = 640;
const MIN_LARGE_FONT_SCALE = 1.5;

/** Width of the side rail, without the safe area. */
export const RAIL_WIDTH = 88;

/**
 * Returns the window's size class. A phone in landscape has the rail but is no tablet.
 * `contentWidth` is the width of a screen beside the rail, inside the safe area.
 */
export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const hasRail = width >= MIN_RAIL_WINDOW_WIDTH;
  const isTablet = hasRail && height >= MIN_TABLET_HEIGHT;
  return {
    width,
    height,
    fontScale,
    hasLargeText: fontScale >= MIN_LARGE_FONT_SCALE,
    isShort: height <= MAX_SHORT_HEIGHT,
    hasRail,
    isTablet,
    isLandscape: width > height,
    pageInset: isTablet ? 24 : 16,
    contentWidth: width - insets.left - insets.right - (hasRail ? RAIL_WIDTH : 0),
  };
}
