import { createFakeNearbyTransport } from '../../dev/nearby/createFakeNearbyTransport';
import catalog from '../../dev/sample/catalog.json';

/** The fake transport with a clock that stands still, sharing the sample titles in `slugs`. */
export function createFakeTransport(slugs = ['low-tide', 'salt-road']) {
  return createFakeNearbyTransport({
    clock: { now: () => 0 },
    records: catalog.filter(({ slug }) => slugs.includes(slug)),
    getSampleUrl: (path) => `http://127.0.0.1/sample/${path}`,
  });
}
