import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';

import { Button, Card, IconTile, PosterFan, Text } from '../../components';
import { formatBytes } from '../../domain/format';
import { useAction } from '../../hooks/useAction';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { getSourceIcon } from './getSourceIcon';
import { ScanProgress } from './ScanProgress';
import { describeScanResult } from './sourceWording';
import { useSourceStatus } from './useSourceStatus';

function Figure({ value, label }) {
  return (
    <View accessible className="grow items-center">
      <Text variant="heading" isTabular>
        {value}
      </Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}

function SourceIllustration({ source }) {
  const { sources } = useServices();
  const { data: uris = [] } = useScreenQuery({
    queryKey: ['library', 'sourcePosters', source.id],
    queryFn: () => sources.listPosterUris(source.id),
  });
  if (uris.length === 0) return <IconTile {...getSourceIcon(source)} size={72} />;
  return <PosterFan uris={uris} width={190} />;
}

/** The name, figures and scan control of a source. */
export function SourceHeaderCard({ source }) {
  const showToast = useToast();
  const { scanner } = useServices();
  const { progress, ...status } = useSourceStatus(source);

  const stopScan = useAction(() => scanner.cancelScan(source.id));
  const startScan = useAction(() => scanner.scanSource(source.id), {
    errorMessage: 'Couldn’t scan. Try again.',
    onSuccess: (report) =>
      showToast(describeScanResult(report), { tone: report.outcome === 'failed' ? 'danger' : undefined }),
  });

  return (
    <Card className="gap-4 p-4 pt-5">
      <View className="items-center gap-1">
        <SourceIllustration source={source} />
        <Text role="heading" aria-level={2} variant="title" className="pt-2 text-center">
          {source.label}
        </Text>
        <Text
          variant="secondary"
          color={status.tone === 'success' ? 'muted' : (status.tone ?? 'muted')}
          className="text-center"
        >
          {status.text}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-3 rounded-artwork bg-raised p-3">
        <Figure value={source.titleCount.toLocaleString('en-US')} label="Titles" />
        <Figure value={source.fileCount.toLocaleString('en-US')} label="Videos" />
        <Figure value={formatBytes(source.sizeBytes)} label="Size" />
      </View>
      {progress ? <ScanProgress label={source.label} progress={progress} /> : null}
      {progress ? (
        <Button label="Stop scanning" variant="secondary" onPress={() => stopScan.run()} />
      ) : (
        <Button
          label="Scan now"
          icon={RefreshCw}
          variant="tinted"
          disabled={source.isPaused}
          onPress={() => startScan.run()}
        />
      )}
    </Card>
  );
}
