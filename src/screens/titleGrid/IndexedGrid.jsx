import { useMemo, useRef } from 'react';

import { SelectableCard, SelectableGrid, TitleCardSkeleton } from '../../components';
import { useLetterIndex, useTitleAtIndex } from '../../hooks/useLibrary';
import { LetterIndex } from './LetterIndex';

const LETTER_INDEX_INSET = 16;

function IndexedCard({ titleQuery, index, selection, width, shape }) {
  const title = useTitleAtIndex(titleQuery, index);
  return title ? (
    <SelectableCard title={title} selection={selection} width={width} shape={shape} />
  ) : (
    <TitleCardSkeleton width={width} shape={shape} />
  );
}

/** A grid of `titleCount` cells that each load their own page, so that a jump to Z reads one page. */
export function IndexedGrid({ titleQuery, titleCount, selection, shape }) {
  const list = useRef(null);
  const indexes = useMemo(() => Array.from({ length: titleCount }, (_, index) => index), [titleCount]);
  const letterEntries = useLetterIndex(titleQuery).data ?? [];
  const hasLetterIndex = letterEntries.length > 1;
  return (
    <SelectableGrid
      ref={list}
      data={indexes}
      shape={shape}
      selection={selection}
      endInset={hasLetterIndex ? LETTER_INDEX_INSET : 0}
      showsVerticalScrollIndicator={!hasLetterIndex}
      renderCard={(index, width) => (
        <IndexedCard
          titleQuery={titleQuery}
          index={index}
          selection={selection}
          width={width}
          shape={shape}
        />
      )}
    >
      {hasLetterIndex ? (
        <LetterIndex
          entries={letterEntries}
          onSelect={(index) => list.current.scrollToIndex({ index, animated: false })}
        />
      ) : null}
    </SelectableGrid>
  );
}
