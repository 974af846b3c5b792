import { View } from 'react-native';

import { useAction } from '../hooks/useAction';
import { useServices } from '../hooks/useServices';
import { useSettings } from '../hooks/useSettings';
import { SegmentedControl } from './SegmentedControl';
import { Text } from './Text';

const SIZE_OPTIONS = [
  { value: 'small', label: 'Small' },
  { value: 'medium', label: 'Medium' },
  { value: 'large', label: 'Large' },
  { value: 'huge', label: 'Huge' },
];

const BACKGROUND_OPTIONS = [
  { value: 'none', label: 'None' },
  { value: 'translucent', label: 'Shaded' },
  { value: 'solid', label: 'Solid' },
];

function StyleChoice({ settingKey, title, options }) {
  const value = useSettings((settings) => settings[settingKey]);
  const { run: updateSettings } = useAction(useServices().settings.update);
  return (
    <View className="gap-2">
      <Text variant="label">{title}</Text>
      <SegmentedControl
        label={`Subtitle ${title.toLowerCase()}`}
        options={options}
        value={value}
        onChange={(nextValue) => updateSettings({ [settingKey]: nextValue })}
      />
    </View>
  );
}

/** The subtitle size and background settings, as Settings and the Player both show them. */
export function SubtitleStyleControls() {
  return (
    <View className="gap-4">
      <StyleChoice settingKey="subtitleSize" title="Size" options={SIZE_OPTIONS} />
      <StyleChoice settingKey="subtitleBackground" title="Background" options={BACKGROUND_OPTIONS} />
    </View>
  );
}
