import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../../test/renderApp';
import { press } from '../../test/screenActions';
import { navigationRef } from '../navigation/navigationRef';

async function renderReordering() {
  const app = await renderApp({ route: { name: 'Collections' } });
  await press('Reorder');
  await screen.findByRole('heading', { name: 'Reorder' });
  return app;
}

it('exits the mode on Back and stays on the screen', async () => {
  await renderReordering();
  await act(async () => navigationRef.goBack());
  expect(await screen.findByRole('heading', { name: 'Collections' })).toBeOnTheScreen();
});

it('leaves the screen for a tab', async () => {
  const { navigate, getCurrentRoute } = await renderReordering();
  await navigate('More');
  expect(getCurrentRoute().name).toBe('More');
});
