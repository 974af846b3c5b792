import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { OFFLINE } from '../../../test/adapters/createCoreTestAdapters';
import { addSource, addVideo, createPickedFile } from '../../../test/factories/library';
import { renderApp } from '../../../test/renderApp';
import { press } from '../../../test/screenActions';
import { AppError } from '../../domain/AppError';

async function pickFiles(services, files) {
  services.adapters.filePicker.pickedFiles = files;
  await press(/^Files,/);
  await press(/^Browse files/);
}

async function addHalfWatchedMovie(services, path = 'Low Tide (2021).mp4') {
  const { fileId } = await addVideo(services, path);
  await services.viewing.saveProgress({ fileId, positionSec: 1200, durationSec: 6000 });
}

describe('import', () => {
  it('acceptance check 1: Episode grouping', async () => {
    const { services } = await renderApp({ hasOnboarded: false });
    await press('Skip');
    await pickFiles(services, [createPickedFile('Show.S01E02.mkv')]);
    await press('Show, 1 season');
    expect(await screen.findByRole('radio', { name: 'Season 1' })).toBeChecked();
    expect(screen.getByRole('button', { name: /^Episode 2/ })).toBeOnTheScreen();
  });

  it('names each file that failed, with the reason', async () => {
    const { services } = await renderApp();
    await pickFiles(services, [
      createPickedFile('Low Tide (2021).mp4'),
      createPickedFile('Tickets.pdf', '%PDF'),
    ]);
    expect(await screen.findByText('Tickets.pdf')).toBeOnTheScreen();
    expect(screen.getByText('Not a video, subtitle or poster that Kinora can use.')).toBeOnTheScreen();
  });

  it('links to the system settings when permission is denied', async () => {
    const { services } = await renderApp();
    services.adapters.filePicker.pickFiles = () => Promise.reject(new AppError('permissionDenied', 'Denied'));
    await pickFiles(services, []);
    await press('Open Settings');
    expect(services.adapters.systemSettings.openCount).toBe(1);
  });

  it('adds nothing when it is cancelled during a copy', async () => {
    const { services } = await renderApp();
    services.adapters.fileSystem.copyFromUri = (_uri, _path, { signal }) =>
      new Promise((_resolve, reject) =>
        signal.aborted
          ? reject(new Error('Aborted'))
          : signal.addEventListener('abort', () => reject(new Error('Aborted'))),
      );
    await pickFiles(services, [createPickedFile('Low Tide (2021).mp4')]);
    await press('Cancel');
    expect(await screen.findByText('Stopped. Nothing was added')).toBeOnTheScreen();
  });
});

describe('rows', () => {
  it('offers to resume the half-watched title in the hero', async () => {
    await renderApp({ prepare: addHalfWatchedMovie });
    expect(await screen.findByRole('button', { name: 'Resume, 1 h 20 min left' })).toBeOnTheScreen();
  });

  it('removes a title from Continue Watching and keeps its position', async () => {
    await renderApp({
      async prepare(services) {
        await addHalfWatchedMovie(services);
        services.adapters.clock.advance(1000);
        await addHalfWatchedMovie(services, 'Salt Road (2011).mp4');
      },
    });
    await press('Options for Low Tide');
    await press('Remove from Continue Watching');
    await waitFor(() => expect(screen.queryByText('Continue Watching')).not.toBeOnTheScreen());
    expect(screen.getByRole('button', { name: 'Low Tide, 2021, 1 h 20 min left' })).toBeOnTheScreen();
  });

  it('marks a title of a server as needing a connection while offline', async () => {
    const { services } = await renderApp({
      prepare: async (prepared) =>
        addVideo(prepared, 'Low Tide (2021).mp4', { sourceId: await addSource(prepared) }),
    });
    await act(async () => services.adapters.network.setState(OFFLINE));
    expect(await screen.findByRole('button', { name: 'Low Tide, 2021, Needs connection' })).toBeOnTheScreen();
  });

  it('loads on a retry after a failed query', async () => {
    await renderApp({
      prepare(services) {
        jest.spyOn(services.library, 'getHome').mockRejectedValueOnce(new Error('Read failed'));
      },
    });
    await press('Try again');
    expect(await screen.findByText('Add videos')).toBeOnTheScreen();
  });
});

describe('See all', () => {
  const route = { name: 'TitleGrid', params: { kind: 'movie' } };
  const addMovies = (names) => async (services) => {
    for (const name of names) await addVideo(services, `${name} (2020).mp4`);
  };
  const listCardNames = async () =>
    (await screen.findAllByRole('button', { name: /, 2020/ })).map(
      (card) => card.props.accessibilityLabel.split(',')[0],
    );

  async function selectTitles(...names) {
    await press('Select');
    for (const name of names) await press(`${name}, 2020`, 'checkbox');
  }

  it('sorts by name', async () => {
    await renderApp({ route, prepare: addMovies(['Birch', 'Alder', 'Cedar']) });
    await press('Sort: Newest');
    await press('A to Z', 'radio');
    await waitFor(async () => expect(await listCardNames()).toEqual(['Alder', 'Birch', 'Cedar']));
  });

  it('lets a screen reader step through the letter index', async () => {
    await renderApp({ route, prepare: addMovies(['Alder', 'Cedar']) });
    await press('Sort: Newest');
    await press('A to Z', 'radio');
    const index = await screen.findByRole('adjustable', { name: 'Jump to letter' });
    await act(async () =>
      fireEvent(index, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }),
    );
    expect(index).toHaveAccessibilityValue({ text: 'C' });
  });

  it('marks the selected titles seen', async () => {
    await renderApp({ route, prepare: addMovies(['Alder', 'Birch', 'Cedar']) });
    await selectTitles('Alder', 'Cedar');
    await press('Mark seen');
    await screen.findByText('2 titles marked seen');
    await press('Unseen', 'radio');
    await waitFor(async () => expect(await listCardNames()).toEqual(['Birch']));
  });

  it('deletes the selected titles after a confirmation', async () => {
    await renderApp({ route, prepare: addMovies(['Alder', 'Birch']) });
    await selectTitles('Alder');
    await press('Delete');
    await screen.findByText('Delete 1 title?');
    await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1)));
    await waitFor(async () => expect(await listCardNames()).toEqual(['Birch']));
  });
});
