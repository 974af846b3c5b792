import { useQuery } from '@tanstack/react-query';

import { ErrorState, ListSkeleton, Screen } from '../../components';
import { useServices } from '../../hooks/useServices';
import { ServerForm } from './ServerForm';

const EMPTY_LOGIN = { address: '', username: '', hasPassword: false };

/** Connects to a new server, or, with `sourceId`, changes the address or sign-in of a stored one. */
export function ServerFormScreen({ route }) {
  const { type, sourceId } = route.params;
  const { sources } = useServices();
  const query = useQuery({
    queryKey: ['serverLogin', sourceId],
    queryFn: () => sources.getServerLogin(sourceId),
    enabled: Boolean(sourceId),
    gcTime: 0,
  });

  if (!sourceId) return <ServerForm type={type} storedLogin={EMPTY_LOGIN} />;
  if (query.data) return <ServerForm type={type} sourceId={sourceId} storedLogin={query.data} />;
  return (
    <Screen title="Edit server">
      {query.isError ? <ErrorState onRetry={query.refetch} /> : <ListSkeleton rowCount={3} />}
    </Screen>
  );
}
