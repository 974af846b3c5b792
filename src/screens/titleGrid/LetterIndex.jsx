import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { View } from 'react-native';

import { Text } from '../../components';
import { useScreenInsets } from '../../hooks/useScreenInsets';

const MAX_LETTER_HEIGHT = 22;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * The A to Z strip: touch or drag along it to jump. To a screen reader it is one adjustable control.
 * @param {{ entries: { letter: string, offset: number }[], onSelect: (offset: number) => void }} props
 */
export function LetterIndex({ entries, onSelect }) {
  const insets = useScreenInsets();
  const [height, setHeight] = useState(1);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isTouched, setIsTouched] = useState(false);
  const clampIndex = (index) => Math.min(entries.length - 1, Math.max(0, index));
  const selectedLetter = entries[clampIndex(selectedIndex)].letter;

  function selectIndex(index) {
    setSelectedIndex(index);
    selectionAsync();
    onSelect(entries[index].offset);
  }

  function followTouch({ nativeEvent }) {
    const index = clampIndex(Math.floor((nativeEvent.locationY / height) * entries.length));
    if (!isTouched || index !== selectedIndex) selectIndex(index);
    setIsTouched(true);
  }

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-0 flex-row items-center justify-end"
      style={{ paddingBottom: insets.bottom }}
    >
      {isTouched ? (
        <View className="mr-4 h-16 w-16 items-center justify-center rounded-full bg-accent">
          <Text variant="display" color="white" allowFontScaling={false}>
            {selectedLetter}
          </Text>
        </View>
      ) : null}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Jump to letter"
        aria-valuemin={0}
        aria-valuemax={entries.length - 1}
        aria-valuenow={clampIndex(selectedIndex)}
        aria-valuetext={selectedLetter}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(clampIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)))
        }
        pointerEvents="box-only"
        hitSlop={{ left: 12 }}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={followTouch}
        onResponderMove={followTouch}
        onResponderRelease={() => setIsTouched(false)}
        onResponderTerminate={() => setIsTouched(false)}
        className="h-full w-8"
        style={{ maxHeight: entries.length * MAX_LETTER_HEIGHT }}
      >
        {entries.map(({ letter }) => (
          <View key={letter} className="flex-1 items-center justify-center">
            <Text variant="caption" color="accentText" allowFontScaling={false} selectable={false}>
              {letter}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
