import '../global.css';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { AppProviders } from './AppProviders';
import { useBackgroundStart } from './hooks/useBackgroundStart';
import { useLibraryStartup } from './hooks/useLibraryStartup';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorBoundary } from './screens/recovery/ErrorBoundary';
import { RecoveryScreen } from './screens/recovery/RecoveryScreen';

const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

SplashScreen.preventAutoHideAsync();

function AppContent({ startup }) {
  useBackgroundStart(startup.isOpen);
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  if (startup.error) {
    return (
      <RecoveryScreen error={startup.error} onRetry={startup.openLibrary} onReset={startup.resetLibrary} />
    );
  }
  return <RootNavigator />;
}

/** The app. The splash screen stays until the fonts are loaded and the library has been tried. */
export function App({ services }) {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const startup = useLibraryStartup(services);
  const isReady = (hasFonts || fontError) && (startup.isOpen || startup.error);
  if (!isReady) return null;
  return (
    <AppProviders services={services}>
      <ErrorBoundary>
        <AppContent startup={startup} />
      </ErrorBoundary>
    </AppProviders>
  );
}
