import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import Layers from 'lucide-react-native/icons/layers';
import { View } from 'react-native';

import { CardCaption, Icon, PosterFan, Touchable } from '../../components';
import { formatCount } from '../../domain/format';
import { useTheme, withAlpha } from '../../theme';

const COVER_ASPECT_RATIO = 1.45;

/** The fanned posters of up to three `covers` on a tinted tile. */
export function CollectionCover({ covers, width }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-artwork border border-border bg-surface"
      style={{ width, height: Math.round(width / COVER_ASPECT_RATIO) }}
    >
      <LinearGradient
        colors={[withAlpha(colors.accent, 0.06), withAlpha(colors.accent, 0.22)]}
        style={{ flex: 1, alignItems: 'center', justifyContent: 'center' }}
      >
        {covers.length > 0 ? (
          // Two posters fan out to the left only, so they are moved back to the centre.
          <View style={{ transform: [{ translateX: covers.length === 2 ? width * 0.11 : 0 }] }}>
            <PosterFan
              uris={covers.map(({ posterUri, frameUri }) => posterUri ?? frameUri)}
              names={covers.map(({ name }) => name)}
              width={width * 0.94}
            />
          </View>
        ) : (
          <Icon icon={Layers} size={width * 0.2} color="accentText" strokeWidth={1.5} />
        )}
      </LinearGradient>
    </View>
  );
}

/** A collection's cover, name and count. It opens the collection. */
export function CollectionCard({ collection, width }) {
  const navigation = useNavigation();
  const countLabel = formatCount(collection.titleCount, 'title');
  return (
    <Touchable
      aria-label={`${collection.name}, ${countLabel}`}
      onPress={() => navigation.navigate('Collection', { collectionId: collection.id })}
      style={{ width }}
    >
      <CollectionCover covers={collection.covers} width={width} />
      <CardCaption name={collection.name} detail={countLabel} />
    </Touchable>
  );
}
