import { ActivityIndicator, View } from 'react-native';

import { Text, Touchable } from '../../../components';
import { useIdentityProviders } from '../../../hooks/useAccount';
import { useTheme } from '../../../theme';
import { PROVIDER_NAMES } from '../accountWording';
import { GoogleLogo } from './GoogleLogo';

const BUTTON_HEIGHT = 52;

function ProviderButton({ provider: { name, Button }, onPress }) {
  const { scheme } = useTheme();
  if (Button) return <Button scheme={scheme} height={BUTTON_HEIGHT} onPress={onPress} />;
  return (
    <Touchable
      onPress={onPress}
      className="flex-row items-center justify-center gap-2.5 rounded-full border border-muted/50 bg-surface px-6 py-2"
      style={{ minHeight: BUTTON_HEIGHT }}
    >
      {name === 'google' ? <GoogleLogo /> : null}
      <Text variant="bodyStrong" className="shrink text-center">
        Continue with {PROVIDER_NAMES[name]}
      </Text>
    </Touchable>
  );
}

/** A button for each provider that both the build and the backend have; nothing if there is none. */
export function ProviderButtons({ isPending, onSelect }) {
  const { colors } = useTheme();
  const { data: providers = [] } = useIdentityProviders();
  if (providers.length === 0) return null;
  return (
    <View className="gap-3">
      <View className="mb-2 h-5 flex-row items-center gap-3">
        <View className="h-px flex-1 bg-border" />
        {isPending ? (
          <ActivityIndicator aria-label="Signing in" color={colors.accentText} />
        ) : (
          <Text variant="secondary" color="muted" maxFontSizeMultiplier={1}>
            or
          </Text>
        )}
        <View className="h-px flex-1 bg-border" />
      </View>
      {providers.map((provider) => (
        <ProviderButton
          key={provider.name}
          provider={provider}
          onPress={() => isPending || onSelect(provider)}
        />
      ))}
    </View>
  );
}
