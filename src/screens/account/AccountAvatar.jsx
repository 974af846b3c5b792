import { View } from 'react-native';

import { Text } from '../../components';
import { AccentGradient } from './AccentGradient';
import { getAccountName } from './accountWording';

/** The initial of the viewer's own account, on the accent. */
export function AccountAvatar({ account, size }) {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-accent"
      style={{ width: size, height: size }}
    >
      <AccentGradient />
      <Text variant="title" color="white" allowFontScaling={false}>
        {getAccountName(account)[0].toUpperCase()}
      </Text>
    </View>
  );
}
