import {
  findTrackPreferences,
  getSubtitleDelay,
  saveSubtitleDelay,
  saveTrackPreferences,
} from '../database/repositories/trackChoiceRepository';
import { importPickedSubtitle } from '../subtitles/subtitleFiles';

const NO_PREFERENCES = { audioLanguage: null, subtitleLanguage: null };

/** A paired device's file has no rows here, so its choices last only while it plays. */
const TRANSIENT_MEMORY = {
  load: async () => ({ preferences: NO_PREFERENCES, delaySec: 0 }),
  savePreferences: async () => {},
  saveDelay: async () => {},
  savePickedFile: async () => {},
};

/** Stores the viewer's track choices: languages for the title, the delay and picked subtitles for the file. */
export function createTrackMemory({ database, importer }, { fileId, titleId, mediaInfo }) {
  if (!titleId) return TRANSIENT_MEMORY;
  return {
    load: async () => ({
      preferences: (await findTrackPreferences(database, titleId)) ?? NO_PREFERENCES,
      delaySec: await getSubtitleDelay(database, fileId),
    }),
    savePreferences: (preferences) => saveTrackPreferences(database, fileId, preferences),
    saveDelay: (delaySec) => saveSubtitleDelay(database, fileId, delaySec),
    savePickedFile: (file) => importPickedSubtitle(importer, file, mediaInfo.fileName),
  };
}
