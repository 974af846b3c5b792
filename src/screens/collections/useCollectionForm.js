import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { collectionSchema } from '../../domain/search/collections';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

function describeSaveError({ code }) {
  return code === 'filterLocked'
    ? 'One of these filters needs Pro. Remove it to save.'
    : 'Couldn’t save the collection. Try again.';
}

/** Holds the draft of a collection, which has no `id` while it is new, and leaves the screen once it is saved. */
export function useCollectionForm({ id, name, sort, criteria }) {
  const navigation = useNavigation();
  const { collections } = useServices();
  const [draft, setDraft] = useState({ name, sort, criteria });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [savedId, setSavedId] = useState(null);
  const nameError = collectionSchema.shape.name.safeParse(draft.name).error?.issues[0].message;

  async function saveDraft() {
    if (!id) return collections.createCollection(draft);
    await collections.updateCollection(id, draft);
    return id;
  }
  const saving = useAction(saveDraft, { errorMessage: describeSaveError, onSuccess: setSavedId });

  // Leaving waits for a render without changes, in which nothing asks to discard them.
  useEffect(() => {
    if (savedId && id) navigation.goBack();
    else if (savedId) navigation.replace('Collection', { collectionId: savedId });
  }, [savedId, id, navigation]);

  return {
    draft,
    updateDraft: (patch) => setDraft({ ...draft, ...patch }),
    nameError: isSubmitted ? nameError : undefined,
    hasChanges: !savedId && JSON.stringify(draft) !== JSON.stringify({ name, sort, criteria }),
    isSaving: saving.isPending,
    submit() {
      setIsSubmitted(true);
      if (!nameError) saving.run();
    },
  };
}
