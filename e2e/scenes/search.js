async function openSearch(app, params) {
  await app.navigate('Search', params);
  await app.page.getByRole('searchbox', { name: 'Search your library' }).waitFor();
}

function unlockPro(app) {
  return app.page.evaluate(() =>
    window.kinora.services.entitlement.accept({
      tier: 'pro',
      expiresAt: null,
      familyShared: false,
      trialUsed: false,
    }),
  );
}

const pressButton = (app, name) => app.page.getByRole('button', { name }).click();

async function openFilters(app) {
  await pressButton(app, /^Filters/);
  await app.page.getByRole('button', { name: /^Show \d+ result/ }).waitFor();
}

async function chooseDramaMovies(app) {
  await openFilters(app);
  await app.page.getByRole('radio', { name: 'Movies' }).click();
  await app.page.getByRole('checkbox', { name: 'Drama' }).click();
}

function createPaidGroupScene(name, groupLabel, chipName) {
  return {
    name,
    async open(app) {
      await unlockPro(app);
      await openSearch(app);
      await openFilters(app);
      await pressButton(app, new RegExp(`^${groupLabel}`));
      await app.page.getByRole('checkbox', { name: chipName }).first().click();
    },
  };
}

export const scenes = [
  {
    name: 'search-start',
    async open(app) {
      await app.page.evaluate(async () => {
        for (const query of ['harbor', 'Nadira Belqasmi', 'orbit'])
          await window.kinora.services.recentSearches.addQuery(query);
      });
      await openSearch(app);
      await app.page.getByRole('button', { name: /^Drama/ }).waitFor();
    },
  },
  {
    name: 'search-empty-library',
    library: 'empty',
    async open(app) {
      await openSearch(app);
      await app.page.getByText('Nothing to search yet').waitFor();
    },
  },
  {
    name: 'search-results',
    async open(app) {
      await openSearch(app, { query: 'the' });
      await chooseDramaMovies(app);
      await pressButton(app, /^Show \d+ result/);
      await app.page.getByRole('dialog').waitFor({ state: 'detached' });
    },
  },
  {
    name: 'search-results-explained',
    async open(app) {
      await openSearch(app, { query: 'ma' });
      await app.page
        .getByText(/^With /)
        .first()
        .waitFor();
    },
  },
  {
    name: 'search-no-results',
    async open(app) {
      await openSearch(app, { query: 'salt road', genre: 'Animation' });
      await app.page.getByRole('button', { name: /^Remove “Animation”/ }).waitFor();
    },
  },
  {
    name: 'search-filters-free',
    async open(app) {
      await openSearch(app);
      await chooseDramaMovies(app);
    },
  },
  createPaidGroupScene('search-filters-people', 'People and story', /./),
  createPaidGroupScene('search-filters-picture', 'Picture and sound', 'Has chapters'),
  createPaidGroupScene('search-filters-file', 'File and source', 'Up to 90 min'),
  createPaidGroupScene('search-filters-lists', 'Lists and history', 'On watchlist'),
];
