import { ErrorState, ListSkeleton, Screen } from '../../components';
import { useSession } from '../../hooks/useAccount';
import { describeAccountError } from './accountWording';
import { SignedOutState } from './SignedOutState';

function QueryContent({ query, errorTitle, renderData }) {
  const { account } = useSession();
  if (!account) return <SignedOutState />;
  if (query.isSuccess) return renderData(query.data);
  if (query.isError && !query.isFetching)
    return (
      <ErrorState title={errorTitle} message={describeAccountError(query.error)} onRetry={query.refetch} />
    );
  return <ListSkeleton />;
}

/** A screen whose content comes from the backend, with its signed-out, loading and error states. */
export function AccountQueryScreen({ title, ...contentProps }) {
  return (
    <Screen title={title}>
      <QueryContent {...contentProps} />
    </Screen>
  );
}
