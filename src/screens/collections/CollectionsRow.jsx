import { useNavigation } from '@react-navigation/native';

import { TitleRow } from '../../components';
import { useCollections } from '../../hooks/useCollections';
import { CollectionCard } from './CollectionCard';

const CARD_WIDTH = 168;

/** The Library's row of collections. A built-in one appears once it has titles. */
export function CollectionsRow() {
  const navigation = useNavigation();
  const { data: collections = [] } = useCollections();
  return (
    <TitleRow
      heading="Collections"
      titles={collections.filter(({ isBuiltIn, titleCount }) => !isBuiltIn || titleCount > 0)}
      renderCard={(collection) => <CollectionCard collection={collection} width={CARD_WIDTH} />}
      onSeeAll={() => navigation.navigate('Collections')}
    />
  );
}
