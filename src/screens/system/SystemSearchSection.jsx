import Search from 'lucide-react-native/icons/search';

import { ListGroup } from '../../components';
import { useServices } from '../../hooks/useServices';
import { SwitchSettingRow } from '../settings/SettingRows';

const WORDING = {
  ios: {
    heading: 'Siri and Spotlight',
    footer:
      'Find your movies and series in Spotlight, in Siri’s suggestions and by holding Kinora’s icon. Turning this off removes them.',
  },
  android: {
    heading: 'Shortcuts',
    footer:
      'Find what you’re watching in your launcher’s search and by holding Kinora’s icon. Turning this off removes those shortcuts.',
  },
};

/** The group of Settings that decides whether titles are shown outside the app. */
export function SystemSearchSection() {
  const { heading, footer } = WORDING[useServices().platformName];
  return (
    <ListGroup title={heading} footer={footer}>
      <SwitchSettingRow
        settingKey="systemSearchEnabled"
        icon={Search}
        tint="blue"
        title="Show titles in search"
      />
    </ListGroup>
  );
}
