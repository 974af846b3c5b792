import { View } from 'react-native';

import { Card, Screen, Text } from '../../components';
import { loadLicenses } from './loadLicenses';

/** The route `License { name }`: the licence of one component. */
export function LicenseScreen({ route }) {
  const { components, texts } = loadLicenses();
  const { name, license, notice, textIndex } = components.find(
    (component) => component.name === route.params.name,
  );
  return (
    <Screen title="Licence">
      <View className="gap-1">
        <Text role="heading" aria-level={2} variant="title">
          {name}
        </Text>
        <Text variant="label" color="accentText">
          {license}
        </Text>
      </View>
      {notice ? <Text selectable>{notice}</Text> : null}
      <Card className="gap-3 p-4">
        {/* iOS draws nothing of a single text that is many screens tall. */}
        {texts[textIndex].split('\n').map((paragraph, index) => (
          <Text key={index} variant="secondary" color="muted" selectable>
            {paragraph}
          </Text>
        ))}
      </Card>
    </Screen>
  );
}
