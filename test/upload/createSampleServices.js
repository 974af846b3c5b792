import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { createFakeMetadataProvider } from '../../dev/metadata/createFakeMetadataProvider';
import { createTestServices } from '../createTestServices';

export const SAMPLE_DIRECTORY = join(__dirname, '../../dev/public/sample');

/** Returns started services with an empty library, which match titles against the sample catalogue. */
export async function createSampleServices() {
  const getArtworkUrl = (fileName) => pathToFileURL(join(SAMPLE_DIRECTORY, 'artwork', fileName)).href;
  const services = await createTestServices({
    metadataProvider: createFakeMetadataProvider({ getArtworkUrl }),
  });
  services.start();
  return services;
}
