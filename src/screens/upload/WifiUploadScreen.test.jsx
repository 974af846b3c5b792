import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createVideoBytes } from '../../../test/factories/library';
import { renderWithProviders } from '../../../test/renderApp';
import { startUploadServer } from '../../../test/upload/startUploadServer';
import { WifiUploadScreen } from './WifiUploadScreen';

const renderScreen = (options) => renderWithProviders(<WifiUploadScreen />, options);
const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

it('shows the address and the code once started', async () => {
  const { services } = await renderScreen();
  await pressButton('Start receiving');
  await screen.findByText('Ready to receive');
  const { code } = services.wifiUpload.codeStore.getState();
  expect(screen.getByText(services.localServer.store.getState().origin)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Code ${[...code].join(' ')}`)).toBeOnTheScreen();
});

it('stops the server with the switch', async () => {
  const { services } = await startUploadServer();
  await renderScreen({ services });
  fireEvent.press(screen.getByRole('switch', { checked: true }));
  await waitFor(() => expect(services.localServer.store.getState().origin).toBeNull());
});

it('says "Connect to Wi-Fi" while Wi-Fi is off', async () => {
  await renderScreen({ prepare: (services) => services.adapters.network.setState({ isWifi: false }) });
  expect(screen.getByText('Connect to Wi-Fi')).toBeOnTheScreen();
});

it('links to the system settings when the permission is denied', async () => {
  const { services } = await renderScreen();
  services.adapters.localNetworkPermission.setStatus('denied');
  await pressButton('Start receiving');
  await pressButton('Open Settings');
  await waitFor(() => expect(services.systemSettings.openCount).toBe(1));
});

it('offers a new code after five wrong ones', async () => {
  const { services, client } = await startUploadServer();
  for (let index = 0; index < 5; index++) await client.sendRequest('POST', '/session', '{"code":"wrong"}');
  await renderScreen({ services });
  await pressButton('New code');
  expect(screen.getByLabelText(/^Code( \d){6}$/)).toBeOnTheScreen();
});

it('lists a finished upload under its title', async () => {
  const { services, uploadFile } = await startUploadServer();
  await renderScreen({ services });
  await act(() => uploadFile('Low.Tide.2021.mp4', createVideoBytes()));
  expect(screen.getByRole('button', { name: 'Low Tide, Added to Movies · 2021' })).toBeOnTheScreen();
});

it('cancels an upload after a confirmation', async () => {
  const { services, client } = await startUploadServer();
  await client.offerFile({ path: 'Low Tide.mp4', sizeBytes: 100 });
  await renderScreen({ services });
  await pressButton('Cancel Low Tide.mp4');
  await pressButton('Cancel upload');
  expect(await screen.findByText('Files that you send appear here.')).toBeOnTheScreen();
});
