import { render, screen, waitFor } from '@testing-library/react-native';

import { addCleanup } from '../test/cleanup';
import { createTestServices } from '../test/createTestServices';
import { addVideo } from '../test/factories/library';
import { renderApp } from '../test/renderApp';
import { press } from '../test/screenActions';
import { App } from './App';
import { AppError } from './domain/AppError';
import { navigationRef } from './navigation/navigationRef';

describe('onboarding', () => {
  it('leads from Skip to the empty Library with three ways to add videos', async () => {
    await renderApp({ hasOnboarded: false });
    await press('Skip');
    expect(await screen.findAllByRole('button', { name: /^(Files|Cloud|Wi-Fi upload),/ })).toHaveLength(3);
  });

  it('opens Sign in above the Library', async () => {
    await renderApp({ hasOnboarded: false, adapters: { apiUrl: 'https://kinora.test' } });
    await press('Sign in to sync');
    await waitFor(() =>
      expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs', 'SignIn']),
    );
  });

  it('ends with the privacy summary, and stores that it was finished', async () => {
    const { services } = await renderApp({ hasOnboarded: false });
    await press('Continue');
    await press('Continue');
    expect(screen.getByText('No tracking')).toBeOnTheScreen();
    await press('Get started');
    await waitFor(() => expect(services.settings.store.getState().hasOnboarded).toBe(true));
  });
});

describe('a database whose key is missing', () => {
  async function renderWithoutKey() {
    const services = await createTestServices();
    await services.settings.update({ hasOnboarded: true });
    await services.stop();
    const { secureStore } = services.adapters;
    const key = await secureStore.getItem('databaseKey');
    await secureStore.removeItem('databaseKey');
    addCleanup(render(<App services={services} />).unmount);
    await screen.findByText('Can’t open your library');
    return { restoreKey: () => secureStore.setItem('databaseKey', key) };
  }

  it('opens on Try again once the key is back', async () => {
    const { restoreKey } = await renderWithoutKey();
    await restoreKey();
    await press('Try again');
    expect(await screen.findByRole('tab', { name: 'Library' })).toBeOnTheScreen();
  });

  it('is replaced after the viewer confirms', async () => {
    await renderWithoutKey();
    await press('Start a new library');
    await press('Start over');
    expect(await screen.findByRole('button', { name: 'Skip' })).toBeOnTheScreen();
  });
});

it('offers no reset when a full disk keeps the library from opening', async () => {
  const services = await createTestServices();
  jest.spyOn(services, 'openLibrary').mockRejectedValue(new AppError('insufficientSpace', 'freeBytes=0'));
  addCleanup(render(<App services={services} />).unmount);
  await screen.findByText(/^This device is out of storage/);
  expect(screen.queryByRole('button', { name: 'Start a new library' })).toBeNull();
});

it('offers a retry when a screen throws while rendering', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  addCleanup(() => consoleError.mockRestore());
  const { navigate } = await renderApp();
  await navigate('Detail', undefined);
  await press('Try again');
  expect(await screen.findByRole('tab', { name: 'Library' })).toBeOnTheScreen();
});

it('returns to the existing tabs from a pushed screen', async () => {
  const { navigate } = await renderApp({
    prepare: (services) => addVideo(services, 'Low Tide (2021).mp4'),
    route: { name: 'TitleGrid', params: { kind: 'movie' } },
  });
  await navigate('More');
  expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs']);
});
