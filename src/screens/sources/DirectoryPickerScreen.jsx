import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import Film from 'lucide-react-native/icons/film';
import Folder from 'lucide-react-native/icons/folder';
import { useId } from 'react';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  ErrorState,
  ListRow,
  ListSkeleton,
  Screen,
  StateFrame,
  Text,
} from '../../components';
import { formatBytes } from '../../domain/format';
import { getDirectoryPath, getFileName, joinPath } from '../../domain/paths';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { CardItem, useListColumnStyle } from './CardItem';
import { describeConnectionError } from './sourceWording';

function EntryList({ query, onOpen }) {
  const columnStyle = useListColumnStyle();
  if (query.isError) {
    return (
      <StateFrame>
        <ErrorState
          title="Couldn’t open this folder"
          message={describeConnectionError(query.error)}
          onRetry={query.refetch}
        />
      </StateFrame>
    );
  }
  if (query.isPending) {
    return (
      <View style={columnStyle}>
        <ListSkeleton rowCount={5} />
      </View>
    );
  }
  const entries = query.data;
  if (entries.length === 0) {
    return (
      <StateFrame>
        <EmptyState
          icon={Folder}
          title="No videos here yet"
          message="Go back to pick another folder, or use this one and add videos to it later."
        />
      </StateFrame>
    );
  }
  return (
    <FlashList
      tabIndex={0}
      data={entries}
      keyExtractor={(entry) => entry.name}
      contentContainerStyle={columnStyle}
      renderItem={({ item, index }) => (
        <CardItem isFirst={index === 0} isLast={index === entries.length - 1}>
          {item.isDirectory ? (
            <ListRow icon={Folder} tint="blue" title={item.name} onPress={() => onOpen(item.name)} />
          ) : (
            <ListRow icon={Film} tint="muted" title={item.name} value={formatBytes(item.sizeBytes)} />
          )}
        </CardItem>
      )}
    />
  );
}

/** Shows one directory of the source that is being set up. Each subdirectory opens as a new screen. */
export function DirectoryPickerScreen({ navigation, route }) {
  const { path } = route.params;
  const { sources } = useServices();
  const query = useQuery({
    queryKey: ['draftDirectory', useId()],
    queryFn: () => sources.listDraftDirectory(path),
    gcTime: 0,
  });
  const saving = useAction(() => sources.saveDraft(path), {
    errorMessage: describeConnectionError,
    onSuccess: () => navigation.popTo('Tabs', { screen: 'Sources' }),
  });

  return (
    <Screen
      title={getFileName(path) || 'Choose a folder'}
      subtitle={getDirectoryPath(path).replaceAll('/', ' › ')}
      isScrollable={false}
      footer={
        <>
          <Text variant="caption" color="muted" className="text-center">
            Includes every folder inside.
          </Text>
          <Button
            label={path ? 'Use this folder' : 'Use all folders'}
            disabled={!query.isSuccess}
            isLoading={saving.isPending}
            onPress={() => saving.run()}
          />
        </>
      }
    >
      <EntryList
        query={query}
        onOpen={(name) => navigation.push('DirectoryPicker', { path: joinPath(path, name) })}
      />
    </Screen>
  );
}
