import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Banner, Sheet, Text } from '../../components';
import { useNearbyDevices } from '../../hooks/useNearbyDevices';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme';
import { CastTargetGroup } from './CastTargetGroup';
import { NetworkProblem } from './NetworkProblem';
import { useStartCast } from './useCastControls';
import { describeSearch } from './wording';

function SearchProgress({ status, deviceCount }) {
  const { colors } = useTheme();
  const { summary, hint } = describeSearch(status, deviceCount);
  return (
    <View className="flex-row items-center gap-2 px-1">
      {status === 'ready' ? null : <ActivityIndicator aria-hidden size="small" color={colors.accentText} />}
      <Text variant="secondary" color="muted" className="shrink">
        {hint ? `${summary}. ${hint}` : summary}
      </Text>
    </View>
  );
}

/** Starts `fileId` on the device that the viewer picks. Without it, moves what is playing there. */
export function CastSheet({ fileId, isOpen, onClose, onStarted }) {
  const navigation = useNavigation();
  const { nearby } = useServices();
  const { status, errorCode, devices } = useNearbyDevices(isOpen);
  const { startCast, pendingRequest, errorMessage, clearError } = useStartCast(onStarted);
  const shouldAddComputer = useRef(false);

  function addComputer() {
    shouldAddComputer.current = true;
    onClose();
  }

  function handleClosed() {
    clearError();
    if (shouldAddComputer.current) navigation.navigate('BrowserCast');
    shouldAddComputer.current = false;
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={handleClosed}
      title={fileId ? 'Play on…' : 'Continue on…'}
    >
      {status === 'unavailable' ? (
        <NetworkProblem errorCode={errorCode} onRetry={nearby.restartSearch} />
      ) : (
        <>
          {errorMessage ? <Banner tone="danger" title={errorMessage} /> : null}
          <CastTargetGroup
            devices={devices}
            pendingRequest={pendingRequest}
            isForNewVideo={Boolean(fileId)}
            onSelect={(device) => startCast(device, fileId)}
            onAddComputer={addComputer}
          />
          <SearchProgress status={status} deviceCount={devices.length} />
        </>
      )}
    </Sheet>
  );
}
