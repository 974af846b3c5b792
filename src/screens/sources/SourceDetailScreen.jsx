import CirclePause from 'lucide-react-native/icons/circle-pause';
import Unplug from 'lucide-react-native/icons/unplug';

import { Banner, EmptyState, ErrorState, ListSkeleton, Screen } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useSources } from '../../hooks/useSources';
import { EmptyRootBanner } from './EmptyRootBanner';
import { SourceReconnectBanner } from './ReconnectBanner';
import { RemoveSourceGroup } from './RemoveSourceGroup';
import { SourceHeaderCard } from './SourceHeaderCard';
import { SourceLibraryGroup } from './SourceLibraryGroup';
import { SourceSettingsGroup } from './SourceSettingsGroup';
import { describeConnectionError } from './sourceWording';

function StatusBanner({ source }) {
  const { sources } = useServices();
  const activation = useAction(() => sources.activateSource(source.id));
  if (source.isPaused) {
    return (
      <Banner
        tone="info"
        icon={CirclePause}
        title="Paused on the free plan"
        message="Making it active pauses the other one."
        actionLabel="Make active"
        onAction={() => activation.run()}
      />
    );
  }
  if (source.needsReconnect) return <SourceReconnectBanner source={source} />;
  if (source.status === 'unreachable' && source.report?.outcome === 'failed') {
    const { errorCode, errorReason } = source.report;
    const message = describeConnectionError({ code: errorCode, details: { reason: errorReason } });
    return <Banner title="Couldn’t scan. Nothing was removed." message={message} />;
  }
  return <EmptyRootBanner source={source} />;
}

/** One source: its state and everything that can be done with it. */
export function SourceDetailScreen({ navigation, route }) {
  const query = useSources();
  const source = query.data?.find(({ id }) => id === route.params.sourceId);

  return (
    <Screen title="Source">
      {query.isPending ? <ListSkeleton rowCount={5} /> : null}
      {query.isError ? <ErrorState onRetry={query.refetch} /> : null}
      {query.isSuccess && !source ? (
        <EmptyState
          icon={Unplug}
          title="This source was removed"
          actionLabel="Back to sources"
          onAction={navigation.goBack}
        />
      ) : null}
      {source ? (
        <>
          <StatusBanner source={source} />
          <SourceHeaderCard source={source} />
          <SourceLibraryGroup source={source} />
          <SourceSettingsGroup source={source} />
          {source.isRemovable ? <RemoveSourceGroup source={source} /> : null}
        </>
      ) : null}
    </Screen>
  );
}
