import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkMinus from 'lucide-react-native/icons/bookmark-minus';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';

import { formatCount } from '../domain/format';
import { useAction } from '../hooks/useAction';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useScreenInsets } from '../hooks/useScreenInsets';
import { useServices } from '../hooks/useServices';
import { useToast } from '../hooks/useToast';
import { Button } from './Button';
import { DeleteSheet } from './DeleteSheet';
import { LabelledAction } from './LabelledAction';
import { Text } from './Text';

/** The actions on a grid's selected titles. An action reverses if it already applies to all of them. */
export function SelectionBar({ selection }) {
  const { viewing, library } = useServices();
  const insets = useScreenInsets();
  const showToast = useToast();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { titles } = selection;
  const titleIds = titles.map(({ id }) => id);
  const isEmpty = titles.length === 0;
  const areAllSeen = !isEmpty && titles.every(({ watchState }) => watchState === 'seen');
  const areAllListed = !isEmpty && titles.every(({ isInWatchlist }) => isInWatchlist);
  const subject = formatCount(titles.length, 'title');
  const heading = isEmpty ? 'Select titles' : `${titles.length} selected`;
  useAnnouncement(heading);

  function finishSelection(outcome) {
    showToast(`${subject} ${outcome}`);
    selection.stop();
  }

  const toggleSeen = useAction(() => viewing.setTitlesSeen(titleIds, !areAllSeen), {
    onSuccess: () => finishSelection(areAllSeen ? 'marked unseen' : 'marked seen'),
  });
  const toggleListed = useAction(() => viewing.setListed(titleIds, 'watchlist', !areAllListed), {
    onSuccess: () => finishSelection(areAllListed ? 'removed from Watchlist' : 'added to Watchlist'),
  });

  return (
    <View className="border-t border-border bg-surface px-2" style={{ paddingBottom: insets.bottom + 4 }}>
      <View className="w-full max-w-[520px] self-center">
        <View className="flex-row items-center justify-between pl-2">
          <Text variant="bodyStrong" isTabular>
            {heading}
          </Text>
          <Button label="Done" variant="text" size="small" onPress={selection.stop} />
        </View>
        <View className="flex-row">
          <LabelledAction
            icon={areAllSeen ? CircleDashed : CircleCheck}
            label={areAllSeen ? 'Mark unseen' : 'Mark seen'}
            disabled={isEmpty}
            onPress={toggleSeen.run}
          />
          <LabelledAction
            icon={areAllListed ? BookmarkMinus : Bookmark}
            label={areAllListed ? 'Off Watchlist' : 'Watchlist'}
            disabled={isEmpty}
            onPress={toggleListed.run}
          />
          <LabelledAction
            icon={Trash}
            label="Delete"
            color="danger"
            disabled={isEmpty}
            onPress={() => setIsConfirmingDelete(true)}
          />
        </View>
      </View>
      <DeleteSheet
        subject={subject}
        isOpen={isConfirmingDelete}
        onClose={() => setIsConfirmingDelete(false)}
        onConfirm={() => library.deleteTitles(titleIds).then(() => finishSelection('deleted'))}
      />
    </View>
  );
}
