import {
  getPlaybackState,
  openPausedPlayer,
  openPlayer,
  startDrag,
  waitForPlaybackStatus,
} from '../support/player';
import { expect, test } from '../support/test';

const LEFT_X = 180;
const RIGHT_X = 670;

const getVideoTime = (page) => page.locator('video').evaluate((video) => Math.floor(video.currentTime));
const getLevel = (page, kind) =>
  page.evaluate((name) => window.kinora.services.playerWindow[name].getLevel(), kind);

async function drag(app, from, to) {
  await startDrag(app, from, to);
  await app.page.mouse.up();
}

test('gestures control a real video', async ({ app, page }) => {
  await app.start();
  await app.setViewport('landscape');
  await openPausedPlayer(app, 'Paper Moons', 60);
  const closeButton = page.getByRole('button', { name: 'Close player' });

  await test.step('a tap hides the controls', async () => {
    await page.mouse.click(422, 90);
    await expect(closeButton).toBeHidden();
  });

  await test.step('a double tap on the right seeks from 1:00 to 1:10', async () => {
    await page.mouse.dblclick(RIGHT_X, 150);
    await expect.poll(() => getVideoTime(page)).toBe(70);
  });

  await test.step('vertical swipes set brightness and volume', async () => {
    await drag(app, [LEFT_X, 300], [LEFT_X, 60]);
    await drag(app, [RIGHT_X, 60], [RIGHT_X, 300]);
    await expect
      .poll(() => Promise.all([getLevel(page, 'brightness'), getLevel(page, 'volume')]))
      .toEqual([1, 0]);
  });

  await test.step('a swipe across half the width scrubs 90 s, and one from the edge does nothing', async () => {
    await drag(app, [6, 100], [428, 100]);
    await drag(app, [200, 100], [622, 100]);
    await expect.poll(() => getVideoTime(page)).toBe(160);
  });

  await test.step('holding doubles the speed until release', async () => {
    await page.getByRole('button', { name: 'Play', exact: true }).click();
    await page.mouse.move(RIGHT_X, 110);
    await page.mouse.down();
    await expect(page.getByText('2× speed')).toBeVisible();
    await expect(page.locator('video')).toHaveJSProperty('playbackRate', 2);
    await page.mouse.up();
    await expect(page.locator('video')).toHaveJSProperty('playbackRate', 1);
  });

  await test.step('closing restores the brightness', async () => {
    await page.evaluate(() => window.kinora.services.playback.pause());
    await closeButton.click();
    await expect.poll(() => getLevel(page, 'brightness')).toBe(0.65);
  });
});

test('the same video element moves to the mini player and back', async ({ app, page }) => {
  await app.start();
  await openPausedPlayer(app, 'Paper Moons', 600);
  const video = await page.locator('video').elementHandle();

  await page.getByRole('button', { name: 'Mini player' }).click();
  await expect.poll(async () => (await video.boundingBox())?.width).toBe(78);
  await page.getByRole('button', { name: 'Open player, Paper Moons' }).click();

  await expect.poll(async () => (await video.boundingBox())?.width).toBe(390);
  expect(await getVideoTime(page)).toBe(600);
});

test('a press on the seek bar seeks', async ({ app, page }) => {
  await app.start();
  await openPausedPlayer(app, 'Paper Moons', 60);

  await page.getByRole('slider', { name: 'Position' }).click();

  await expect.poll(async () => Math.round((await getVideoTime(page)) / 60)).toBe(50);
});

test('the next episode starts when one plays to its end', async ({ app, page }) => {
  await app.start();
  await openPlayer(app, 'Tin Harbor', -5);

  await page.waitForFunction(
    () => window.kinora.services.playback.store.getState().playable?.episodeCode === 'S2 E3',
  );
  await waitForPlaybackStatus(app, 'ready');

  await expect.poll(async () => (await getPlaybackState(app)).positionSec).toBeGreaterThan(0);
});
