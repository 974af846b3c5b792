import { pollCastUntil, readProgress } from '../../test/nearby/nearbyHarness';
import { expect, test } from '../receiverPage/test';

test('the browser starts at the position and obeys pause, seek, speed, volume and play', async ({
  receiver,
}) => {
  const { casting } = receiver.phone;
  await receiver.startCast({ startSec: 720 });
  expect((await receiver.readVideo()).currentTime).toBeGreaterThanOrEqual(720);

  await casting.sendCommand({ type: 'pause' });
  await casting.seekTo(3000);
  await casting.sendCommand({ type: 'setSpeed', speed: 1.5 });
  await casting.sendCommand({ type: 'setVolume', volume: 0.25 });
  await expect
    .poll(receiver.readVideo)
    .toMatchObject({ paused: true, currentTime: 3000, playbackRate: 1.5, volume: 0.25 });

  await casting.sendCommand({ type: 'play' });
  await expect.poll(async () => (await receiver.readVideo()).currentTime).toBeGreaterThan(3000);
});

test('a pause on the computer reaches the phone and is saved', async ({ receiver, page }) => {
  const fileId = await receiver.startCast();
  await page.locator('video').evaluate((video) => {
    video.pause();
    video.currentTime = 845;
  });
  await pollCastUntil(
    receiver.phone,
    ({ status }) => status.state === 'paused' && status.positionSec === 845,
  );
  await receiver.phone.casting.stopCasting();

  expect(await readProgress(receiver.phone, fileId)).toEqual({ positionSec: 845, seen: false });
  await expect(page.getByRole('heading', { name: 'Ready to play' })).toBeVisible();
});

test('the subtitle file beside the video is offered, and names and cues stay text', async ({
  receiver,
  page,
}) => {
  const { casting } = receiver.phone;
  await receiver.startCast({
    path: 'Été & 雨 <b>(2020).mp4',
    subtitle: '1\n00:00:01,000 --> 00:00:02,000\n1 < 2 & 3\n',
  });
  const [track] = casting.store.getState().cast.status.subtitleTracks;
  await casting.sendCommand({ type: 'selectSubtitle', trackId: track.id });

  await expect.poll(receiver.readVideo).toMatchObject({ cueTexts: ['1 < 2 & 3'] });
  await expect(page.locator('#media-name')).toContainText('Été & 雨');
});

test('the end of the video marks it seen', async ({ receiver }) => {
  const fileId = await receiver.startCast();
  await receiver.phone.casting.seekTo(5819.5);
  await pollCastUntil(receiver.phone, (cast) => cast === null);

  expect((await readProgress(receiver.phone, fileId)).seen).toBe(true);
});

test('closing the page leaves the position saved and the cast ready to play here', async ({
  receiver,
  page,
}) => {
  const { phone } = receiver;
  const fileId = await receiver.startCast();
  await phone.casting.sendCommand({ type: 'pause' });
  await phone.casting.seekTo(1400);
  await page.goto('about:blank');
  await pollCastUntil(phone, (cast) => !cast.isConnected);
  await phone.handOff.playHere();

  expect(await readProgress(phone, fileId)).toEqual({ positionSec: 1400, seen: false });
  expect(phone.playback.store.getState().positionSec).toBe(1400);
});

test('a browser without the code cannot register', async ({ receiver, request }) => {
  const response = await request.post(`${receiver.origin}/cast/receivers`, {
    data: { name: 'Chrome', mimeTypes: [], canSetVolume: true },
  });

  expect(response.status()).toBe(401);
});
