import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

/**
 * `useQuery` that fetches only while its screen is focused. A covered screen or hidden tab keeps its data and
 * refetches once on return, so scans and progress saves cost it nothing.
 */
export function useScreenQuery({ enabled = true, ...options }) {
  const isFocused = useIsFocused();
  return useQuery({ ...options, enabled: enabled && isFocused });
}
