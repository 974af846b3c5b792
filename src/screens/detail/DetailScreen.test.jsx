import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeMetadataProvider } from '../../../dev/metadata/createFakeMetadataProvider';
import { addSource, addVideo, createCatalogEntry, setMetadata } from '../../../test/factories/library';
import { renderApp } from '../../../test/renderApp';
import { enterText, press } from '../../../test/screenActions';

/** Adds 100-minute videos of a server and opens the Detail of the first. */
async function renderDetail(paths, { metadata } = {}) {
  let titleId;
  const app = await renderApp({
    async prepare(services) {
      const sourceId = await addSource(services);
      [{ titleId }] = await services.catalog.addFiles(
        paths.map((path) => createCatalogEntry(path, { sourceId })),
      );
      if (metadata) await setMetadata(services, titleId, metadata);
    },
  });
  await app.navigate('Detail', { titleId });
  await screen.findByRole('button', { name: 'Fix match' });
  return { ...app, titleId };
}

describe('playback', () => {
  async function playMovieUntil(positionSec) {
    const { services } = await renderApp({
      prepare: (prepared) => addVideo(prepared, 'Low Tide (2021).mp4'),
    });
    await press('About Low Tide');
    await screen.findByRole('button', { name: 'Fix match' });
    await press('Play');
    await screen.findByRole('button', { name: 'Pause' });
    const { fakePlayers } = services.adapters;
    await waitFor(() => expect(services.playback.store.getState().status).toBe('ready'));
    await act(async () => fakePlayers.at(-1).playTo(positionSec));
    await press('Close player');
    await screen.findByRole('button', { name: 'Fix match' });
    return fakePlayers;
  }

  it('acceptance check 2: Resume', async () => {
    const fakePlayers = await playMovieUntil(12 * 60);
    await press('Resume, 1 h 28 min left');
    await waitFor(() => expect(fakePlayers.map(({ options }) => options.startSec)).toEqual([0, 720]));
  });

  it('acceptance check 3: Seen', async () => {
    await playMovieUntil(91 * 60);
    expect(await screen.findByRole('checkbox', { name: 'Seen' })).toBeChecked();
  });
});

describe('a movie', () => {
  const paths = ['Low Tide (2021).mp4'];

  it('is shown as liked after Like', async () => {
    await renderDetail(paths);
    await press('Like', 'checkbox');
    expect(await screen.findByRole('checkbox', { name: 'Liked' })).toBeChecked();
  });

  it('shows a failed save', async () => {
    const { services } = await renderDetail(paths);
    jest.spyOn(services.viewing, 'setListed').mockRejectedValue(new Error('Disk full'));
    await press('Watchlist', 'checkbox');
    expect(await screen.findByText('Couldn’t save that. Try again.')).toBeOnTheScreen();
  });

  it('opens Search for a cast member', async () => {
    const { getCurrentRoute } = await renderDetail(paths, {
      metadata: { name: 'Low Tide', castMembers: [{ name: 'Hester Quillan' }] },
    });
    await press('Hester Quillan');
    expect(getCurrentRoute().name).toBe('Search');
  });

  it('lists the nearby devices to cast it to', async () => {
    await renderDetail(paths);
    await press('Cast to a device');
    expect(await screen.findByText('Play on…')).toBeOnTheScreen();
  });

  it('states its resolution in File info', async () => {
    await renderDetail(paths);
    await press(/^File info/);
    expect(await screen.findByText('1920 × 1080')).toBeOnTheScreen();
  });

  it('lists its parts in order', async () => {
    await renderDetail(['Low Tide CD2.avi', 'Low Tide CD1.avi']);
    expect(screen.getAllByText(/^Part \d$/).map((text) => text.props.children)).toEqual(['Part 1', 'Part 2']);
  });

  it('leaves the Library after Delete is confirmed', async () => {
    await renderDetail(paths);
    await press('More options');
    await press('Delete');
    await screen.findByText('Delete “Low Tide”?');
    await press('Delete');
    expect(await screen.findByText('Add videos')).toBeOnTheScreen();
  });
});

describe('a series', () => {
  const paths = ['Ash.S01E01.mkv', 'Ash.S01E02.mkv', 'Ash.S02E01.mkv'];

  it('continues with the next episode once one is marked seen', async () => {
    await renderDetail(paths);
    await press('Options for Episode 1');
    await press('Mark seen');
    expect(await screen.findByRole('button', { name: 'Play S1 E2' })).toBeOnTheScreen();
  });

  it('continues with the next season once a season is marked seen', async () => {
    await renderDetail(paths);
    await press(/Mark Season 1 seen/);
    expect(await screen.findByRole('button', { name: 'Play S2 E1' })).toBeOnTheScreen();
  });

  it('renders only the visible rows of 500 episodes', async () => {
    await renderDetail(Array.from({ length: 500 }, (_, index) => `Ash.S01E${index + 1}.mkv`));
    await screen.findByText('0 of 500 seen');
    expect(screen.getAllByText(/^Episode \d+$/).length).toBeLessThan(30);
  });
});

describe('Fix match', () => {
  it('acceptance check 12: Manual match', async () => {
    await renderApp({
      adapters: { metadataProvider: createFakeMetadataProvider() },
      prepare: (services) => addVideo(services, 'lighthouse_final_cut.mp4'),
    });
    await press('More', 'tab');
    await press('Needs a match, 1');
    await press(/^lighthouse_final_cut/);
    await enterText('Title to find', 'last lighthouse');
    await press('The Last Lighthouse, 1998 · Movie');
    expect(await screen.findByRole('img', { name: 'Poster of The Last Lighthouse' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Fergus Drummoch/ })).toBeOnTheScreen();
  });

  it('turns a movie into an episode', async () => {
    await renderDetail(['pilot.mp4']);
    await press('Fix match');
    await press('Series', 'radio');
    await enterText('Name', 'Ash');
    await enterText('Season', '2');
    await enterText('Episode', '5');
    await press('Save');
    expect(await screen.findByRole('button', { name: 'Play S2 E5' })).toBeOnTheScreen();
  });

  it('shows the error of an invalid year', async () => {
    await renderDetail(['pilot.mp4']);
    await press('Fix match');
    await enterText('Year', '19');
    await press('Save');
    expect(screen.getByText('Enter a year like 2021')).toBeOnTheScreen();
  });

  it('asks before it discards typed text', async () => {
    await renderDetail(['pilot.mp4']);
    await press('Fix match');
    await enterText('Name', 'Ash');
    await press('Back');
    await press('Keep editing');
    expect(await screen.findByDisplayValue('Ash')).toBeOnTheScreen();
  });

  it('moves a video into a series of the library when there is no provider', async () => {
    await renderDetail(['finale.mp4', 'Ash.S01E01.mkv']);
    await press('Fix match');
    await press('Search', 'radio');
    await enterText('Title to find', 'ash');
    await press('Ash, Series');
    await press('Move');
    expect(await screen.findByText('0 of 2 seen')).toBeOnTheScreen();
  });
});
