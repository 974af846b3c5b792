import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from './useServices';

/** Returns `{ status, devices }`, and keeps the search running while `isActive`. */
export function useNearbyDevices(isActive = true) {
  const { nearby } = useServices();
  useEffect(() => (isActive ? nearby.watchDevices() : undefined), [nearby, isActive]);
  return useStore(nearby.store);
}
