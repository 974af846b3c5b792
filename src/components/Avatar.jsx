import { LinearGradient } from 'expo-linear-gradient';

import { getNameGradient } from '../theme';
import { Text } from './Text';

function getInitials(name) {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? '');
  return (initials.length > 1 ? initials[0] + initials.at(-1) : initials[0]).toUpperCase();
}

/** A decorative disc with the initials of `name`. */
export function Avatar({ name, size = 56 }) {
  return (
    <LinearGradient
      aria-hidden
      colors={getNameGradient(name)}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Text variant="heading" color="white" allowFontScaling={false} style={{ fontSize: size * 0.33 }}>
        {getInitials(name)}
      </Text>
    </LinearGradient>
  );
}
