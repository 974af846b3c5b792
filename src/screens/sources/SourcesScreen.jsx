import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';

import { Button, ErrorState, ListGroup, ListSkeleton, Screen } from '../../components';
import { useSources } from '../../hooks/useSources';
import { DeviceGroup } from './DeviceGroup';
import { EmptyRootBanner } from './EmptyRootBanner';
import { NoSourcesCard } from './NoSourcesCard';
import { PausedSourcesBanner } from './PausedSourcesBanner';
import { ReconnectBanner } from './ReconnectBanner';
import { SourceRow } from './SourceRow';

function SourceGroup({ title, sources }) {
  if (sources.length === 0) return null;
  return (
    <ListGroup title={title}>
      {sources.map((source) => (
        <SourceRow key={source.id} source={source} />
      ))}
    </ListGroup>
  );
}

function SourceList({ sources }) {
  const selectCategory = (category) => sources.filter((source) => source.category === category);
  return (
    <>
      <ReconnectBanner />
      <PausedSourcesBanner sources={selectCategory('cloud')} noun="cloud source" />
      <PausedSourcesBanner sources={selectCategory('server')} noun="server" />
      {sources.map((source) => (
        <EmptyRootBanner key={source.id} source={source} />
      ))}
      {sources.every(({ category }) => category === 'device') ? <NoSourcesCard /> : null}
      <SourceGroup title="Cloud" sources={selectCategory('cloud')} />
      <SourceGroup title="Network servers" sources={selectCategory('server')} />
      <DeviceGroup sources={selectCategory('device')} />
    </>
  );
}

/** The Sources tab: every place that videos come from, with its state. */
export function SourcesScreen() {
  const navigation = useNavigation();
  const query = useSources();
  return (
    <Screen
      isTab
      title="Sources"
      actions={
        <Button
          label="Add source"
          icon={Plus}
          size="small"
          onPress={() => navigation.navigate('AddSource')}
        />
      }
    >
      {query.isPending ? <ListSkeleton rowCount={4} /> : null}
      {query.isError ? <ErrorState title="Couldn’t load your sources" onRetry={query.refetch} /> : null}
      {query.isSuccess ? <SourceList sources={query.data} /> : null}
    </Screen>
  );
}
