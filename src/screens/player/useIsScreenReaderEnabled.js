import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';

/** Tells whether VoiceOver or TalkBack is running. */
export function useIsScreenReaderEnabled() {
  const { screenReader } = useServices().playerWindow;
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => screenReader.subscribe(setIsEnabled), [screenReader]);
  return isEnabled;
}
