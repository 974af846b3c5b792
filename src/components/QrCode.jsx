import { View } from 'react-native';
import QRCodeSvg from 'react-native-qrcode-svg';

import { useTheme } from '../theme';

/** A QR code, dark on white in both themes so that every camera reads it. */
export function QrCode({ value, label, size }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center rounded-card border border-border bg-white p-4"
    >
      <QRCodeSvg value={value} size={size} color={colors.ink} backgroundColor={colors.white} />
    </View>
  );
}
