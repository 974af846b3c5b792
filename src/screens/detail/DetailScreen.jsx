import Film from 'lucide-react-native/icons/film';
import { memo, useState } from 'react';
import { View } from 'react-native';

import { EmptyState, ErrorState, Screen, Skeleton, SkeletonGroup } from '../../components';
import { useLayout } from '../../hooks/useLayout';
import { useTitleDetail } from '../../hooks/useLibrary';
import { FileSheets } from './FileSheets';
import { SingleColumnDetail } from './SingleColumnDetail';
import { TwoColumnDetail } from './TwoColumnDetail';

const MIN_TWO_COLUMN_WIDTH = 900;

function DetailSkeleton() {
  const { height, pageInset } = useLayout();
  return (
    <SkeletonGroup
      style={{ maxWidth: 480, gap: 16, paddingHorizontal: pageInset, paddingTop: height * 0.28 }}
    >
      <View className="flex-row items-end gap-4">
        <Skeleton className="h-36 w-24 rounded-artwork" />
        <View className="flex-1 gap-3">
          <Skeleton className="h-8 w-4/5" />
          <Skeleton className="h-4 w-3/5" />
        </View>
      </View>
      <Skeleton className="h-[52px] rounded-full" />
      <Skeleton className="h-12" />
      <Skeleton className="h-16" />
    </SkeletonGroup>
  );
}

// Memoised, because the query re-renders its screen on every change of focus.
const TitleDetail = memo(function TitleDetail({ detail }) {
  const { contentWidth, isTablet } = useLayout();
  const [chosenSeasonNumber, setChosenSeasonNumber] = useState(detail.resume.seasonNumber);
  const [fileTarget, setFileTarget] = useState(null);
  const findSeason = (number) => detail.seasons.find(({ seasonNumber }) => seasonNumber === number);
  const season = findSeason(chosenSeasonNumber) ?? findSeason(detail.resume.seasonNumber);
  const Layout = isTablet && contentWidth >= MIN_TWO_COLUMN_WIDTH ? TwoColumnDetail : SingleColumnDetail;

  return (
    <View className="flex-1">
      <Layout
        detail={detail}
        season={season}
        onChangeSeason={setChosenSeasonNumber}
        onOpenSheet={setFileTarget}
      />
      {fileTarget ? <FileSheets detail={detail} target={fileTarget} onChange={setFileTarget} /> : null}
    </View>
  );
});

/** Everything about the movie, series or video `route.params.titleId`. */
export function DetailScreen({ navigation, route }) {
  const { data: detail, isPending, isError, refetch } = useTitleDetail(route.params.titleId);
  if (isPending) return <DetailSkeleton />;
  if (detail) return <TitleDetail key={detail.id} detail={detail} />;
  return (
    <Screen title="Details">
      {isError ? (
        <ErrorState onRetry={refetch} />
      ) : (
        <EmptyState
          icon={Film}
          title="No longer in your library"
          message="Its files were deleted, or moved to another title."
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      )}
    </Screen>
  );
}
