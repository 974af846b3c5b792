import { EMPTY_CRITERIA } from '../../domain/search/criteria';
import { CollectionForm } from './CollectionForm';
import { CollectionLoader } from './CollectionLoader';

/** Edits the collection `collectionId`, or without one makes a collection from the route's `criteria`. */
export function EditCollectionScreen({ route }) {
  const { collectionId, criteria = EMPTY_CRITERIA } = route.params ?? {};
  if (!collectionId) return <CollectionForm collection={{ name: '', sort: 'added', criteria }} />;
  return (
    <CollectionLoader collectionId={collectionId}>
      {(collection) => <CollectionForm collection={collection} />}
    </CollectionLoader>
  );
}
