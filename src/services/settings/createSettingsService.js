import { createStore } from 'zustand/vanilla';
import { AppError } from '../../domain/AppError';
import { DEFAULT_SETTINGS, settingsSchema } from '../../domain/settings';
import { loadSettings, saveSettings } from '../database/repositories/settingsRepository';

const isValidSetting = ([key, value]) =>
  Object.hasOwn(settingsSchema.shape, key) && settingsSchema.shape[key].safeParse(value).success;

/** `store` holds the current `Settings`. */
export function createSettingsService({ database }) {
  const store = createStore(() => DEFAULT_SETTINGS);
  return {
    store,

    async load() {
      const storedEntries = Object.entries(await loadSettings(database));
      store.setState({ ...DEFAULT_SETTINGS, ...Object.fromEntries(storedEntries.filter(isValidSetting)) });
    },

    /** Stores `patch`, and only then shows it. */
    async update(patch) {
      const invalidEntry = Object.entries(patch).find((entry) => !isValidSetting(entry));
      if (invalidEntry) {
        throw new AppError(
          'invalidSetting',
          `Invalid setting: ${invalidEntry[0]}=${JSON.stringify(invalidEntry[1])}`,
        );
      }
      await database.transaction((transaction) => saveSettings(transaction, patch));
      store.setState(patch);
    },

    /** Calls `listener` whenever the setting `key` changes. Returns the function that unsubscribes. */
    watch(key, listener) {
      return store.subscribe((state, previousState) => {
        if (state[key] !== previousState[key]) listener(state[key]);
      });
    },
  };
}
