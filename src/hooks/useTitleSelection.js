import { useMemo, useState } from 'react';

/** Holds the titles that are selected in a grid. `isActive` can be true while none is. */
export function useTitleSelection() {
  const [titlesById, setTitlesById] = useState(null);
  return useMemo(
    () => ({
      isActive: titlesById !== null,
      titles: [...(titlesById?.values() ?? [])],
      isSelected: (title) => titlesById?.has(title.id) ?? false,
      start: () => setTitlesById(new Map()),
      stop: () => setTitlesById(null),
      toggle(title) {
        const nextTitlesById = new Map(titlesById ?? []);
        if (!nextTitlesById.delete(title.id)) nextTitlesById.set(title.id, title);
        setTitlesById(nextTitlesById);
      },
    }),
    [titlesById],
  );
}
