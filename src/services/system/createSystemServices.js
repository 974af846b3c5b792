import { createBackupExclusion } from './createBackupExclusion';
import { createLinkService } from './createLinkService';
import { createSharedFileService } from './createSharedFileService';
import { createSpotlightIndex } from './createSpotlightIndex';
import { createSystemUpdates } from './createSystemUpdates';
import { createTitleSuggestions } from './createTitleSuggestions';

/** Links, shared files, system search and shortcuts. It needs the library's services, `search` and `systemAdapters`. */
export function createSystemServices(context) {
  const spotlightIndex = createSpotlightIndex(context);
  const titleSuggestions = createTitleSuggestions(context);
  return {
    links: createLinkService(context),
    sharedFiles: createSharedFileService(context),
    backupExclusion: createBackupExclusion(context),
    spotlightIndex,
    titleSuggestions,
    systemUpdates: createSystemUpdates({ ...context, spotlightIndex, titleSuggestions }),
  };
}
