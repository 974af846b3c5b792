import { View } from 'react-native';

import { getColors, useTheme } from '../theme';

/** A thin bar for `progress` (0 to 1). Without `label` it is decorative. */
export function ProgressBar({ progress, label, isOnArtwork, className = '' }) {
  const { colors, accentName } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  const accessibilityProps = label
    ? {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': percent,
      }
    : {};
  const fillColor = (isOnArtwork ? getColors('dark', accentName) : colors).accentText;
  return (
    <View
      className={`h-1 overflow-hidden rounded-full ${isOnArtwork ? 'bg-white/35' : 'bg-foreground/10'} ${className}`}
      {...accessibilityProps}
    >
      <View className="h-full rounded-full" style={{ width: `${percent}%`, backgroundColor: fillColor }} />
    </View>
  );
}
