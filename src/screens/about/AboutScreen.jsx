import { LinearGradient } from 'expo-linear-gradient';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Shapes from 'lucide-react-native/icons/shapes';
import Type from 'lucide-react-native/icons/type';
import { View } from 'react-native';

import { version } from '../../../package.json';
import { ListGroup, ListRow, Logo, Screen, Text } from '../../components';
import { useTheme, withAlpha } from '../../theme';
import { loadLicenses } from './loadLicenses';

/** `name` is that of a component in licenses.json. */
const CREDITS = [
  { name: 'libVLC', subtitle: 'Playback, by VideoLAN (LGPL)', icon: Clapperboard, tint: 'orange' },
  { name: 'SQLCipher', subtitle: 'Encryption, by Zetetic', icon: LockKeyhole, tint: 'teal' },
  { name: 'Inter', subtitle: 'Typeface, by Rasmus Andersson', icon: Type, tint: 'blue' },
  { name: 'Lucide', subtitle: 'Icons, by its contributors', icon: Shapes, tint: 'pink' },
];

const APP_ICON_STYLE = {
  width: 96,
  height: 96,
  borderRadius: 24,
  alignItems: 'center',
  justifyContent: 'center',
};

function AppIdentity() {
  const { colors } = useTheme();
  return (
    <View className="items-center gap-1 pb-2 pt-4">
      <LinearGradient
        colors={[colors.accent, colors.accentDeep]}
        style={[APP_ICON_STYLE, { boxShadow: `0 12px 32px ${withAlpha(colors.accent, 0.4)}` }]}
      >
        <Logo size={54} color="white" />
      </LinearGradient>
      <Text role="heading" aria-level={2} variant="display" className="mt-4">
        Kinora
      </Text>
      <Text color="muted" className="text-center">
        Your whole library, on every screen.
      </Text>
      <Text variant="caption" color="muted" isTabular selectable>
        Version {version}
      </Text>
    </View>
  );
}

/** The route `About`: the version and the credits. */
export function AboutScreen({ navigation }) {
  return (
    <Screen title="About">
      <AppIdentity />
      <ListGroup title="Made with">
        {CREDITS.map(({ name, ...rowProps }) => (
          <ListRow
            key={name}
            title={name}
            {...rowProps}
            onPress={() => navigation.navigate('License', { name })}
          />
        ))}
      </ListGroup>
      <ListGroup footer="Thank you to everyone who builds and shares open-source software.">
        <ListRow
          icon={ScrollText}
          title="All licences"
          value={loadLicenses().components.length}
          onPress={() => navigation.navigate('Licenses')}
        />
      </ListGroup>
    </Screen>
  );
}
