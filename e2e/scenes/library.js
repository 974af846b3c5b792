import { pickFiles } from '../support/pickFiles';

const waitForHome = ({ page }) => page.getByRole('heading', { name: 'Continue Watching' }).waitFor();

/** Makes the Library query fail, and refetches it. */
function breakHomeQuery({ page }) {
  return page.evaluate(() => {
    const { library, changes } = window.kinora.services;
    library.getHome = () => Promise.reject(new Error('Simulated failure'));
    changes.emit('library');
  });
}

async function openGrid(app, kind) {
  await app.navigate('TitleGrid', { kind });
  await app.page
    .getByText(/^\d+ (titles|videos)$/)
    .last()
    .waitFor();
}

export const scenes = [
  { name: 'library-home', viewports: ['phone', 'small', 'tablet', 'landscape'], open: waitForHome },
  {
    name: 'library-scrolled',
    async open(app) {
      await waitForHome(app);
      await app.page
        .getByRole('heading', { name: 'Other videos' })
        .evaluate((heading) => heading.scrollIntoView());
    },
  },
  {
    name: 'library-empty',
    library: 'empty',
    open: ({ page }) => page.getByRole('heading', { name: 'Add videos' }).waitFor(),
  },
  {
    name: 'library-without-artwork',
    library: 'empty',
    async open(app) {
      await app.setSwitch('metadataUnreachable', true);
      const names = [
        'Show.S01E02.mp4',
        '千と千尋の神隠し (2001).mp4',
        'The Extraordinarily Long Summer of Grandmother Wilhelmina (1994).mp4',
      ];
      await pickFiles(
        app,
        names.map((name) => ({ name })),
      );
      await app.page.getByText('Added 3 videos').waitFor();
    },
  },
  {
    name: 'library-loading',
    library: 'empty',
    async open({ page }) {
      await page.evaluate(async () => {
        await window.kinora.launch();
        window.kinora.services.library.getHome = () => new Promise(() => {});
      });
      await page.getByRole('tab', { name: 'Library' }).waitFor();
    },
  },
  {
    name: 'library-error',
    library: 'empty',
    async open(app) {
      await breakHomeQuery(app);
      await app.page.getByText('Couldn’t load your library').waitFor();
    },
  },
  {
    name: 'library-add-videos',
    async open({ page }) {
      await page.getByRole('button', { name: 'Add videos' }).click();
      await page.getByText('Photo library').waitFor();
    },
  },
  {
    name: 'library-import-progress',
    async open({ page }) {
      const progress = { path: 'Night.Desk.S01E03.mkv', fileIndex: 2, fileCount: 8, fraction: 0.33 };
      await page.evaluate((state) => window.kinora.services.importer.store.setState(state), { progress });
      await page.getByText('Adding 3 of 8').waitFor();
    },
  },
  {
    name: 'library-import-failures',
    library: 'empty',
    async open(app) {
      await pickFiles(app, [
        { name: 'Deep Field (2025).mp4' },
        { name: 'Holiday.mkv', text: 'not a video at all' },
        { name: 'Tickets.pdf', text: '%PDF' },
      ]);
      await app.page.getByText('Couldn’t add 2 files').waitFor();
    },
  },
  {
    name: 'library-import-denied',
    library: 'empty',
    async open(app) {
      await app.setSwitch('pickerDenied', true);
      await app.page.getByRole('button', { name: /^Files/ }).click();
      await app.page.getByText('Photo library').click();
      await app.page.getByText('Open Settings').waitFor();
    },
  },
  { name: 'grid-movies', open: (app) => openGrid(app, 'movie') },
  { name: 'grid-videos', open: (app) => openGrid(app, 'video') },
  {
    name: 'grid-by-name-selecting',
    async open(app) {
      const { page } = app;
      await openGrid(app, 'movie');
      await page.getByRole('button', { name: 'Sort: Newest' }).click();
      await page.getByRole('radio', { name: 'A to Z' }).click();
      await page.getByRole('button', { name: 'Select', exact: true }).click();
      await page.getByRole('checkbox', { name: /^Low Tide/ }).click();
      await page.getByRole('checkbox', { name: /^The Cartographer/ }).click();
    },
  },
  {
    name: 'grid-empty',
    async open(app) {
      await openGrid(app, 'series');
      await app.page.getByRole('radio', { name: 'Seen', exact: true }).click();
      await app.page.getByText('Nothing seen yet').waitFor();
    },
  },
  {
    name: 'more',
    async open(app) {
      await app.navigate('More');
      await app.page.getByRole('button', { name: /^Needs a match, \d/ }).waitFor();
    },
  },
];
