import { useEffect } from 'react';

import { useToast } from '../../components';
import { useServices } from '../../hooks/useServices';
import { navigationRef } from '../../navigation/navigationRef';
import { describeNearbyError } from './wording';

/** Reacts to what other devices start: opens the Player for a hand-off, and reports a failed next episode. */
export function NearbyListener() {
  const { castReceiver, casting } = useServices();
  const showToast = useToast();

  useEffect(
    () =>
      castReceiver.store.subscribe(({ senderName }) => {
        navigationRef.navigate('Player');
        showToast(`Playing from ${senderName}`);
      }),
    [castReceiver, showToast],
  );

  useEffect(
    () =>
      casting.store.subscribe(({ nextFailure }, previous) => {
        if (nextFailure === previous.nextFailure) return;
        showToast(describeNearbyError(nextFailure.error, nextFailure.deviceName), { tone: 'danger' });
      }),
    [casting, showToast],
  );

  return null;
}
