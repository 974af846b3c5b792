import { LinearGradient } from 'expo-linear-gradient';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import { UNAVAILABLE_LABELS } from '../domain/describeTitle';
import { Icon } from './Icon';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

const SHADE_COLORS = ['rgba(0, 0, 0, 0)', 'rgba(0, 0, 0, 0.7)'];
const SHADE_STYLE = { position: 'absolute', left: 0, right: 0, bottom: 0, padding: 8, paddingTop: 20 };

// Each mark is a child of Artwork. The card's own label says the same to screen readers.

/** A tick in the top right corner. */
export function SeenMark() {
  return (
    <View className="absolute right-1.5 top-1.5 h-6 w-6 items-center justify-center rounded-full border border-white/20 bg-black/70">
      <Icon icon={Check} size={14} color="white" strokeWidth={3} />
    </View>
  );
}

/** A short label in the top right corner: a duration, or with `isAccented` a count of episodes. */
export function CornerLabel({ label, isAccented }) {
  return (
    <View
      className={`absolute right-1.5 top-1.5 rounded-full px-2 py-1 ${isAccented ? 'bg-accent' : 'bg-black/70'}`}
    >
      <Text variant="caption" color="white" isTabular maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  );
}

/** A play symbol, positioned by `className`. */
export function PlayMark({ className }) {
  return (
    <View
      className={`absolute h-8 w-8 items-center justify-center rounded-full border border-white/25 bg-black/60 pl-0.5 ${className}`}
    >
      <Icon icon={Play} size={13} color="white" isFilled />
    </View>
  );
}

/** The watched fraction along the bottom edge; nothing at 0. */
export function ProgressMark({ progress }) {
  if (progress === 0) return null;
  return (
    <LinearGradient colors={SHADE_COLORS} style={SHADE_STYLE}>
      <ProgressBar progress={progress} isOnArtwork />
    </LinearGradient>
  );
}

/** Greys out what cannot be played now and says why; nothing if it is available. */
export function UnavailableMark({ availability, hasLabel = true }) {
  if (availability === 'available') return null;
  return (
    <View className="absolute inset-0 items-center justify-center gap-1 bg-[#14142A]/85 px-2">
      <Icon icon={CloudOff} color="white" />
      {hasLabel ? (
        <Text variant="caption" color="white" maxFontSizeMultiplier={1.3} className="text-center">
          {UNAVAILABLE_LABELS[availability]}
        </Text>
      ) : null}
    </View>
  );
}

/** The checkbox of a card in a grid that is selecting. */
export function SelectionMark({ isSelected }) {
  return (
    <View
      className={`absolute inset-0 rounded-artwork border-[3px] p-1 ${isSelected ? 'border-accent-text bg-black/30' : 'border-transparent'}`}
    >
      <View
        className={`h-6 w-6 items-center justify-center rounded-full border-2 border-white ${isSelected ? 'bg-accent' : 'bg-black/40'}`}
      >
        {isSelected ? <Icon icon={Check} size={14} color="white" strokeWidth={3} /> : null}
      </View>
    </View>
  );
}
