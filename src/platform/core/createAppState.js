import { AppState } from 'react-native';

/** iOS's `inactive`, as under a system prompt or Control Centre, still counts as the foreground. */
export function createAppState() {
  return {
    subscribe(listener) {
      let wasForeground = AppState.currentState !== 'background';
      const subscription = AppState.addEventListener('change', (state) => {
        const isForeground = state !== 'background';
        if (isForeground === wasForeground) return;
        wasForeground = isForeground;
        listener(isForeground);
      });
      return () => subscription.remove();
    },
  };
}
