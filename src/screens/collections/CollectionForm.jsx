import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import {
  Button,
  Chip,
  DiscardChangesSheet,
  Screen,
  SegmentedControl,
  Text,
  TextField,
} from '../../components';
import { formatCount } from '../../domain/format';
import { COLLECTION_SORTS } from '../../domain/search/collections';
import { MAX_QUERY_LENGTH } from '../../domain/search/criteria';
import { useCollectionPreview } from '../../hooks/useCollections';
import { ConstraintChips } from '../search/ActiveFilterChips';
import { FiltersSheet } from '../search/filters/FiltersSheet';
import { CollectionCover } from './CollectionCard';
import { useCollectionForm } from './useCollectionForm';

const COVER_WIDTH = 140;

function Preview({ draft }) {
  const { data: preview } = useCollectionPreview(draft);
  return (
    <View className="flex-row items-center gap-4">
      <CollectionCover covers={preview?.covers ?? []} width={COVER_WIDTH} />
      <View className="flex-1 gap-0.5">
        <Text variant="heading" isTabular>
          {preview ? formatCount(preview.titleCount, 'title') : ' '}
        </Text>
        <Text variant="secondary" color="muted">
          Updates by itself as your library changes.
        </Text>
      </View>
    </View>
  );
}

function FiltersField({ criteria, onChange }) {
  const [isFiltering, setIsFiltering] = useState(false);

  function openFilters() {
    Keyboard.dismiss();
    setIsFiltering(true);
  }

  return (
    <View className="gap-0.5">
      <Text variant="label">Filters</Text>
      <View className="flex-row flex-wrap gap-x-2">
        <ConstraintChips criteria={criteria} onChange={onChange} />
        <Chip icon={SlidersHorizontal} label="Choose filters" onPress={openFilters} />
      </View>
      <FiltersSheet
        isOpen={isFiltering}
        onClose={() => setIsFiltering(false)}
        criteria={criteria}
        onChange={onChange}
      />
    </View>
  );
}

/** The form for a stored collection, or for a new one, which has no `id`. */
export function CollectionForm({ collection }) {
  const { draft, updateDraft, nameError, hasChanges, isSaving, submit } = useCollectionForm(collection);
  return (
    <Screen
      title={collection.id ? 'Edit collection' : 'New collection'}
      footer={<Button label="Save" isLoading={isSaving} onPress={submit} />}
    >
      <Preview draft={draft} />
      <TextField
        label="Collection name"
        placeholder="Family night"
        value={draft.name}
        error={nameError}
        enterKeyHint="done"
        onChangeText={(name) => updateDraft({ name })}
      />
      <TextField
        label="Words to search for"
        hint="Optional: part of a name, an actor or an episode."
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        maxLength={MAX_QUERY_LENGTH}
        value={draft.criteria.query}
        onChangeText={(query) => updateDraft({ criteria: { ...draft.criteria, query } })}
      />
      <FiltersField criteria={draft.criteria} onChange={(criteria) => updateDraft({ criteria })} />
      <View className="gap-1.5">
        <Text variant="label">Sort by</Text>
        <SegmentedControl
          label="Sort by"
          options={COLLECTION_SORTS}
          value={draft.sort}
          onChange={(sort) => updateDraft({ sort })}
        />
      </View>
      <DiscardChangesSheet hasChanges={hasChanges} />
    </Screen>
  );
}
