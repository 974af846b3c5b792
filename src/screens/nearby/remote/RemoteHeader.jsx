import { useNavigation } from '@react-navigation/native';
import Cast from 'lucide-react-native/icons/cast';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Power from 'lucide-react-native/icons/power';
import { View } from 'react-native';

import { Icon, IconButton, Text, Touchable } from '../../../components';
import { useServices } from '../../../hooks/useServices';
import { useCastAction } from '../useCastControls';

/** Close, the target with the way to change it, and stop. */
export function RemoteHeader({ deviceName, onChooseDevice }) {
  const navigation = useNavigation();
  const stop = useCastAction(useServices().casting.stopCasting);
  return (
    <View className="flex-row items-center justify-between gap-3">
      <IconButton icon={ChevronDown} label="Close remote" onPress={navigation.goBack} />
      <Touchable
        aria-label={`Casting to ${deviceName}, continue on another device`}
        onPress={onChooseDevice}
        className="min-h-11 shrink flex-row items-center gap-2 rounded-full border border-border bg-raised px-4"
      >
        <Icon icon={Cast} size={18} color="accentText" />
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.4} className="shrink">
          {deviceName}
        </Text>
        <Icon icon={ChevronsUpDown} size={15} color="muted" />
      </Touchable>
      <IconButton icon={Power} label="Stop casting" disabled={stop.isPending} onPress={stop.run} />
    </View>
  );
}
