import FileDown from 'lucide-react-native/icons/file-down';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button, IconTile, ProgressBar, Text } from '../../components';
import { getFileName } from '../../domain/paths';
import { useServices } from '../../hooks/useServices';

/** The running import with its Cancel button. */
export function ImportProgressBar() {
  const { importer } = useServices();
  const progress = useStore(importer.store, (state) => state.progress);
  if (!progress) return null;
  const { path, fileIndex, fileCount, fraction } = progress;
  return (
    <View
      className="mx-2 mb-2 gap-2 rounded-card border border-border bg-surface p-2.5"
      style={{ boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)' }}
    >
      <View className="flex-row items-center gap-3">
        <IconTile icon={FileDown} size={40} />
        <View className="flex-1">
          <Text variant="label" isTabular>
            {fileCount > 1 ? `Adding ${fileIndex + 1} of ${fileCount}` : 'Adding to your library'}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {getFileName(path)}
          </Text>
        </View>
        <Button label="Cancel" variant="text" size="small" onPress={importer.cancel} />
      </View>
      <ProgressBar progress={fraction} label="Import progress" />
    </View>
  );
}
