import { expect, test } from '../support/test';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

const waitUntilPlaying = (page) =>
  page.waitForFunction(() => {
    const video = document.querySelector('video');
    return video?.readyState >= video?.HAVE_FUTURE_DATA && !video.paused;
  });

test('a video is cast from the Player, controlled, and brought back at its position', async ({
  app,
  page,
}) => {
  await app.start();
  const fileId = await page.evaluate(
    async () => (await window.kinora.services.library.getHome()).hero.resume.fileId,
  );
  await app.navigate('Player', { fileId, startSec: 600 });
  await waitUntilPlaying(page);
  await getButton(page, 'Pause').click();
  await getButton(page, 'Cast').click();
  await getButton(page, 'Cast to Living room TV').click();

  await getButton(page, 'Stop casting').waitFor();
  await getButton(page, 'Pause').click();
  await getButton(page, 'Forward 10 seconds').click();
  const position = page.getByRole('slider', { name: 'Position' });
  await expect
    .poll(async () => Number(await position.getAttribute('aria-valuenow')))
    .toBeGreaterThanOrEqual(610);
  await getButton(page, 'Play here').click();

  await waitUntilPlaying(page);
  await getButton(page, 'Close player').click();
  await expect(getButton(page, 'Stop casting')).toBeHidden();
  const { startSec } = await page.evaluate((id) => window.kinora.services.library.getPlayable(id), fileId);
  expect(startSec).toBeGreaterThanOrEqual(610);
  expect(startSec).toBeLessThan(720);
});

test('a shared library is searched and played', async ({ app, page }) => {
  await app.start({ library: 'empty' });
  await app.navigate('Nearby');
  await getButton(page, 'Browse Noor’s tablet').click();
  await page.getByRole('searchbox').fill('deep');
  await page.getByRole('button', { name: /^Deep Field/ }).click();
  await page.getByRole('button', { name: /^Play, / }).click();

  await expect(getButton(page, 'Close player')).toBeVisible();
  await waitUntilPlaying(page);
});

test('a shared series goes on to its next episode, and resumes there', async ({ app, page }) => {
  await app.start({ library: 'empty' });
  await app.navigate('Nearby');
  await getButton(page, 'Browse Noor’s tablet').click();
  await page.getByRole('searchbox').fill('night desk');
  await page.getByRole('button', { name: /^Night Desk/ }).click();
  await page.getByRole('button', { name: /^Play S1 E1/ }).click();
  await waitUntilPlaying(page);

  await page.evaluate(() => window.kinora.services.playback.playNext());
  await waitUntilPlaying(page);
  await page.evaluate(() => window.kinora.services.playback.seekTo(900));
  await page.evaluate(() => window.kinora.services.playback.close());

  await expect(page.getByRole('button', { name: /^Resume S1 E2/ })).toBeVisible();
});
