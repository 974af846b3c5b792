import { openPausedPlayer } from '../support/player';

async function openDetail(app, name) {
  await app.navigate('Detail', { titleId: await app.findTitleId(name) });
  await app.page.getByRole('button', { name: 'Fix match' }).waitFor();
}

async function openFixMatch(app) {
  await app.navigate('FixMatch', { titleId: await app.findTitleId('lighthouse_final_cut') });
  await app.page.getByRole('searchbox').waitFor();
}

export const scenes = [
  {
    name: 'detail-mini-player',
    async open(app) {
      await openPausedPlayer(app, 'Salt Road');
      await app.page.getByRole('button', { name: 'Mini player' }).click();
      await app.navigate('Detail', { titleId: await app.findTitleId('Tin Harbor') });
      await app.page.getByRole('button', { name: 'Fix match' }).waitFor();
    },
  },
  {
    name: 'detail-movie',
    viewports: ['phone', 'small', 'tablet', 'landscape'],
    open: (app) => openDetail(app, 'The Last Lighthouse'),
  },
  { name: 'detail-series', open: (app) => openDetail(app, 'Tin Harbor') },
  { name: 'detail-unmatched', open: (app) => openDetail(app, 'lighthouse_final_cut') },
  {
    name: 'detail-versions',
    async open(app) {
      await openDetail(app, 'Northbound');
      await app.page.getByRole('button', { name: /^File info/ }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'detail-file-info',
    async open(app) {
      await openDetail(app, 'Salt Road');
      await app.page.getByRole('button', { name: /^File info/ }).click();
      await app.page.getByText('Stored in Kinora').waitFor();
    },
  },
  {
    name: 'detail-episode-menu',
    async open(app) {
      await openDetail(app, 'Tin Harbor');
      await app.page.getByRole('button', { name: /^Options for 2\./ }).click();
      await app.page.getByText('Edit episode').waitFor();
    },
  },
  {
    name: 'detail-delete',
    async open(app) {
      await openDetail(app, 'Salt Road');
      await app.page.getByRole('button', { name: 'More options' }).click();
      await app.page.getByRole('button', { name: 'Delete' }).click();
      await app.page.getByText('Delete “Salt Road”?').waitFor();
    },
  },
  {
    name: 'match-list',
    async open(app) {
      await app.navigate('NeedsMatch');
      await app.page.getByText('These play as usual').waitFor();
    },
  },
  {
    name: 'match-search',
    async open(app) {
      await openFixMatch(app);
      await app.page.getByRole('searchbox').fill('the l');
      await app.page.getByRole('button', { name: 'The Long Orbit, 2024 · Series' }).waitFor();
    },
  },
  {
    name: 'match-offline',
    async open(app) {
      await app.setSwitch('metadataUnreachable', true);
      await openFixMatch(app);
      await app.page.getByText('Searching needs the internet').waitFor();
    },
  },
  {
    name: 'match-edit',
    async open(app) {
      const { page } = app;
      await openFixMatch(app);
      await page.getByRole('radio', { name: 'Edit details' }).click();
      await page.getByRole('radio', { name: 'Series' }).click();
      await page.getByLabel('Year').fill('19');
      await page.getByRole('button', { name: 'Save' }).click();
      await page.getByText('Enter a year like 2021').waitFor();
    },
  },
];
