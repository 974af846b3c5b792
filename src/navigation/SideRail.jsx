import { useNavigation, useNavigationState } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Logo, Text, Touchable } from '../components';
import { useSession } from '../hooks/useAccount';
import { RAIL_WIDTH, useLayout } from '../hooks/useLayout';
import { AccountAvatar } from '../screens/account/AccountAvatar';
import { TabButton } from './TabButton';
import { TABS } from './tabs';

function selectActiveTabIndex(stackState) {
  return stackState.routes.find((route) => route.name === 'Tabs')?.state?.index ?? 0;
}

function AccountButton() {
  const navigation = useNavigation();
  const { account } = useSession();
  const openAccount = () => navigation.navigate('Account', undefined, { pop: true });
  if (!account) return <IconButton icon={UserRound} label="Your account" onPress={openAccount} />;
  return (
    <Touchable aria-label="Your account" onPress={openAccount}>
      <AccountAvatar account={account} size={44} />
    </Touchable>
  );
}

/** The tabs of a wide window. It stays beside pushed screens too. */
export function SideRail() {
  const navigation = useNavigation();
  const activeTabIndex = useNavigationState(selectActiveTabIndex);
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  return (
    <View
      className="border-r border-border bg-surface"
      style={{ width: RAIL_WIDTH + insets.left, paddingLeft: insets.left }}
    >
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ flexGrow: 1, paddingTop: insets.top + 20, paddingBottom: insets.bottom }}
      >
        {isTablet ? (
          <View className="mb-6 items-center gap-1">
            <Logo size={32} />
            <Text variant="label" maxFontSizeMultiplier={1.25}>
              Kinora
            </Text>
          </View>
        ) : null}
        <View role="tablist" className="gap-2.5">
          {TABS.map((tab, index) => (
            <TabButton
              key={tab.name}
              tab={tab}
              isSelected={index === activeTabIndex}
              onPress={() => navigation.navigate('Tabs', { screen: tab.name, merge: true })}
            />
          ))}
        </View>
        {isTablet ? (
          <View className="mt-auto items-center py-4">
            <AccountButton />
          </View>
        ) : null}
      </ScrollView>
    </View>
  );
}
