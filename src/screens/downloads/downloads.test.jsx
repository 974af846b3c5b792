import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import { importVideo } from '../../../test/factories/library';
import { renderApp } from '../../../test/renderApp';
import { createVideoFiles, findTitleDetail } from '../../../test/sources/addWebDavSource';
import { addCloudSource, createTestCloud } from '../../../test/sources/createTestCloud';

const PATHS = [
  'Low Tide (2021).mp4',
  'Tin Harbor S01E01.mp4',
  'Tin Harbor S01E02.mp4',
  'Tin Harbor S02E01.mp4',
];

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

/** On mobile data, so that downloads stay in the queue. */
async function createDevice() {
  const services = await createTestServices({ sourceProviders: [createTestCloud(createVideoFiles(PATHS))] });
  await addCloudSource(services);
  services.adapters.network.setState({ isWifi: false });
  return services;
}

async function renderDetail(services, name) {
  const { id: titleId } = await findTitleDetail(services, name);
  return renderApp({ services, route: { name: 'Detail', params: { titleId } } });
}

async function renderQueuedMovie() {
  const services = await createDevice();
  await services.downloads.queueFiles([(await findTitleDetail(services, 'Low Tide')).resume.fileId]);
  await renderApp({ services, route: { name: 'Downloads' } });
}

it('says that a movie will download on Wi-Fi', async () => {
  await renderDetail(await createDevice(), 'Low Tide');

  await pressButton('Download');

  expect(await screen.findByText('Will download on Wi-Fi')).toBeOnTheScreen();
});

it('says how much space is missing', async () => {
  const services = await createDevice();
  services.adapters.fileSystem.getFreeBytes = async () => 0;
  await renderDetail(services, 'Low Tide');

  await pressButton('Download');

  expect(await screen.findByText(/^Not enough space: .* 0 B is free/)).toBeOnTheScreen();
});

it('offers no download for an imported movie', async () => {
  const services = await createDevice();
  await importVideo(services, 'Northbound (2016).mp4');
  await renderDetail(services, 'Northbound');

  await screen.findByRole('checkbox', { name: /Watchlist/ });

  expect(screen.queryByRole('button', { name: 'Download' })).toBeNull();
});

it('queues the episodes of one season', async () => {
  const services = await createDevice();
  await renderDetail(services, 'Tin Harbor');

  await pressButton('Download');
  await pressButton('Download Season 1');

  await waitFor(async () =>
    expect((await services.downloads.listDownloads()).map(({ path }) => path)).toEqual(PATHS.slice(1, 3)),
  );
});

it('pauses a download that waits for Wi-Fi', async () => {
  await renderQueuedMovie();
  await screen.findByText('Waiting for Wi-Fi');

  await pressButton('Pause Low Tide');

  expect(await screen.findByRole('button', { name: 'Resume Low Tide' })).toBeOnTheScreen();
});

it('cancels a download after a confirmation', async () => {
  await renderQueuedMovie();

  await pressButton('Cancel Low Tide');
  await pressButton('Stop downloading');

  expect(await screen.findByText('Watch anywhere')).toBeOnTheScreen();
});

it('links to the system settings when notifications are refused', async () => {
  const { services } = await renderApp({ route: { name: 'Downloads' } });
  services.adapters.notifications.isGranted = false;

  fireEvent.press(await screen.findByRole('switch', { name: 'Notify when finished' }));
  await pressButton('Open settings');

  await waitFor(() => expect(services.systemSettings.openCount).toBe(1));
});
