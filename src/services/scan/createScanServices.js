import { createFrameService } from '../localMetadata/createFrameService';
import { createAutomaticScans } from './createAutomaticScans';
import { createScanner } from './createScanner';

/** Scans of sources, and the video frames that follow them. Needs the library and metadata services. */
export function createScanServices(context) {
  const scanner = createScanner(context);
  return {
    scanner,
    automaticScans: createAutomaticScans({ ...context, scanner }),
    frames: createFrameService({ ...context, scanner }),
  };
}
