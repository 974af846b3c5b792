function createCollection(app, name, filters) {
  return app.page.evaluate(
    async (collection) => {
      const { collections, collectionPreviews } = window.kinora.services;
      await collectionPreviews.refreshPreviews();
      return collections.createCollection(collection);
    },
    { name, sort: 'rating', criteria: { filters } },
  );
}

const createDramaCollection = (app) =>
  createCollection(app, 'Sunday drama', { genre: ['Drama'], rating: { min: 7 } });

async function openCollections(app) {
  await createDramaCollection(app);
  await app.navigate('Collections');
  await app.page.getByRole('button', { name: /^Sunday drama/ }).waitFor();
}

function createListScene(name, routeName, library, expectedText) {
  return {
    name,
    library,
    async open(app) {
      await app.navigate(routeName);
      await app.page.getByText(expectedText).last().waitFor();
    },
  };
}

export const scenes = [
  {
    name: 'collections-row',
    async open(app) {
      await createDramaCollection(app);
      await app.page.getByRole('button', { name: /^Sunday drama/ }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'collections-all', open: openCollections },
  {
    name: 'collections-reorder',
    async open(app) {
      await openCollections(app);
      await app.page.getByRole('button', { name: 'Reorder' }).click();
      await app.page.getByRole('button', { name: 'Done' }).waitFor();
    },
  },
  {
    name: 'collections-titles',
    async open(app) {
      await app.navigate('Collection', { collectionId: await createDramaCollection(app) });
      await app.page.getByRole('button', { name: /^Salt Road, 2011/ }).waitFor();
    },
  },
  {
    name: 'collections-no-titles',
    async open(app) {
      await app.navigate('Collection', {
        collectionId: await createCollection(app, 'Silent films', { year: { max: 1929 } }),
      });
      await app.page.getByText('Nothing here yet').waitFor();
    },
  },
  {
    name: 'collections-edit',
    async open(app) {
      await app.navigate('EditCollection', { collectionId: await createDramaCollection(app) });
      await app.page.getByRole('button', { name: 'Remove Drama' }).waitFor();
    },
  },
  createListScene('collections-watchlist', 'Watchlist', 'sample', /^\d+ titles?$/),
  createListScene('collections-liked-empty', 'Liked', 'empty', 'No favourites yet'),
];
