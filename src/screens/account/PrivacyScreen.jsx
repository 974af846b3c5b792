import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { EmptyState, IconTile, ListGroup, Screen, Text } from '../../components';
import { useServices } from '../../hooks/useServices';
import { listPrivacySections } from './privacySections';

function PrivacyItem({ icon, tint, title, text }) {
  return (
    <View accessible className="flex-row gap-3 p-3.5">
      <IconTile icon={icon} tint={tint} size={40} />
      <View className="flex-1">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary" color="muted">
          {text}
        </Text>
      </View>
    </View>
  );
}

/** The route `Privacy`: what is stored where, and how it is protected. */
export function PrivacyScreen() {
  const { api, fixMatch } = useServices();
  const sections = listPrivacySections({
    hasAccounts: api.isConfigured,
    hasOnlineLookups: fixMatch.canSearchOnline,
  });
  return (
    <Screen title="Privacy">
      <View className="-my-4">
        <EmptyState
          icon={ShieldCheck}
          title="Your videos stay yours"
          message="Kinora has no ads, no analytics and no tracking. Your videos are never sent to us."
        />
      </View>
      {sections.map(({ title, footer, items }) => (
        <ListGroup key={title} title={title} footer={footer}>
          {items.map((item) => (
            <PrivacyItem key={item.title} {...item} />
          ))}
        </ListGroup>
      ))}
    </Screen>
  );
}
