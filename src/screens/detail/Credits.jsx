import { useNavigation } from '@react-navigation/native';
import { FlatList, View } from 'react-native';

import { Avatar, Chip, SectionHeader, Text, Touchable } from '../../components';

function useOpenSearch() {
  const navigation = useNavigation();
  return (params) => navigation.navigate('Tabs', { screen: 'Search', params });
}

function PersonButton({ name, role }) {
  const openSearch = useOpenSearch();
  return (
    <Touchable
      aria-label={role ? `${name}, ${role}` : name}
      accessibilityHint="Finds their other titles"
      onPress={() => openSearch({ person: name })}
      className="w-20 items-center"
    >
      <Avatar name={name} size={60} />
      <Text variant="caption" numberOfLines={2} className="pt-2 text-center">
        {name}
      </Text>
      {role ? (
        <Text variant="caption" color="muted" numberOfLines={1} className="max-w-full">
          {role}
        </Text>
      ) : null}
    </Touchable>
  );
}

/** The cast and directors, each of whom opens Search. The row extends by `bleed` past its column. */
export function CastRow({ detail: { castMembers, directors }, bleed = 0 }) {
  const people = [...castMembers, ...directors.map((name) => ({ name, role: 'Director' }))];
  if (people.length === 0) return null;
  return (
    <View>
      <SectionHeader title="Cast" />
      <FlatList
        horizontal
        data={people}
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item }) => <PersonButton {...item} />}
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -bleed }}
        contentContainerStyle={{ paddingHorizontal: Math.max(0, bleed - 10), gap: 2 }}
      />
    </View>
  );
}

/** The genres, each of which opens Search. */
export function GenreChips({ genres }) {
  const openSearch = useOpenSearch();
  if (genres.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {genres.map((genre) => (
        <Chip
          key={genre}
          label={genre}
          accessibilityHint="Finds titles of this genre"
          onPress={() => openSearch({ genre })}
        />
      ))}
    </View>
  );
}
