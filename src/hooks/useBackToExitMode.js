import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While `isActive`, Back and its gesture call `onExit` instead of leaving the screen. Tabs and links still leave it. */
export function useBackToExitMode(isActive, onExit) {
  const navigation = useNavigation();
  usePreventRemove(isActive, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onExit();
    else navigation.dispatch(action);
  });
}
