import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';

import { Banner, Button } from '../../../components';
import { formatClock } from '../../../domain/format';
import { useCast } from '../../../hooks/useCast';
import { usePlayHere } from '../useCastControls';

/** Replaces the controls when the target has disappeared or cannot play the file. */
export function RemoteInterruption({ onChooseDevice }) {
  const cast = useCast();
  const playHere = usePlayHere();
  if (!cast) return null;

  const { device, status, isConnected } = cast;
  return (
    <View className="gap-3">
      {isConnected ? (
        <Banner
          tone="danger"
          title={`${device.name} can’t play this video`}
          message="It may not support this file’s picture or sound, or the stream was cut off."
        />
      ) : (
        <Banner
          icon={WifiOff}
          title={`Lost connection to ${device.name}`}
          message={`You stopped at ${formatClock(status.positionSec)}. Kinora reconnects if it comes back.`}
        />
      )}
      <Button label="Play here" icon={Smartphone} isLoading={playHere.isPending} onPress={playHere.run} />
      <Button label="Choose another device" variant="secondary" onPress={onChooseDevice} />
    </View>
  );
}
