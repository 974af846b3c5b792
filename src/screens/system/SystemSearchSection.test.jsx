import { waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { press } from '../../../test/screenActions';

it('turns system search off from Settings', async () => {
  const { services } = await renderApp({ route: { name: 'Settings' } });
  await press('Show titles in search', 'switch');
  await waitFor(() => expect(services.settings.store.getState().systemSearchEnabled).toBe(false));
});
