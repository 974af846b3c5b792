import { useEffect } from 'react';

import { useSession } from '../../hooks/useAccount';
import { useToast } from '../../hooks/useToast';
import { navigationRef } from '../../navigation/navigationRef';

/** Says so, on any screen, when the backend has ended the session. */
export function RevokedSessionNotice() {
  const showToast = useToast();
  const { wasRevoked } = useSession();
  useEffect(() => {
    if (!wasRevoked) return;
    showToast('You were signed out. Your library is still here.', {
      tone: 'danger',
      action: { label: 'Sign in', onPress: () => navigationRef.navigate('SignIn') },
    });
  }, [wasRevoked, showToast]);
  return null;
}
