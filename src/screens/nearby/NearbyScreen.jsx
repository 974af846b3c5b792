import { useIsFocused, useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { View } from 'react-native';

import { Banner, IconButton, Screen, Text } from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCast } from '../../hooks/useCast';
import { useNearbyDevices } from '../../hooks/useNearbyDevices';
import { useServices } from '../../hooks/useServices';
import { CastingCard } from './CastingCard';
import { CastTargetGroup } from './CastTargetGroup';
import { DeviceRadar } from './DeviceRadar';
import { NetworkProblem } from './NetworkProblem';
import { PairedDeviceGroup } from './PairedDeviceGroup';
import { PickVideoSheet } from './PickVideoSheet';
import { SharedLibraryGroup } from './SharedLibraryGroup';
import { useStartCast } from './useCastControls';
import { describeSearch } from './wording';

function SearchSummary({ status, devices }) {
  const activeDeviceId = useCast(({ device }) => device.id);
  const { summary, hint } = describeSearch(status, devices.length);
  useAnnouncement(status === 'ready' ? summary : null);
  return (
    <View className="-mt-2 gap-1">
      <DeviceRadar devices={devices} isSearching={status === 'searching'} activeDeviceId={activeDeviceId} />
      <Text
        variant={hint ? 'bodyStrong' : 'secondary'}
        color={hint ? 'foreground' : 'muted'}
        className="text-center"
      >
        {summary}
      </Text>
      {hint ? (
        <Text variant="secondary" color="muted" className="max-w-80 self-center text-center">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

function CastTargets({ devices }) {
  const navigation = useNavigation();
  const { casting, playback } = useServices();
  const [picker, setPicker] = useState({ isOpen: false, device: null });
  const { startCast, pendingRequest, errorMessage } = useStartCast(() => navigation.navigate('Remote'));

  function selectDevice(device) {
    const hasCastableVideo = playback.store.getState().playable?.titleId || casting.store.getState().cast;
    if (hasCastableVideo) startCast(device);
    else setPicker({ isOpen: true, device });
  }

  return (
    <>
      {errorMessage ? <Banner tone="danger" title={errorMessage} /> : null}
      <CastTargetGroup
        title="Cast to"
        devices={devices}
        pendingRequest={pendingRequest}
        onSelect={selectDevice}
        onAddComputer={() => navigation.navigate('BrowserCast')}
      />
      <PickVideoSheet
        {...picker}
        onClose={() => setPicker({ ...picker, isOpen: false })}
        onPick={(fileId) => startCast(picker.device, fileId)}
      />
    </>
  );
}

/** The Nearby tab: casting, shared libraries and pairing. */
export function NearbyScreen() {
  const { nearby } = useServices();
  const { status, errorCode, devices } = useNearbyDevices(useIsFocused());
  const isUnavailable = status === 'unavailable';

  return (
    <Screen
      isTab
      title="Nearby"
      actions={<IconButton icon={RefreshCw} label="Search again" onPress={nearby.restartSearch} />}
    >
      {isUnavailable ? null : <SearchSummary status={status} devices={devices} />}
      <CastingCard />
      {isUnavailable ? (
        <NetworkProblem errorCode={errorCode} onRetry={nearby.restartSearch} />
      ) : (
        <CastTargets devices={devices} />
      )}
      <SharedLibraryGroup devices={devices} />
      <PairedDeviceGroup devices={devices} />
    </Screen>
  );
}
