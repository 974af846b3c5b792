import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import {
  describeCard,
  describeTimeLeft,
  formatResolution,
  getWatchedFraction,
  UNAVAILABLE_LABELS,
} from '../domain/describeTitle';
import { formatClock, joinDetails } from '../domain/format';
import { Artwork } from './Artwork';
import { CornerLabel, ProgressMark, SeenMark, SelectionMark, UnavailableMark } from './ArtworkMarks';
import { Skeleton } from './Skeleton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Keeps the height of a line that has no text, so that all cards of a row are equally tall. */
const BLANK_LINE = '\u00A0';

/** The two lines below a card's artwork. */
export function CardCaption({ name, detail, isDimmed }) {
  return (
    <View className="pt-2">
      <Text variant="label" color={isDimmed ? 'muted' : 'foreground'} numberOfLines={1} className="text-left">
        {name}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {detail || BLANK_LINE}
      </Text>
    </View>
  );
}

function StatusMark({ title, shape }) {
  if (title.watchState === 'seen') return <SeenMark />;
  if (title.kind === 'series' && title.watchState === 'inProgress')
    return <CornerLabel label={`${title.unseenCount} left`} isAccented />;
  return shape === 'wide' && title.durationSec ? (
    <CornerLabel label={formatClock(title.durationSec)} />
  ) : null;
}

/**
 * A title's artwork with its name and state. It opens Detail unless `onPress` is passed.
 * Passing `isSelected` makes it a checkbox.
 * @param {{ title: import('../services/library/createTitleCards').TitleCard, width: number, shape?: 'poster'|'wide', isSelected?: boolean, onPress?: () => void, onLongPress?: () => void }} props
 */
export const TitleCard = memo(function TitleCard({
  title,
  width,
  shape = 'poster',
  isSelected,
  onPress,
  ...touchableProps
}) {
  const navigation = useNavigation();
  const isAvailable = title.availability === 'available';
  const isSelectable = isSelected !== undefined;
  const format = joinDetails(title.format.container.toUpperCase(), formatResolution(title.format));
  const status = [
    title.watchState === 'seen' && 'Seen',
    describeTimeLeft(title.resume),
    UNAVAILABLE_LABELS[title.availability],
  ];
  return (
    <Touchable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-label={[title.name, describeCard(title), ...status].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      hasHaptics={isSelectable}
      onPress={onPress ?? (() => navigation.navigate('Detail', { titleId: title.id }))}
      style={{ width }}
      {...touchableProps}
    >
      <Artwork
        uri={
          shape === 'wide'
            ? (title.backdropUri ?? title.frameUri ?? title.posterUri)
            : (title.posterUri ?? title.frameUri ?? title.backdropUri)
        }
        name={title.name}
        caption={format}
        hasName={isAvailable && shape === 'poster'}
        shape={shape}
        width={width}
      >
        <StatusMark title={title} shape={shape} />
        <ProgressMark progress={title.kind === 'series' ? 0 : getWatchedFraction(title.resume)} />
        <UnavailableMark availability={title.availability} />
        {isSelectable ? <SelectionMark isSelected={isSelected} /> : null}
      </Artwork>
      <CardCaption
        name={title.name}
        detail={shape === 'wide' ? format : describeCard(title)}
        isDimmed={!isAvailable}
      />
    </Touchable>
  );
});

/** A TitleCard that is loading, of the same size. */
export function TitleCardSkeleton({ width, shape = 'poster' }) {
  return (
    <View aria-hidden style={{ width }}>
      <Skeleton
        className="rounded-artwork"
        style={{ height: Math.round(width * (shape === 'poster' ? 3 / 2 : 9 / 16)) }}
      />
      <CardCaption name={BLANK_LINE} />
      <Skeleton className="absolute bottom-4 h-3 w-2/3" />
    </View>
  );
}
