import { RevokedSessionNotice } from '../screens/account/RevokedSessionNotice';
import { ImportResultSheet } from '../screens/import/ImportResultSheet';
import { NearbyListener } from '../screens/nearby/NearbyListener';
import { PlaybackHost } from '../screens/player/PlaybackHost';
import { SystemListener } from './SystemListener';

/** App-wide layers, sheets and listeners, drawn above the root stack. */
export function AppOverlays() {
  return (
    <>
      <PlaybackHost />
      <ImportResultSheet />
      <NearbyListener />
      <RevokedSessionNotice />
      <SystemListener />
    </>
  );
}
