import Airplay from 'lucide-react-native/icons/airplay';
import MonitorPlay from 'lucide-react-native/icons/monitor-play';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button, ListGroup, ListRow } from '../../components';
import { useCast } from '../../hooks/useCast';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme';
import { useCastAction } from './useCastControls';
import { describeCastState, FORM_FACTOR_STYLES, isCastInterrupted } from './wording';

const READY_SUBTITLES = { dlna: 'Ready', browser: 'Ready in the browser', kinora: 'Ready in Kinora' };

function ActiveTargetRow({ device }) {
  const cast = useCast();
  const stop = useCastAction(useServices().casting.stopCasting);
  if (!cast) return null;
  const isInterrupted = isCastInterrupted(cast);
  return (
    <ListRow
      {...FORM_FACTOR_STYLES[device.formFactor]}
      title={device.name}
      subtitle={cast.isConnected ? `${describeCastState(cast)} ${cast.media.name}` : describeCastState(cast)}
      status={isInterrupted ? 'warning' : 'success'}
      trailing={
        <Button
          label="Stop"
          aria-label={`Stop casting to ${device.name}`}
          variant="secondary"
          size="small"
          className="min-w-20"
          isLoading={stop.isPending}
          onPress={stop.run}
        />
      }
    />
  );
}

function TargetRow({ device, isHandOff, pendingRequest, onSelect }) {
  const isPending = pendingRequest?.device.id === device.id;
  const [label, preposition] = isHandOff ? ['Continue', 'on'] : ['Cast', 'to'];
  return (
    <ListRow
      {...FORM_FACTOR_STYLES[device.formFactor]}
      title={device.name}
      subtitle={isPending ? 'Connecting…' : READY_SUBTITLES[device.protocol]}
      trailing={
        <Button
          label={label}
          aria-label={`${label} ${preposition} ${device.name}`}
          variant="tinted"
          size="small"
          className="min-w-20"
          isLoading={isPending}
          disabled={pendingRequest !== null && !isPending}
          onPress={() => onSelect(device)}
        />
      }
    />
  );
}

/** AirPlay is a route of this device's own player, chosen in the system's picker. */
function AirPlayRow({ Picker }) {
  const { playback } = useServices();
  const { colors } = useTheme();
  const isSoundOnly = useStore(playback.store, ({ capabilities }) => capabilities.externalPlayback === false);
  return (
    <ListRow
      icon={Airplay}
      tint="teal"
      title="AirPlay"
      subtitle={isSoundOnly ? 'Sound only for this file' : 'Apple TV and AirPlay screens'}
      trailing={
        <View className="min-w-20 rounded-full bg-accent-text/15">
          <Picker
            aria-label="Choose an AirPlay device"
            prioritizeVideoDevices
            tint={colors.accentText}
            activeTint={colors.success}
            style={{ height: 44 }}
          />
        </View>
      }
    />
  );
}

/**
 * The devices that can play a video, with the ways to add a computer or an AirPlay screen. With `isForNewVideo`
 * the device of the current cast can be chosen like any other.
 */
export function CastTargetGroup({
  title,
  devices,
  isForNewVideo = false,
  pendingRequest,
  onSelect,
  onAddComputer,
}) {
  const { nearby, playback, browserReceivers } = useServices();
  const isServingPage = useStore(browserReceivers.store, ({ isEnabled }) => isEnabled);
  const activeDevice = useCast(({ device }) => (isForNewVideo ? null : device));
  const hasLocalPlayback = useStore(playback.store, ({ playable }) => playable !== null);
  const targets = devices.filter(({ roles }) => roles.includes('castTarget'));
  const isActiveListed = targets.some(({ id }) => id === activeDevice?.id);

  return (
    <ListGroup title={title}>
      {(activeDevice && !isActiveListed ? [activeDevice, ...targets] : targets).map((device) =>
        device.id === activeDevice?.id ? (
          <ActiveTargetRow key={device.id} device={device} />
        ) : (
          <TargetRow
            key={device.id}
            device={device}
            isHandOff={
              device.protocol === 'kinora' && !isForNewVideo && (hasLocalPlayback || activeDevice !== null)
            }
            pendingRequest={pendingRequest}
            onSelect={onSelect}
          />
        ),
      )}
      {nearby.AirPlayPicker ? <AirPlayRow Picker={nearby.AirPlayPicker} /> : null}
      <ListRow
        icon={MonitorPlay}
        tint="amber"
        title="Any computer"
        subtitle={isServingPage ? 'On for browsers with the code' : 'Watch in its browser'}
        status={isServingPage ? 'success' : undefined}
        onPress={onAddComputer}
      />
    </ListGroup>
  );
}
