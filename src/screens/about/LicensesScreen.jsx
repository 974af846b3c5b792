import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { ListRow, Screen } from '../../components';
import { formatCount } from '../../domain/format';
import { useLayout } from '../../hooks/useLayout';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { loadLicenses } from './loadLicenses';

/** One row of a card that spans the whole list. */
function ComponentRow({ component, isFirst, isLast, onPress }) {
  const { pageInset } = useLayout();
  const edgeClassNames = [isFirst && 'rounded-t-card border-t', isLast && 'rounded-b-card']
    .filter(Boolean)
    .join(' ');
  return (
    <View className="w-full max-w-[720px] self-center" style={{ paddingHorizontal: pageInset }}>
      <View className={`border-x border-b border-border bg-surface ${edgeClassNames}`}>
        <ListRow title={component.name} subtitle={component.license} onPress={onPress} />
      </View>
    </View>
  );
}

/** The route `Licenses`: every component that ships in the app. */
export function LicensesScreen({ navigation }) {
  const { components } = loadLicenses();
  const insets = useScreenInsets();
  return (
    <Screen title="Licences" subtitle={formatCount(components.length, 'component')} isScrollable={false}>
      <FlashList
        data={components}
        keyExtractor={({ name }) => name}
        contentContainerStyle={{ paddingTop: 8, paddingBottom: insets.bottom + 24 }}
        renderItem={({ item, index }) => (
          <ComponentRow
            component={item}
            isFirst={index === 0}
            isLast={index === components.length - 1}
            onPress={() => navigation.navigate('License', { name: item.name })}
          />
        )}
      />
    </Screen>
  );
}
