import { expect, test } from '../support/test';

const sendLink = (page, url) => page.evaluate((link) => window.kinora.adapters.incomingLinks.send(link), url);
const getPlayingName = (page) =>
  page.evaluate(() => window.kinora.services.playback.store.getState().playable?.name);

test('a link plays a title by name, and a second link replaces it', async ({ app, page }) => {
  await app.start({ library: 'sample' });
  await sendLink(page, 'kinora://play?name=salt%20road');
  await expect.poll(() => getPlayingName(page)).toBe('Salt Road');

  await sendLink(page, 'kinora://play?name=paper%20moons');
  await expect.poll(() => getPlayingName(page)).toBe('Paper Moons');
});

test('a link opens its screen while the Player is showing', async ({ app, page }) => {
  await app.start({ library: 'sample' });
  await sendLink(page, 'kinora://resume');
  await expect(page.getByRole('button', { name: 'Close player' })).toBeVisible();

  await sendLink(page, 'kinora://search?query=salt');
  await page
    .getByRole('button', { name: /^Salt Road/ })
    .first()
    .click();
  await expect(page.getByRole('heading', { name: 'Salt Road' }).last()).toBeVisible();
});
