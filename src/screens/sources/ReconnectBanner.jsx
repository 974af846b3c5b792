import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Banner } from '../../components';
import { formatCount } from '../../domain/format';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useSources } from '../../hooks/useSources';
import { useToast } from '../../hooks/useToast';
import { describeConnectionError } from './sourceWording';

/** Offers to sign in to `source` again: with the form for a server, with its consent flow otherwise. */
export function SourceReconnectBanner({ source }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const { sources } = useServices();
  const reconnection = useAction(() => sources.reconnectSource(source.id), {
    errorMessage: describeConnectionError,
    onSuccess(outcome) {
      if (outcome === 'connected') showToast(`${source.label} is connected again`);
      if (outcome === 'needsDirectory') navigation.navigate('DirectoryPicker', { path: '' });
    },
  });

  function startReconnection() {
    if (source.category === 'server')
      navigation.navigate('ServerForm', { type: source.type, sourceId: source.id });
    else reconnection.run();
  }

  return (
    <Banner
      title={`${source.label} signed you out`}
      message={`${source.fileCount > 0 ? formatCount(source.fileCount, 'video') : 'Its videos'} can’t play.`}
      actionLabel="Reconnect"
      onAction={startReconnection}
    />
  );
}

/** A banner for each active source whose sign-in has expired; nothing if there is none. */
export function ReconnectBanner({ className = '' }) {
  const sources = useSources().data?.filter(({ needsReconnect }) => needsReconnect) ?? [];
  if (sources.length === 0) return null;
  return (
    <View className={`gap-2 ${className}`}>
      {sources.map((source) => (
        <SourceReconnectBanner key={source.id} source={source} />
      ))}
    </View>
  );
}
