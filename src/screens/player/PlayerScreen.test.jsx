import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { State } from 'react-native-gesture-handler';

import { createPickedFile } from '../../../test/factories/library';
import { getPlayer, getSavedState, waitForStatus } from '../../../test/playback/playbackTestHelpers';
import { dragOnVideo, press, renderPlayer, tapVideo } from '../../../test/playback/renderPlayer';

const EPISODES = { paths: ['Ash S01E01.mp4', 'Ash S01E02.mp4'], media: { durationSec: 2700 } };
const RIGHT_X = 700;

const queryButton = (name) => screen.queryByRole('button', { name });
const getSubtitle = (services) => services.playback.store.getState().playable.subtitle;

afterEach(() => jest.restoreAllMocks());

it('acceptance check 4: Speed range', async () => {
  await renderPlayer();

  await press('Speed, 1×');

  const labels = screen
    .getAllByRole('radio')
    .map((radio) => radio.props['aria-label'] ?? radio.props.accessibilityLabel);
  expect(labels).toEqual(['0.5×', '0.75×', '1×, Normal', '1.25×', '1.5×', '1.75×', '2×']);
});

it('acceptance check 5: Gestures', async () => {
  const { player } = await renderPlayer({ startSec: 60 });

  await tapVideo(RIGHT_X, 2);

  expect(player.positionSec).toBe(70);
  expect(screen.getByRole('adjustable', { name: 'Position' })).toHaveAccessibilityValue({
    text: '1:10 of 1:40:00',
  });
});

it('adds up repeated taps by the seek step of the settings', async () => {
  const prepare = (services) => services.settings.update({ seekStepSec: 30 });
  const { player } = await renderPlayer({ startSec: 200, prepare });

  await tapVideo(100, 4);

  expect(player.positionSec).toBe(110);
});

it('changes nothing for a drag from the edge, or one that the system takes over', async () => {
  const { player, services } = await renderPlayer({ startSec: 60 });

  await dragOnVideo([6, 200], [400, 200]);
  await dragOnVideo([200, 384], [200, 100]);
  await dragOnVideo([200, 200], [600, 200], State.CANCELLED);

  expect([player.positionSec, services.adapters.brightness.level]).toEqual([60, 0.65]);
});

it('ignores gestures and the back button while locked', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const { player } = await renderPlayer({ startSec: 60 });
  await press('Lock controls');

  await act(async () => addBackListener.mock.lastCall[1]());
  await tapVideo(RIGHT_X, 2);

  expect(player).toMatchObject({ positionSec: 60, isReleased: false });
});

it('saves, restores the device and leaves on the back button', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const { player, services, fileIds, getCurrentRoute } = await renderPlayer();
  await dragOnVideo([200, 300], [200, 100]);
  await press('Rotate to portrait');
  act(() => player.playTo(500));

  await act(async () => addBackListener.mock.lastCall[1]());

  await waitFor(async () =>
    expect(await getSavedState(services, fileIds[0])).toMatchObject({ positionSec: 500 }),
  );
  expect(getCurrentRoute().name).toBe('Library');
  expect([services.adapters.brightness.level, services.adapters.orientation.lockedOrientation]).toEqual([
    0.65,
    null,
  ]);
});

it('gives a screen reader sliders for position, brightness and volume', async () => {
  const { player, services } = await renderPlayer({ startSec: 60 });

  for (const name of ['Position', 'Brightness', 'Volume']) {
    fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
  }

  const { brightness, volume } = services.adapters;
  expect([player.positionSec, brightness.level, volume.level]).toEqual([70, 0.75, 0.55]);
});

it('keeps the same player in the mini player and back in full screen', async () => {
  const { player, services, getCurrentRoute } = await renderPlayer();

  await press('Mini player');
  await press('Open player, Low Tide');

  expect(getCurrentRoute().name).toBe('Player');
  expect(services.adapters.fakePlayers).toEqual([player]);
  expect(player).toMatchObject({ isReleased: false, isPlaying: true });
});

it('leaves out picture in picture for an engine that lacks it', async () => {
  await renderPlayer({ media: { container: 'mkv' } });

  expect(queryButton('Picture in picture')).toBeNull();
  expect(queryButton('Audio & subtitles')).toBeOnTheScreen();
});

it('skips a chapter that is named Intro', async () => {
  const chapters = [
    { name: 'Intro', startSec: 0 },
    { name: 'Part 1', startSec: 85 },
  ];
  const { player } = await renderPlayer({ media: { chapters } });

  await press('Skip intro');

  expect(player.positionSec).toBe(85);
});

it('offers the next episode for the last 10 s', async () => {
  const { player, services } = await renderPlayer(EPISODES);
  act(() => player.playTo(2689));
  expect(queryButton('Next episode')).toBeNull();

  act(() => player.playTo(2690));
  await press('Next episode');
  await act(() => waitForStatus(services, 'ready'));

  expect(getSubtitle(services)).toBe('S1 E2');
});

it('shows a picked subtitle file, shifted by the delay', async () => {
  const { services } = await renderPlayer({ startSec: 62 });
  const srt = '00:01:00,000 --> 00:01:02,000\nEarlier line\n\n00:01:02,000 --> 00:01:04,000\nLater line\n';
  services.adapters.filePicker.pickedFiles = [createPickedFile('download.srt', srt)];
  await press('Pause');
  await press('Audio & subtitles');
  await press('Choose a subtitle file');
  await screen.findByText('Later line', { includeHiddenElements: true });

  await press('Show subtitles later');

  expect(await screen.findByText('Earlier line', { includeHiddenElements: true })).toBeTruthy();
});

it('plays an episode from the list', async () => {
  const { services } = await renderPlayer(EPISODES);

  await press('Episodes');
  await press(/^Episode 2/);
  await act(() => waitForStatus(services, 'ready'));

  expect(getSubtitle(services)).toBe('S1 E2');
});

it('shows the file info when neither engine can play the file', async () => {
  const { services } = await renderPlayer({ media: { videoCodec: 'hevc' } });

  await act(async () => getPlayer(services).listener.onError('Decoder failed'));
  await act(async () => getPlayer(services).listener.onError('Decoder failed'));

  expect(await screen.findByRole('heading', { name: 'Can’t play this file' })).toBeOnTheScreen();
  expect(screen.getByText('Low Tide (2021).mp4')).toBeOnTheScreen();
  expect(queryButton('Retry')).toBeOnTheScreen();
});
