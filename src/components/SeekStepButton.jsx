import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { View } from 'react-native';

import { useSettings } from '../hooks/useSettings';
import { FONTS } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Seeks by the viewer's seek step: forward if `direction` is 1, back if it is -1. */
export function SeekStepButton({ direction, size, className = '', disabled, onSeek }) {
  const stepSec = useSettings((settings) => settings.seekStepSec);
  return (
    <Touchable
      aria-label={`${direction > 0 ? 'Forward' : 'Back'} ${stepSec} seconds`}
      disabled={disabled}
      onPress={() => onSeek(direction * stepSec)}
      className={`items-center justify-center rounded-full ${className}`}
      style={{ width: size, height: size }}
    >
      <Icon icon={direction > 0 ? RotateCw : RotateCcw} size={size * 0.58} strokeWidth={1.7} />
      <View aria-hidden className="absolute inset-0 items-center justify-center">
        <Text allowFontScaling={false} style={{ fontFamily: FONTS.bold, fontSize: size * 0.2 }}>
          {stepSec}
        </Text>
      </View>
    </Touchable>
  );
}
