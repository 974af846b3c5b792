import { View } from 'react-native';

import { useDeferredSheetAction } from '../hooks/useDeferredSheetAction';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/**
 * A menu. The chosen action runs after the sheet has closed, so it may open a sheet or a picker.
 * Falsy entries of `actions` are omitted.
 * @param {{ isOpen: boolean, onClose: () => void, title: string, actions: { label: string, detail?: string, icon?: Function, tint?: string, isDestructive?: boolean, onPress: () => void }[] }} props
 */
export function ActionSheet({ actions, ...sheetProps }) {
  const { closeAndRun, onClosed } = useDeferredSheetAction(sheetProps.onClose);
  return (
    <Sheet {...sheetProps} onClosed={onClosed}>
      <View className="-mx-3.5">
        {actions.filter(Boolean).map((action, index) => (
          <ListRow
            key={index}
            title={action.label}
            subtitle={action.detail}
            icon={action.icon}
            tint={action.tint}
            isDestructive={action.isDestructive}
            hasChevron={false}
            onPress={() => closeAndRun(action.onPress)}
          />
        ))}
      </View>
    </Sheet>
  );
}
