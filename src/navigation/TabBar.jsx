import { View } from 'react-native';

import { BlurBackground } from '../components';
import { useLayout } from '../hooks/useLayout';
import { ActivityBars } from './ActivityBars';
import { TabButton } from './TabButton';
import { TABS } from './tabs';

/** The blurred tab bar below the activity bars. Beside a side rail only the activity bars remain. */
export function TabBar({ state, navigation, insets, onHeightChange }) {
  const { hasRail } = useLayout();

  function selectTab(route) {
    // Lists listen to this event to scroll to the top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View
      pointerEvents="box-none"
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      className="absolute inset-x-0 bottom-0"
    >
      <ActivityBars bottomInset={hasRail ? insets.bottom : 0} />
      {hasRail ? null : (
        <View className="border-t border-border" style={{ paddingBottom: Math.max(insets.bottom - 8, 4) }}>
          <BlurBackground />
          <View role="tablist" className="flex-row px-1 pt-1">
            {state.routes.map((route, index) => (
              <TabButton
                key={route.key}
                tab={TABS[index]}
                isSelected={index === state.index}
                onPress={() => selectTab(route)}
                className="flex-1"
              />
            ))}
          </View>
        </View>
      )}
    </View>
  );
}
