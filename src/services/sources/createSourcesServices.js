import { createDownloadService } from '../downloads/createDownloadService';
import { createBackgroundRefresh } from './createBackgroundRefresh';
import { createSourceBackup } from './createSourceBackup';
import { createSourceLimits } from './createSourceLimits';
import { createSourceService } from './createSourceService';
import { createSourceSetup } from './createSourceSetup';

/** Source management, downloads and the background task. Needs the library, metadata, account and scan services. */
export function createSourcesServices(context) {
  const sourceLimits = createSourceLimits(context);
  const sourceContext = { ...context, sourceLimits };
  const downloads = createDownloadService(context);
  return {
    sourceLimits,
    sources: {
      ...createSourceService(sourceContext),
      ...createSourceSetup(sourceContext),
      ...createSourceBackup(sourceContext),
    },
    downloads,
    backgroundRefresh: createBackgroundRefresh({ ...context, downloads }),
  };
}
