import { View } from 'react-native';

import { Card, Skeleton, Text } from '../../components';
import { formatBytes } from '../../domain/format';
import { useStorageUsage } from '../../hooks/useDownloads';
import { useTheme, withAlpha } from '../../theme';

const MIN_SHARE_WIDTH = 6;

/** The space that the app's videos take, beside the free space. */
export function StorageCard() {
  const { colors } = useTheme();
  const { data: usage, isError } = useStorageUsage();
  if (isError) return null;
  if (!usage) return <Skeleton className="h-36 rounded-card" />;

  const shares = [
    { label: 'Downloads', sizeBytes: usage.downloads.sizeBytes, color: colors.accentText },
    { label: 'Imported', sizeBytes: usage.imports.sizeBytes, color: colors.teal },
    { label: 'Free', sizeBytes: usage.freeBytes, color: withAlpha(colors.foreground, 0.16) },
  ];
  const totalBytes = shares.reduce((total, { sizeBytes }) => total + sizeBytes, 0);

  return (
    <Card className="gap-3 p-4">
      <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="title" isTabular>
          {formatBytes(totalBytes - usage.freeBytes)}
        </Text>
        <Text variant="secondary" color="muted">
          of videos on this device
        </Text>
      </View>
      <View aria-hidden className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full">
        {shares
          .filter(({ sizeBytes }) => sizeBytes > 0)
          .map(({ label, sizeBytes, color }) => (
            <View
              key={label}
              style={{ flex: sizeBytes / totalBytes, minWidth: MIN_SHARE_WIDTH, backgroundColor: color }}
            />
          ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
        {shares.map(({ label, sizeBytes, color }) => (
          <View key={label} accessible>
            <View className="flex-row items-center gap-1.5">
              <View className="h-2 w-2 rounded-full" style={{ backgroundColor: color }} />
              <Text variant="caption" color="muted">
                {label}
              </Text>
            </View>
            <Text variant="label" isTabular className="pl-3.5">
              {formatBytes(sizeBytes)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
