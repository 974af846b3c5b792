import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';

import { ConfirmSheet, EmptyState, ErrorState, ListSkeleton, Screen } from '../../components';
import { formatCount } from '../../domain/format';
import { useDownloads } from '../../hooks/useDownloads';
import { useServices } from '../../hooks/useServices';
import { useSources } from '../../hooks/useSources';
import { ReconnectBanner } from '../sources/ReconnectBanner';
import { DownloadSettingsGroup } from './DownloadSettingsGroup';
import { describeRemoval, formatDownloadName } from './downloadWording';
import { FinishedGroup } from './FinishedGroup';
import { QueueGroup } from './QueueGroup';
import { RulesGroup } from './RulesGroup';
import { StorageCard } from './StorageCard';

function RemovalSheet({ downloads, isOpen, onClose }) {
  const service = useServices().downloads;
  const isFinished = downloads.every(({ state }) => state === 'done');
  const subject =
    downloads.length === 1 ? formatDownloadName(downloads[0]) : formatCount(downloads.length, 'video');
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={isFinished ? `Remove ${subject} from this device?` : `Stop downloading ${subject}?`}
      message={describeRemoval(downloads)}
      confirmLabel={isFinished ? 'Remove' : 'Stop downloading'}
      cancelLabel="Keep"
      isDestructive
      onConfirm={() => service.removeDownloads(downloads.map(({ fileId }) => fileId))}
    />
  );
}

function NoDownloads({ navigation }) {
  const hasRemoteSource = useSources().data?.some(({ category }) => category !== 'device');
  return (
    <EmptyState
      icon={Download}
      title="Watch anywhere"
      message="Download videos from your server or cloud, and they play without a connection."
      actionLabel={hasRemoteSource ? 'Browse your library' : 'Add source'}
      onAction={() =>
        hasRemoteSource ? navigation.popTo('Tabs', { screen: 'Library' }) : navigation.navigate('AddSource')
      }
    />
  );
}

/** Downloads and storage: the queue, what is on the device, and the settings of both. */
export function DownloadsScreen({ navigation }) {
  const query = useDownloads();
  const downloads = query.data ?? [];
  const [removal, setRemoval] = useState({ isOpen: false, downloads: [] });
  const confirmRemoval = (selection) => setRemoval({ isOpen: true, downloads: selection });

  return (
    <Screen title="Downloads">
      <ReconnectBanner />
      <StorageCard />
      {query.isPending ? <ListSkeleton rowCount={3} /> : null}
      {query.isError ? <ErrorState title="Couldn’t load your downloads" onRetry={query.refetch} /> : null}
      {query.isSuccess && downloads.length === 0 ? <NoDownloads navigation={navigation} /> : null}
      <QueueGroup downloads={downloads.filter(({ state }) => state !== 'done')} onCancel={confirmRemoval} />
      <FinishedGroup
        downloads={downloads.filter(({ state }) => state === 'done')}
        onRemove={confirmRemoval}
      />
      <RulesGroup />
      <DownloadSettingsGroup />
      <RemovalSheet {...removal} onClose={() => setRemoval({ ...removal, isOpen: false })} />
    </Screen>
  );
}
