import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';

import { BottomBarHeightContext } from '../hooks/useScreenInsets';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

const Tab = createBottomTabNavigator();

/** The tabs. Their screens extend under the bar and pad themselves with `useScreenInsets`. */
export function TabNavigator() {
  const [barHeight, setBarHeight] = useState(0);
  return (
    <BottomBarHeightContext value={barHeight}>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} onHeightChange={setBarHeight} />}
      >
        {TABS.map(({ name, component }) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
      </Tab.Navigator>
    </BottomBarHeightContext>
  );
}
