import { QueryClientProvider } from '@tanstack/react-query';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ToastProvider } from './components';
import { useQueryClientForChanges } from './hooks/useQueryClientForChanges';
import { ServicesContext } from './hooks/useServices';
import { ThemeProvider } from './theme';

/** Every context that screens read, navigation aside. */
export function AppProviders({ services, children }) {
  const queryClient = useQueryClientForChanges(services.changes);
  const themePreference = useStore(services.settings.store, (settings) => settings.theme);
  const accentName = useStore(services.settings.store, (settings) => settings.accent);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView style={{ flex: 1 }}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider preference={themePreference} accentName={accentName}>
              <ToastProvider>{children}</ToastProvider>
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
