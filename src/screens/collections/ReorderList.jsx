import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { AccessibilityInfo, View } from 'react-native';

import { IconButton, ListGroup, ListRow } from '../../components';
import { formatCount } from '../../domain/format';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { CollectionCover } from './CollectionCard';

const COVER_WIDTH = 64;

/** The collections as rows, each with buttons that move it one position. */
export function ReorderList({ collections }) {
  const { moveCollection } = useServices().collections;
  const moving = useAction(async ({ id, name }, index, indexOffset) => {
    await moveCollection(id, indexOffset);
    AccessibilityInfo.announceForAccessibility(
      `${name} is now ${index + indexOffset + 1} of ${collections.length}`,
    );
  });

  return (
    <ListGroup footer="The Library shows your collections in this order.">
      {collections.map((collection, index) => (
        <ListRow
          key={collection.id}
          title={collection.name}
          subtitle={formatCount(collection.titleCount, 'title')}
          leading={<CollectionCover covers={collection.covers} width={COVER_WIDTH} />}
          trailing={
            <View className="flex-row gap-1">
              <IconButton
                icon={ChevronUp}
                label={`Move ${collection.name} up`}
                disabled={index === 0}
                onPress={() => moving.run(collection, index, -1)}
              />
              <IconButton
                icon={ChevronDown}
                label={`Move ${collection.name} down`}
                disabled={index === collections.length - 1}
                onPress={() => moving.run(collection, index, 1)}
              />
            </View>
          }
        />
      ))}
    </ListGroup>
  );
}
