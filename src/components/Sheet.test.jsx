import { act, screen } from '@testing-library/react-native';
import { createStore, useStore } from 'zustand';

import { renderWithProviders } from '../../test/renderApp';
import { Sheet } from './Sheet';

function Sheets({ store }) {
  const { openTitles } = useStore(store);
  return ['First', 'Second'].map((title) => (
    <Sheet key={title} title={title} isOpen={openTitles.includes(title)} onClose={() => {}} />
  ));
}

it('presents a second sheet only after the first has closed', async () => {
  const store = createStore(() => ({ openTitles: ['First'] }));
  await renderWithProviders(<Sheets store={store} />);

  await act(async () => store.setState({ openTitles: ['First', 'Second'] }));
  expect(screen.queryByRole('heading', { name: 'Second' })).toBeNull();

  await act(async () => store.setState({ openTitles: ['Second'] }));
  expect(await screen.findByRole('heading', { name: 'Second' })).toBeOnTheScreen();
});
