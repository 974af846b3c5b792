import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';

import { EmptyState, ErrorState, ListSkeleton, Screen } from '../../components';
import { useCollection } from '../../hooks/useCollections';

/** Renders `children(collection)`, or a screen that says why there is no collection to show. */
export function CollectionLoader({ collectionId, children }) {
  const navigation = useNavigation();
  const collection = useCollection(collectionId);
  if (collection.data) return children(collection.data);
  return (
    <Screen title="Collection">
      {collection.isPending ? <ListSkeleton /> : null}
      {collection.isError ? (
        <ErrorState title="Couldn’t load this collection" onRetry={collection.refetch} />
      ) : null}
      {collection.isSuccess ? (
        <EmptyState
          icon={Layers}
          title="This collection was deleted"
          message="Its videos are still in your library."
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      ) : null}
    </Screen>
  );
}
