import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../hooks/useLayout';
import { BottomBarHeightContext } from '../hooks/useScreenInsets';
import { useSettings } from '../hooks/useSettings';
import { ActivityBars } from './ActivityBars';
import { SideRail } from './SideRail';

function RailFrame({ children }) {
  const { hasRail } = useLayout();
  const hasOnboarded = useSettings((settings) => settings.hasOnboarded);
  const isRailVisible = hasRail && hasOnboarded;
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 flex-row"
      style={{ paddingLeft: isRailVisible ? 0 : insets.left, paddingRight: insets.right }}
    >
      {isRailVisible ? <SideRail /> : null}
      <View className="flex-1 overflow-hidden">{children}</View>
    </View>
  );
}

function ActivityBarsFrame({ children }) {
  const insets = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(0);
  return (
    <>
      <BottomBarHeightContext value={barHeight}>{children}</BottomBarHeightContext>
      <View
        pointerEvents="box-none"
        onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}
        className="absolute inset-x-0 bottom-0"
      >
        <ActivityBars bottomInset={insets.bottom} />
      </View>
    </>
  );
}

/** The layout of the tabs: the side safe areas, and the rail in a wide window. */
export const renderTabsLayout = ({ children }) => <RailFrame>{children}</RailFrame>;

/** The layout of a pushed screen. It keeps the activity bars, so that whatever plays has a control on screen. */
export const renderPushedLayout = ({ children }) => (
  <RailFrame>
    <ActivityBarsFrame>{children}</ActivityBarsFrame>
  </RailFrame>
);
