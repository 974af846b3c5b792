import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import {
  Artwork,
  Icon,
  ProgressMark,
  SeenMark,
  Skeleton,
  SkeletonGroup,
  Text,
  TitleBadges,
  Touchable,
  UnavailableMark,
} from '../../components';
import {
  describeTimeLeft,
  describeTitle,
  getWatchedFraction,
  UNAVAILABLE_LABELS,
} from '../../domain/describeTitle';
import { hasAllTerms } from '../../domain/search/searchDocument';
import { getQueryTerms } from '../../domain/search/searchTerms';
import { useLayout } from '../../hooks/useLayout';
import { useMatchExplanation } from '../../hooks/useSearch';
import { describeMatch } from './describeMatch';
import { HighlightedText } from './HighlightedText';

const POSTER_WIDTH = 68;
const TABLET_POSTER_WIDTH = 96;
const SKELETON_ROW_COUNT = 6;

function describeStatus({ availability, watchState, resume }) {
  return UNAVAILABLE_LABELS[availability] ?? (watchState === 'seen' ? 'Seen' : describeTimeLeft(resume));
}

/** One result, with the match tinted. If the name does not hold the match, a line says what does. */
export function ResultRow({ title, query, onPress }) {
  const { isTablet } = useLayout();
  const terms = getQueryTerms(query);
  const isNameMatch = hasAllTerms(title.name, terms);
  const { data: match } = useMatchExplanation(title.id, query, !isNameMatch);
  const explanation = !isNameMatch && match ? describeMatch(match, terms) : null;
  const details = describeTitle(title);
  const status = describeStatus(title);
  const isResumable = title.availability === 'available' && title.watchState !== 'seen';

  return (
    <Touchable
      aria-label={[title.name, details, explanation, status].filter(Boolean).join(', ')}
      onPress={onPress}
      className="flex-row items-center gap-3 px-2 py-1.5"
    >
      <Artwork
        uri={title.posterUri ?? title.frameUri ?? title.backdropUri}
        name={title.name}
        width={isTablet ? TABLET_POSTER_WIDTH : POSTER_WIDTH}
        hasName={false}
      >
        {title.watchState === 'seen' ? <SeenMark /> : null}
        <ProgressMark progress={getWatchedFraction(title.resume)} />
        <UnavailableMark availability={title.availability} hasLabel={false} />
      </Artwork>
      <View className="flex-1 gap-0.5">
        <HighlightedText variant="bodyStrong" numberOfLines={2} text={title.name} terms={terms} />
        <Text variant="secondary" color="muted" numberOfLines={1}>
          {details}
        </Text>
        {explanation ? (
          <HighlightedText
            variant="secondary"
            color="muted"
            numberOfLines={1}
            text={explanation}
            terms={terms}
          />
        ) : null}
        <View className="pt-1">
          <TitleBadges title={title}>
            {status ? (
              <Text variant="caption" color={isResumable ? 'accentText' : 'muted'} className="pl-0.5">
                {status}
              </Text>
            ) : null}
          </TitleBadges>
        </View>
      </View>
      <Icon icon={ChevronRight} size={18} color="muted" />
    </Touchable>
  );
}

/** The loading state of the results. */
export function ResultsSkeleton() {
  const { pageInset } = useLayout();
  return (
    <SkeletonGroup
      style={{ flex: 1, overflow: 'hidden', gap: 12, paddingTop: 14, paddingHorizontal: pageInset }}
    >
      <Skeleton className="mb-1 h-5 w-24" />
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3">
          <Skeleton style={{ width: POSTER_WIDTH, height: POSTER_WIDTH * 1.5 }} />
          <View className="max-w-80 flex-1 gap-2.5">
            <Skeleton className="h-4 w-1/2" />
            <Skeleton className="h-3 w-2/3" />
            <Skeleton className="h-5 w-24 rounded-full" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
