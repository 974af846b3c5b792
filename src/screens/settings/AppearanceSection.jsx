import Check from 'lucide-react-native/icons/check';
import Palette from 'lucide-react-native/icons/palette';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { View } from 'react-native';

import { Icon, ListGroup, ListRow, SegmentedControl, Touchable } from '../../components';
import { ACCENTS } from '../../theme';
import { useSetting } from './useSetting';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
];

const getAccentLabel = (accentName) => accentName[0].toUpperCase() + accentName.slice(1);

function AccentPicker({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label="Accent" className="-mx-1 max-w-[360px] flex-row justify-between">
      {Object.entries(ACCENTS).map(([name, color]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={getAccentLabel(name)}
          aria-checked={name === value}
          hasHaptics
          onPress={() => onChange(name)}
          className={`h-11 w-11 rounded-full border-2 p-[3px] ${name === value ? 'border-accent-text' : 'border-transparent'}`}
        >
          <View
            className="flex-1 items-center justify-center rounded-full"
            style={{ backgroundColor: color }}
          >
            {name === value ? <Icon icon={Check} color="white" size={18} strokeWidth={3} /> : null}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

/** Theme and accent. */
export function AppearanceSection() {
  const [theme, setTheme] = useSetting('theme');
  const [accent, setAccent] = useSetting('accent');
  return (
    <ListGroup title="Appearance">
      <ListRow icon={SunMoon} title="Theme">
        <SegmentedControl label="Theme" options={THEME_OPTIONS} value={theme} onChange={setTheme} />
      </ListRow>
      <ListRow icon={Palette} tint="pink" title="Accent" value={getAccentLabel(accent)}>
        <AccentPicker value={accent} onChange={setAccent} />
      </ListRow>
    </ListGroup>
  );
}
