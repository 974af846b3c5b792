import { LinearGradient } from 'expo-linear-gradient';

import { useTheme, withAlpha } from '../theme';

/** A wash of the accent that fades from the top of the screen into the page. */
export function AccentGlow() {
  const { colors, scheme } = useTheme();
  return (
    <LinearGradient
      pointerEvents="none"
      colors={[withAlpha(colors.accent, scheme === 'dark' ? 0.36 : 0.16), withAlpha(colors.accent, 0)]}
      style={{ position: 'absolute', top: 0, left: 0, right: 0, height: '55%' }}
    />
  );
}
