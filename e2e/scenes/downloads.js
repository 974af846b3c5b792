import { addCloud, queueTitle, waitForDownloads } from '../support/sources';

const waitForText = (app, text) => app.page.getByText(text).filter({ visible: true }).first().waitFor();

/** Leaves a movie and one episode downloaded, one episode in transfer and one waiting. */
async function startDownloads(app) {
  await addCloud(app, 'cloudA');
  await queueTitle(app, 'Deep Field');
  await queueTitle(app, 'Copper Street', 1);
  await waitForDownloads(app);
  await app.setSwitch('holdDownloads', true);
  const titleId = await app.findTitleId('Copper Street');
  await app.page.evaluate((id) => window.kinora.services.downloads.setKeepCount(id, 3), titleId);
  return titleId;
}

export const scenes = [
  {
    name: 'downloads-empty',
    library: 'empty',
    async open(app) {
      await app.navigate('Downloads');
      await waitForText(app, 'Watch anywhere');
    },
  },
  {
    name: 'downloads-active',
    async open(app) {
      await startDownloads(app);
      await app.navigate('Downloads');
      await waitForText(app, /kB of/);
    },
  },
  {
    name: 'downloads-episodes',
    library: 'empty',
    async open(app) {
      await app.navigate('Detail', { titleId: await startDownloads(app) });
      await app.page.getByRole('button', { name: 'Download S1 E4' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'downloads-series-sheet',
    library: 'empty',
    async open(app) {
      await app.navigate('Detail', { titleId: await startDownloads(app) });
      await app.page.getByRole('button', { name: 'Downloading', exact: true }).click();
      await waitForText(app, 'Whole seasons');
    },
  },
  {
    name: 'downloads-movie-menu',
    library: 'empty',
    async open(app) {
      await startDownloads(app);
      await app.navigate('Detail', { titleId: await app.findTitleId('Deep Field') });
      await app.page.getByRole('button', { name: 'Downloaded', exact: true }).click();
      await waitForText(app, 'Remove download');
    },
  },
];
