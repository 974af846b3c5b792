import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';

/** Returns `[value, setValue]` for one setting. A failed save is shown in a toast. */
export function useSetting(settingKey) {
  const value = useSettings((settings) => settings[settingKey]);
  const { run: updateSettings } = useAction(useServices().settings.update);
  return [value, (nextValue) => updateSettings({ [settingKey]: nextValue })];
}
