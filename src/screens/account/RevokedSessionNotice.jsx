import { useEffect } from 'react';

import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { navigationRef } from '../../navigation/navigationRef';

/** Says so, on any screen, at the moment that the backend ends the session. Afterwards More and Account say it. */
export function RevokedSessionNotice() {
  const { session } = useServices();
  const showToast = useToast();
  useEffect(
    () =>
      session.store.subscribe(({ wasRevoked }, previousState) => {
        if (!wasRevoked || previousState.wasRevoked) return;
        showToast('You were signed out. Your library is still here.', {
          tone: 'danger',
          action: { label: 'Sign in', onPress: () => navigationRef.navigate('SignIn') },
        });
      }),
    [session, showToast],
  );
  return null;
}
