import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from './useServices';

/** Returns `{ account, wasRevoked }`. */
export const useSession = () => useStore(useServices().session.store);

/** Returns `{ tier, expiresAt, familyShared, trialUsed }`. */
export const useEntitlement = () => useStore(useServices().entitlement.store);

/** Returns the time in milliseconds, anew every `intervalMs`. */
export function useNow(intervalMs = 30_000) {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const intervalId = setInterval(() => setNow(clock.now()), intervalMs);
    return () => clearInterval(intervalId);
  }, [clock, intervalMs]);
  return now;
}

/** Asks the backend whenever a screen mounts or the tier changes, and never while signed out. */
function useAccountQuery(name, queryFn) {
  const { account } = useSession();
  const { tier } = useEntitlement();
  return useQuery({
    queryKey: ['account', name, account?.uid, tier],
    queryFn,
    enabled: account !== null,
    staleTime: 0,
  });
}

export const useDevices = () => useAccountQuery('devices', useServices().account.listDevices);

export const useFamily = () => useAccountQuery('family', useServices().family.getFamily);

export function useOffer() {
  return useQuery({ queryKey: ['offer'], queryFn: useServices().subscription.getOffer, gcTime: 0 });
}

export function useIdentityProviders() {
  return useQuery({
    queryKey: ['identityProviders'],
    queryFn: useServices().signIn.listProviders,
    staleTime: 0,
  });
}
