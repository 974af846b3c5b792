import { expect, test } from '../support/test';

test('types a name and opens the result', async ({ app, page }) => {
  await app.start({ library: 'sample' });
  await app.navigate('Search');

  await page.getByRole('searchbox', { name: 'Search your library' }).pressSequentially('salt ro');
  await page.getByRole('button', { name: /^Salt Road, 2011 · / }).click();

  await expect(page.getByText(/When her father dies/).first()).toBeVisible();
});

test('drags the rating slider and saves the search as a collection', async ({ app, page }) => {
  await app.start({ library: 'sample' });
  await app.navigate('Search');
  await page.getByRole('button', { name: 'Filters' }).click();
  const thumb = page.getByRole('slider', { name: 'Lowest rating' });
  await thumb.hover();
  const { x, y } = await thumb.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 100, y + 22, { steps: 8 });
  await page.mouse.up();
  await page.getByRole('button', { name: /^Show \d+ results/ }).click();

  await page.getByRole('button', { name: 'Save as collection' }).click();
  await page.getByRole('textbox', { name: 'Collection name' }).fill('Good ones');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Good ones' })).toBeVisible();
  await expect(page.getByText(/^Rating: [\d.]+ and up$/).last()).toBeVisible();
});
