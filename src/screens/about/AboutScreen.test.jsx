import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { press } from '../../../test/screenActions';

it('credits libVLC with the text of the LGPL', async () => {
  await renderApp({ route: { name: 'More' } });
  await press(/^About Kinora/);
  await press(/^libVLC/);
  expect(await screen.findByText(/^GNU LESSER GENERAL PUBLIC LICENSE Version 2.1/)).toBeOnTheScreen();
});

it('opens a licence from the list of all components', async () => {
  await renderApp({ route: { name: 'About' } });
  await press(/^All licences/);
  await press('SQLCipher, BSD-3-Clause');
  expect(await screen.findByText(/^Copyright .* ZETETIC LLC/)).toBeOnTheScreen();
});
