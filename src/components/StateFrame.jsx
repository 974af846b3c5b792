import { ScrollView } from 'react-native';

import { useScreenInsets } from '../hooks/useScreenInsets';

/** Centres an EmptyState or ErrorState in place of a list, and scrolls if it does not fit. */
export function StateFrame({ children }) {
  const insets = useScreenInsets();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
    >
      {children}
    </ScrollView>
  );
}
