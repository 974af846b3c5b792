import { screen, waitFor } from '@testing-library/react-native';

import { restartServices } from '../../../test/createTestServices';
import { press } from '../../../test/playback/renderPlayer';
import { renderWithProviders } from '../../../test/renderApp';
import { SettingsScreen } from './SettingsScreen';

async function expectAfterRestart(services, expectedSettings) {
  await waitFor(() => expect(services.settings.store.getState()).toMatchObject(expectedSettings));
  screen.unmount();
  expect((await restartServices(services)).settings.store.getState()).toMatchObject(expectedSettings);
}

it('keeps the settings that are changed in place', async () => {
  const { services } = await renderWithProviders(<SettingsScreen />);

  for (const name of ['Light', 'Teal', 'Large', 'Solid']) await press(name, 'radio');
  for (const name of ['Autoplay next episode', 'Play in the background']) await press(name, 'switch');

  await expectAfterRestart(services, {
    theme: 'light',
    accent: 'teal',
    subtitleSize: 'large',
    subtitleBackground: 'solid',
    autoplayNext: false,
    backgroundAudio: false,
  });
});

it.each([
  [/^Default speed/, '1.5×', { defaultSpeed: 1.5 }],
  [/^Seek step/, '30 s', { seekStepSec: 30 }],
  [/^Resume after/, '2 min', { resumeThresholdSec: 120 }],
  [/^Audio/, 'Japanese', { preferredAudioLanguage: 'ja' }],
  [/^Subtitles/, 'French', { preferredSubtitleLanguage: 'fr' }],
  [/^Metadata/, 'German', { metadataLanguage: 'de' }],
])('keeps the choice in the sheet of %s', async (rowName, optionName, expectedSettings) => {
  const { services } = await renderWithProviders(<SettingsScreen />, { adapters: { metadataProvider: {} } });

  await press(rowName);
  await press(optionName, 'radio');

  await expectAfterRestart(services, expectedSettings);
});

it('offers no metadata language without a provider that would use it', async () => {
  await renderWithProviders(<SettingsScreen />);
  expect(screen.queryByRole('button', { name: /^Metadata/ })).toBeNull();
});

it('says so when a setting cannot be saved', async () => {
  const prepare = (services) =>
    jest.spyOn(services.settings, 'update').mockRejectedValue(new Error('Disk full'));
  await renderWithProviders(<SettingsScreen />, { prepare });

  await press('Light', 'radio');

  expect(await screen.findByText('Couldn’t save that. Try again.')).toBeOnTheScreen();
});
