import { createLocalMetadataProvider } from '../localMetadata/createLocalMetadataProvider';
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
    fixMatch: createFixMatchService({ ...context, metadataWriter }),
  };
}
