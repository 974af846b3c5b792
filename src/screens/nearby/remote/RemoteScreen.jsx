import { useIsFocused } from '@react-navigation/native';
import Cast from 'lucide-react-native/icons/cast';
import Sun from 'lucide-react-native/icons/sun';
import { useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Artwork, Banner, EmptyState, Icon, Screen, Text } from '../../../components';
import { useCast } from '../../../hooks/useCast';
import { useLayout } from '../../../hooks/useLayout';
import { useScreenInsets } from '../../../hooks/useScreenInsets';
import { useServices } from '../../../hooks/useServices';
import { ArtworkGlow } from '../ArtworkGlow';
import { CastSheet } from '../CastSheet';
import { isCastInterrupted } from '../wording';
import { RemoteHeader } from './RemoteHeader';
import { RemoteInterruption } from './RemoteInterruption';
import { RemoteOptions } from './RemoteOptions';
import { RemoteTimeline } from './RemoteTimeline';
import { RemoteTransport } from './RemoteTransport';
import { RemoteVolume } from './RemoteVolume';

const POSTER_ASPECT_RATIO = 2 / 3;
/** The height of everything but the poster, when the two are stacked and when they are side by side. */
const STACKED_CHROME_HEIGHT = 490;
const SIDE_BY_SIDE_CHROME_HEIGHT = 110;
const MIN_POSTER_HEIGHT = 120;
const MAX_POSTER_HEIGHT = 540;

function usePosterWidth() {
  const { height, isLandscape, hasLargeText } = useLayout();
  const { top, bottom } = useScreenInsets();
  const freeHeight =
    height - top - bottom - (isLandscape ? SIDE_BY_SIDE_CHROME_HEIGHT : STACKED_CHROME_HEIGHT);
  return hasLargeText || freeHeight < MIN_POSTER_HEIGHT
    ? 0
    : Math.round(Math.min(MAX_POSTER_HEIGHT, freeHeight) * POSTER_ASPECT_RATIO);
}

function KeepAwakeNote() {
  const isRequired = useCast(useServices().nearby.requiresAwakeScreen);
  if (!isRequired) return null;
  return (
    <View className="flex-row items-center justify-center gap-2">
      <Icon icon={Sun} size={14} color="muted" />
      <Text variant="caption" color="muted" className="shrink">
        The video streams from here, so the screen stays on. Locking it or leaving Kinora stops the video.
      </Text>
    </View>
  );
}

function Remote({ media }) {
  const { isLandscape, pageInset } = useLayout();
  const insets = useScreenInsets();
  const posterWidth = usePosterWidth();
  const deviceName = useCast(({ device }) => device.name);
  const isInterrupted = useCast(isCastInterrupted);
  const hasSaveFailed = useCast((cast) => cast.hasSaveFailed);
  const [isChoosingDevice, setIsChoosingDevice] = useState(false);
  const chooseDevice = () => setIsChoosingDevice(true);
  const closeSheet = () => setIsChoosingDevice(false);
  const sidePadding = { paddingLeft: insets.left + pageInset, paddingRight: insets.right + pageInset };

  return (
    <View className="flex-1 bg-background">
      <ArtworkGlow uri={media.posterUri} name={media.name} />
      <View style={{ ...sidePadding, paddingTop: insets.top + 8 }}>
        <RemoteHeader deviceName={deviceName} onChooseDevice={chooseDevice} />
      </View>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={{
          ...sidePadding,
          flexGrow: 1,
          paddingTop: 16,
          paddingBottom: insets.bottom + 12,
        }}
      >
        <View className={`grow items-center justify-center ${isLandscape ? 'flex-row gap-14' : 'gap-4'}`}>
          {posterWidth > 0 ? (
            <View className="rounded-card" style={{ boxShadow: '0 16px 40px rgba(0, 0, 0, 0.35)' }}>
              <Artwork uri={media.posterUri} name={media.name} width={posterWidth} radius={16} />
            </View>
          ) : null}
          <View className="w-full max-w-[440px] shrink gap-3 px-1">
            <View>
              <Text role="heading" variant="title" numberOfLines={2} className="text-center">
                {media.name}
              </Text>
              <Text variant="secondary" color="muted" numberOfLines={2} className="text-center">
                {media.caption}
              </Text>
            </View>
            {hasSaveFailed ? (
              <Banner
                tone="danger"
                title="Couldn’t save your place"
                message="Kinora keeps trying. Check the free space."
              />
            ) : null}
            {isInterrupted ? (
              <RemoteInterruption onChooseDevice={chooseDevice} />
            ) : (
              <>
                <RemoteTimeline />
                <RemoteTransport />
                <RemoteVolume />
                <RemoteOptions />
                <KeepAwakeNote />
              </>
            )}
          </View>
        </View>
      </ScrollView>
      <CastSheet isOpen={isChoosingDevice} onClose={closeSheet} onStarted={closeSheet} />
    </View>
  );
}

/** The remote of the current cast. It closes when the cast ends. */
export function RemoteScreen({ navigation }) {
  const media = useCast((cast) => cast.media);
  const isFocused = useIsFocused();
  // A link can open the remote when nothing is cast.
  const [wasCasting] = useState(media !== null);

  useEffect(() => {
    if (wasCasting && !media && isFocused) navigation.goBack();
  }, [wasCasting, media, isFocused, navigation]);

  if (media) return <Remote media={media} />;
  if (wasCasting) return <View className="flex-1 bg-background" />;
  return (
    <Screen title="Remote">
      <EmptyState
        icon={Cast}
        title="Nothing is casting"
        message="Send a video to a TV or computer, and control it from here."
        actionLabel="Find devices"
        onAction={() => navigation.popTo('Tabs', { screen: 'Nearby' })}
      />
    </Screen>
  );
}
