import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import Cast from 'lucide-react-native/icons/cast';
import { View } from 'react-native';

import { Artwork, Button, Icon, ProgressBar, Text } from '../../components';
import { useCast } from '../../hooks/useCast';
import { useLayout } from '../../hooks/useLayout';
import { useTheme, withAlpha } from '../../theme';
import { describeCastState, getCastProgress, isCastInterrupted } from './wording';

const NARROW_WINDOW_WIDTH = 360;

/** The current cast on the hub, with the way to its remote. */
export function CastingCard() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { width, hasLargeText } = useLayout();
  const cast = useCast();
  if (!cast) return null;

  const { media, device } = cast;
  return (
    <LinearGradient
      colors={[withAlpha(colors.accent, 0.3), withAlpha(colors.accent, 0.1)]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ borderRadius: 16, borderWidth: 1, borderColor: withAlpha(colors.accentText, 0.4) }}
    >
      <View className={`gap-3 p-3 ${hasLargeText ? '' : 'flex-row items-center'}`}>
        <Artwork
          uri={media.backdropUri}
          name={media.name}
          shape="wide"
          hasName={false}
          radius={8}
          width={width < NARROW_WINDOW_WIDTH ? 64 : 100}
        >
          <ProgressBar progress={getCastProgress(cast)} isOnArtwork className="absolute inset-x-0 bottom-0" />
        </Artwork>
        <View accessible className={hasLargeText ? '' : 'flex-1'}>
          <View className="flex-row items-center gap-1.5">
            <Icon icon={Cast} size={14} />
            <Text variant="caption" className="shrink">
              {isCastInterrupted(cast) ? describeCastState(cast) : 'Casting'}
            </Text>
          </View>
          <Text variant="bodyStrong" numberOfLines={1}>
            {media.name}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {device.name}
          </Text>
        </View>
        <Button label="Remote" variant="white" size="small" onPress={() => navigation.navigate('Remote')} />
      </View>
    </LinearGradient>
  );
}
