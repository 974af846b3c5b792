import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import { exportBackupText } from '../../../test/factories/backup';
import { createPickedFile } from '../../../test/factories/library';
import { renderWithProviders } from '../../../test/renderApp';
import { BackupScreen } from './BackupScreen';

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

it('opens the share sheet with a backup', async () => {
  const { services } = await renderWithProviders(<BackupScreen />);
  await pressButton('Export a backup');
  await waitFor(() =>
    expect(services.adapters.fileSharer.sharedUris).toEqual([expect.stringMatching(/\.json$/)]),
  );
});

it('restores a picked backup once it is confirmed', async () => {
  const original = await createTestServices();
  await original.settings.update({ seekStepSec: 30 });
  const { services } = await renderWithProviders(<BackupScreen />);
  services.filePicker.pickedFiles = [createPickedFile('backup.json', await exportBackupText(original))];
  await pressButton('Restore from a file');
  await pressButton('Restore');
  await screen.findByText('Backup restored');
  expect(services.settings.store.getState().seekStepSec).toBe(30);
});

it('says why a file is refused', async () => {
  const { services } = await renderWithProviders(<BackupScreen />);
  services.filePicker.pickedFiles = [createPickedFile('notes.txt', 'text')];
  await pressButton('Restore from a file');
  expect(await screen.findByText('This file is not a Kinora backup.')).toBeOnTheScreen();
});
