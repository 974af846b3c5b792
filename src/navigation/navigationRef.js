import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigates from outside a screen, as links and shortcuts do. Check `isReady()` first. */
export const navigationRef = createNavigationContainerRef();
