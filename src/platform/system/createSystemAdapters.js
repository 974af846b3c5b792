import { Paths } from 'expo-file-system';
import { androidFileReceiver } from './androidFileReceiver';
import { createIncomingFiles } from './createIncomingFiles';
import { createIncomingLinks } from './createIncomingLinks';
import { getSystemModule } from './getSystemModule';
import { iosFileReceiver } from './iosFileReceiver';
import { iosShortcuts } from './iosShortcuts';

function createIosAdapters(fileSystem) {
  return {
    incomingFiles: createIncomingFiles(iosFileReceiver),
    systemShortcuts: iosShortcuts,
    spotlight: {
      indexItems: (items) => getSystemModule().indexSpotlightItems(items),
      removeItems: (links) => getSystemModule().removeSpotlightItems(links),
      removeAllItems: () => getSystemModule().removeAllSpotlightItems(),
    },
    cloudBackup: {
      excludeDirectories: (paths) =>
        getSystemModule().excludeFromBackup([
          ...paths.map((path) => fileSystem.getUri(path)),
          Paths.document.uri,
        ]),
    },
  };
}

function createAndroidAdapters() {
  return {
    incomingFiles: createIncomingFiles(androidFileReceiver),
    // expo-quick-actions shows no artwork on Android, and needs an activity to publish.
    systemShortcuts: { publishTitles: (titles) => getSystemModule().setShortcuts(titles) },
    spotlight: null,
    cloudBackup: null,
  };
}

/** Returns the adapters of src/services/system/systemAdapters.js. */
export function createSystemAdapters({ platformName, fileSystem }) {
  return {
    incomingLinks: createIncomingLinks(),
    ...(platformName === 'ios' ? createIosAdapters(fileSystem) : createAndroidAdapters()),
  };
}
