import { CollectionsRow } from '../collections/CollectionsRow';
import { ReconnectBanner } from '../sources/ReconnectBanner';

/** Round buttons before Add in the header. `variant` is the IconButton variant that suits it. */
export function LibraryHeaderActions({ variant }) {
  return <></>;
}

/** Notices below the hero, inside the page inset. Each renders null while it has nothing to say. */
export function LibraryBanners() {
  return (
    <>
      <ReconnectBanner className="mt-4" />
    </>
  );
}

/** Full-bleed rows between Watchlist and Other videos. */
export function LibraryRows() {
  return (
    <>
      <CollectionsRow />
    </>
  );
}
