import { FlashList } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { EmptyState, ErrorState, ListSkeleton, Screen, Text } from '../../components';
import { describeLength } from '../../domain/describeTitle';
import { formatCount, joinDetails } from '../../domain/format';
import { useLayout } from '../../hooks/useLayout';
import { useTitleCount } from '../../hooks/useLibrary';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { useServices } from '../../hooks/useServices';
import { useTitlePages } from '../../hooks/useTitlePages';
import { MatchRow } from './MatchRow';

const TITLE = 'Needs a match';
const MAX_LIST_WIDTH = 688;

/** The titles that no lookup recognised. Each opens Fix match. */
export function NeedsMatchScreen({ navigation }) {
  const { library } = useServices();
  const { pageInset, contentWidth } = useLayout();
  const insets = useScreenInsets();
  const { data: titleCount } = useTitleCount({ shelf: 'unmatched' });
  const titles = useTitlePages(['library', 'unmatched'], (page) =>
    library.listTitles({ shelf: 'unmatched', ...page }),
  );

  if (!titles.data?.length) {
    return (
      <Screen title={TITLE}>
        {titles.isPending ? <ListSkeleton /> : null}
        {titles.isError ? <ErrorState onRetry={titles.refetch} /> : null}
        {titles.isSuccess ? (
          <EmptyState
            icon={CircleCheck}
            title="Nothing to fix"
            message="Videos that Kinora can’t recognise show up here."
            actionLabel="Go back"
            onAction={navigation.goBack}
          />
        ) : null}
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      subtitle={titleCount ? formatCount(titleCount, 'title') : undefined}
      isScrollable={false}
    >
      <FlashList
        data={titles.data}
        keyExtractor={(title) => title.id}
        renderItem={({ item }) => (
          <MatchRow
            name={item.name}
            posterUri={item.posterUri ?? item.frameUri}
            detail={joinDetails(describeLength(item), item.format.container.toUpperCase())}
            onPress={() => navigation.navigate('FixMatch', { titleId: item.id })}
          />
        )}
        ListHeaderComponent={
          <Text color="muted" className="py-3">
            These play as usual. Choose one to correct its name, poster and details.
          </Text>
        }
        onEndReached={() => titles.hasNextPage && titles.fetchNextPage({ cancelRefetch: false })}
        contentContainerStyle={{
          paddingHorizontal: Math.max(pageInset, (contentWidth - MAX_LIST_WIDTH) / 2),
          paddingBottom: insets.bottom + 16,
        }}
      />
    </Screen>
  );
}
