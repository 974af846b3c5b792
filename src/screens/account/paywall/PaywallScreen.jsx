import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton, Logo, Text, Touchable } from '../../../components';
import { TRIAL_DURATION_DAYS } from '../../../domain/tiers';
import { useOffer, useSession } from '../../../hooks/useAccount';
import { useLayout } from '../../../hooks/useLayout';
import { ThemeScope } from '../../../theme';
import { useRestore } from '../useRestore';
import { ComparisonTable } from './ComparisonTable';
import { PaywallActions } from './PaywallActions';
import { PaywallStatus } from './PaywallStatus';
import { getHeadline } from './paywallWording';
import { PosterWall } from './PosterWall';
import { TrialTimeline } from './TrialTimeline';
import { usePaywallState } from './usePaywallState';

const COLUMN_CLASS_NAME = 'w-full max-w-[480px] self-center px-4';
const MIN_HEIGHT_FOR_FIXED_FOOTER = 500;

function RestoreButton() {
  const restore = useRestore();
  return (
    <Touchable
      aria-busy={restore.isPending}
      disabled={restore.isPending}
      onPress={restore.run}
      className="min-h-11 justify-center rounded-full border border-white/15 bg-black/60 px-4"
    >
      <Text variant="label">Restore</Text>
    </Touchable>
  );
}

function Headline({ feature }) {
  return (
    <View className="items-center gap-1">
      <View className="flex-row items-center gap-2.5">
        <Logo size={34} />
        <Text role="heading" variant="display">
          Kinora{' '}
          <Text variant="display" color="accentText">
            Pro
          </Text>
        </Text>
      </View>
      <Text color="muted" className="text-center">
        {getHeadline(feature)}
      </Text>
    </View>
  );
}

/** The route `Paywall { feature }`. Like the Player, it is always dark. */
export function PaywallScreen({ navigation, route }) {
  const feature = route.params?.feature;
  const insets = useSafeAreaInsets();
  const { height, fontScale, isTablet } = useLayout();
  const isFocused = useIsFocused();
  const { account } = useSession();
  const state = usePaywallState();
  const offer = useOffer();
  const isTrialOffered = state === 'signedOut' || state === 'trialAvailable';
  const headlineTop = insets.top + Math.max(48, height * 0.125);
  const isFooterFixed = !isTablet && height / fontScale >= MIN_HEIGHT_FOR_FIXED_FOOTER;

  const footer = (
    <View className={`${COLUMN_CLASS_NAME} gap-2.5 pt-3`} style={{ paddingBottom: insets.bottom + 12 }}>
      <PaywallActions state={state} offer={offer} />
    </View>
  );

  return (
    <ThemeScope scheme="dark" className="flex-1">
      <View className="flex-1 bg-background">
        {isFocused ? <StatusBar style="light" /> : null}
        <ScrollView tabIndex={0} contentContainerStyle={{ paddingTop: headlineTop }}>
          <PosterWall height={headlineTop + 44} />
          <View className={`${COLUMN_CLASS_NAME} gap-4`}>
            <Headline feature={feature} />
            <PaywallStatus state={state} />
            <ComparisonTable feature={feature} />
            {isTrialOffered ? (
              <TrialTimeline trialDays={offer.data?.trialDays ?? TRIAL_DURATION_DAYS} />
            ) : null}
            <Button
              label="How your data is kept"
              variant="text"
              size="small"
              className="-mt-2 self-center"
              onPress={() => navigation.navigate('Privacy')}
            />
          </View>
          {isFooterFixed ? null : footer}
        </ScrollView>
        {isFooterFixed ? footer : null}
        <View className="absolute" style={{ top: insets.top + 8, left: insets.left + 16 }}>
          <IconButton icon={X} label="Close" variant="overlay" onPress={navigation.goBack} />
        </View>
        <View className="absolute" style={{ top: insets.top + 8, right: insets.right + 16 }}>
          {account ? <RestoreButton /> : null}
        </View>
      </View>
    </ThemeScope>
  );
}
