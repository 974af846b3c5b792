import { ActivityIndicator, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { App } from '../../src/App';
import { ThemeScope } from '../../src/theme';
import { DevMenu } from './DevMenu';

/** The app of the session's current instance, with the dev menu unless `hasMenu` is false. */
export function DevRoot({ session, hasMenu }) {
  const instance = useStore(session.store, (state) => state.instance);
  if (!instance) {
    return (
      <View className="flex-1 items-center justify-center bg-slate-950">
        <ActivityIndicator color="white" />
      </View>
    );
  }
  return (
    <SafeAreaProvider key={instance.id}>
      <App services={instance.services} />
      <ThemeScope scheme="dark" accentName="violet" pointerEvents="box-none" className="absolute inset-0">
        {instance.controls.overlays.map((Overlay, index) => (
          <Overlay key={index} />
        ))}
      </ThemeScope>
      {hasMenu ? (
        <DevMenu controls={instance.controls} services={instance.services} onInstall={session.install} />
      ) : null}
    </SafeAreaProvider>
  );
}
