import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { timeoutManager } from '@tanstack/react-query';
import { act, render, waitFor } from '@testing-library/react-native';

import { App } from '../src/App';
import { AppProviders } from '../src/AppProviders';
import { navigationRef } from '../src/navigation/navigationRef';
import { TABS } from '../src/navigation/tabs';
import { addCleanup } from './cleanup';
import { createTestServices } from './createTestServices';

const Stack = createNativeStackNavigator();

// Cache eviction timers would keep Jest's process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timeout) => clearTimeout(timeout),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (interval) => clearInterval(interval),
});

/**
 * @typedef {object} RenderOptions
 * @property {object} [adapters] Replace the test adapters of the same names.
 * @property {object} [services] Open services to use instead of new ones.
 * @property {(services: object) => Promise<void>} [prepare] Runs before the first render.
 * @property {boolean} [hasOnboarded]
 */

async function prepareServices({ adapters, services: existingServices, prepare, hasOnboarded = true }) {
  const services = existingServices ?? (await createTestServices(adapters));
  await services.settings.update({ hasOnboarded });
  await prepare?.(services);
  return services;
}

function renderUntilCleanup(element) {
  const view = render(element);
  addCleanup(() => view.unmount());
  return view;
}

/** Opens a stack route or a tab. */
async function navigate(name, params) {
  const isTab = TABS.some((tab) => tab.name === name);
  await act(async () =>
    isTab ? navigationRef.navigate('Tabs', { screen: name, params }) : navigationRef.navigate(name, params),
  );
}

/**
 * Renders the real App on test services, and opens `route` if given.
 * @param {RenderOptions & { route?: { name: string, params?: object } }} [options]
 */
export async function renderApp({ route, ...options } = {}) {
  const services = await prepareServices(options);
  const view = renderUntilCleanup(<App services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (route) await navigate(route.name, route.params);
  return {
    services,
    navigate,
    getCurrentRoute: () => navigationRef.getCurrentRoute(),
    unmount: view.unmount,
  };
}

/**
 * Renders `element` as the only screen of a navigator, inside the app's providers.
 * @param {import('react').ReactElement} element
 * @param {RenderOptions} [options]
 */
export async function renderWithProviders(element, options = {}) {
  const services = await prepareServices(options);
  renderUntilCleanup(
    <AppProviders services={services}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Subject">{() => element}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await act(async () => {});
  return { services };
}
