import { createLocalMetadataProvider } from '../localMetadata/createLocalMetadataProvider';
import { createArtworkSweeper } from './createArtworkSweeper';
import { createFixMatchService } from './createFixMatchService';
import { createLookupService } from './createLookupService';
import { createMetadataWriter } from './createMetadataWriter';

/** Automatic lookups and the viewer's corrections. */
export function createMetadataServices(context) {
  const metadataWriter = createMetadataWriter(context);
  return {
    metadataWriter,
    metadata: createLookupService({
      ...context,
      metadataWriter,
      localMetadataProvider: createLocalMetadataProvider(context),
    }),
    artworkSweeper: createArtworkSweeper(context),
    fixMatch: createFixMatchService({ ...context, metadataWriter }),
  };
}
