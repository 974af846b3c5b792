import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wifi from 'lucide-react-native/icons/wifi';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner, Icon, ListGroup, ListRow, ListSkeleton, Screen, Text } from '../../components';
import { canAddSource } from '../../domain/sourceLimits';
import { useServices } from '../../hooks/useServices';
import { useSources } from '../../hooks/useSources';
import { useTheme } from '../../theme';
import { getSourceIcon } from './getSourceIcon';
import { describeConnectionError } from './sourceWording';

const SUBTITLES = {
  server: 'NAS, Nextcloud or rclone',
  device: 'Play in place, with no copy',
};

const CLOUD_HINT = 'Cloud storage connects here too, with its own WebDAV address or through rclone.';

function ProviderRow({ provider, isLocked, isPending, onPress }) {
  const { colors } = useTheme();

  return (
    <ListRow
      {...getSourceIcon(provider)}
      title={provider.displayName}
      subtitle={SUBTITLES[provider.category]}
      value={isLocked ? 'Pro' : null}
      trailing={isPending ? <ActivityIndicator aria-label="Connecting" color={colors.accentText} /> : null}
      onPress={onPress}
    />
  );
}

/** The first step of adding a source: choosing its provider. */
export function AddSourceScreen() {
  const navigation = useNavigation();
  const { sources, entitlement } = useServices();
  const tier = useStore(entitlement.store, (state) => state.tier);
  const { data: existingSources = [], isPending } = useSources();
  const isLocked = ({ category }) => !canAddSource(existingSources, category, tier);

  const authorization = useMutation({
    async mutationFn(provider) {
      if (!(await sources.authorizeDraft(provider.type))) return;
      if (provider.category !== 'device') return navigation.navigate('DirectoryPicker', { path: '' });
      await sources.saveDraft('');
      navigation.popTo('Tabs', { screen: 'Sources' });
    },
  });

  function selectProvider(provider) {
    if (isLocked(provider)) navigation.navigate('Paywall', { feature: 'sources' });
    else if (provider.category === 'server') navigation.navigate('ServerForm', { type: provider.type });
    else if (!authorization.isPending) authorization.mutate(provider);
  }

  function renderProviders(category) {
    return sources
      .listProviders(category)
      .map((provider) => (
        <ProviderRow
          key={provider.type}
          provider={provider}
          isLocked={isLocked(provider)}
          isPending={authorization.isPending && authorization.variables === provider}
          onPress={() => selectProvider(provider)}
        />
      ));
  }

  if (isPending) {
    return (
      <Screen title="Add source">
        <ListSkeleton rowCount={4} />
      </Screen>
    );
  }

  const cloudRows = renderProviders('cloud');
  return (
    <Screen title="Add source">
      {authorization.isError ? (
        <Banner tone="danger" title={describeConnectionError(authorization.error)} />
      ) : null}
      {cloudRows.length > 0 ? <ListGroup title="Cloud">{cloudRows}</ListGroup> : null}
      <ListGroup title="Network server" footer={cloudRows.length > 0 ? undefined : CLOUD_HINT}>
        {renderProviders('server')}
      </ListGroup>
      <ListGroup title="This device">
        {renderProviders('device')}
        <ListRow
          icon={Wifi}
          title="Wi-Fi upload"
          subtitle="Send from a computer’s browser"
          onPress={() => navigation.navigate('WifiUpload')}
        />
      </ListGroup>
      <View className="flex-row items-center justify-center gap-2 px-2">
        <Icon icon={ShieldCheck} size={16} color="muted" />
        <Text variant="caption" color="muted" className="shrink">
          Kinora never changes or deletes your files
        </Text>
      </View>
    </Screen>
  );
}
