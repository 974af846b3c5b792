import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button, ListRow } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { getSourceIcon } from './getSourceIcon';
import { ScanProgress } from './ScanProgress';
import { useSourceStatus } from './useSourceStatus';

/** One source with its status, or with its progress while it is being scanned. */
export function SourceRow({ source }) {
  const navigation = useNavigation();
  const { scanner } = useServices();
  const { progress, ...status } = useSourceStatus(source);
  const stopScan = useAction(() => scanner.cancelScan(source.id));

  return (
    <ListRow
      {...getSourceIcon(source)}
      title={source.label}
      subtitle={status.text}
      status={status.tone}
      onPress={() => navigation.navigate('SourceDetail', { sourceId: source.id })}
      trailing={
        progress && (
          <Button
            label="Stop"
            aria-label={`Stop scanning ${source.label}`}
            variant="text"
            size="small"
            onPress={() => stopScan.run()}
          />
        )
      }
    >
      {progress && (
        <View className="pl-[52px]">
          <ScanProgress label={source.label} progress={progress} />
        </View>
      )}
    </ListRow>
  );
}
