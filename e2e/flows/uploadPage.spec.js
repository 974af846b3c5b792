import { join } from 'node:path';

import { CHUNK_BYTES } from '../../test/upload/createUploadClient';
import { expect, readSampleClip, test } from '../uploadPage/test';

const listTitles = ({ services }, kind) => services.library.listTitles({ kind });

/** Starts a three-chunk upload whose second chunk goes to `handleRoute`, and resolves to the file's path. */
async function startInterceptedUpload(uploader, handleRoute) {
  const filePath = uploader.writeFile('Low Tide.ts', 'video', 2.5 * CHUNK_BYTES);
  await uploader.signIn();
  const interception = new Promise((resolve) => {
    uploader.interceptChunks(CHUNK_BYTES, (route) => resolve(handleRoute(route)));
  });
  await uploader.chooseFiles(filePath);
  await interception;
  return filePath;
}

/** Stops intercepting, and returns the list that receives the offsets of later chunks. */
async function recordChunkOffsets(page) {
  const offsets = [];
  page.on('requestfinished', (request) => {
    if (request.method() === 'PATCH') offsets.push(Number(new URL(request.url()).searchParams.get('offset')));
  });
  await page.unrouteAll();
  return offsets;
}

test('acceptance check 10: Wi-Fi upload', async ({ uploader, page }) => {
  await page.goto(uploader.origin);
  await page.getByRole('textbox', { name: /Enter the code/ }).pressSequentially(uploader.code);
  await uploader.chooseFiles(uploader.writeFile('paper.moons.1080p.mp4', readSampleClip('paper-moons')));

  await expect(page.getByRole('listitem')).toContainText(/Paper Moons\s+Added to Movies · \d{4}/);
  expect(await listTitles(uploader, 'movie')).toMatchObject([{ name: 'Paper Moons', matchState: 'matched' }]);
});

test('a dropped directory keeps its paths and brings its subtitles', async ({ uploader, page }) => {
  uploader.writeFile('Night Desk/Season 1/02.mp4', readSampleClip('night-desk'));
  uploader.writeFile('Night Desk/Season 1/02.en.srt', '1\n00:00:00,000 --> 00:00:01,000\nHello\n');
  uploader.writeFile('Night Desk/.DS_Store', 'system');
  await uploader.signIn();
  await uploader.dropFiles([join(uploader.directory, 'Night Desk')]);

  await expect(page.getByText('2 of 2 done')).toBeVisible();
  const [{ name, resume }] = await listTitles(uploader, 'series');
  expect([name, resume.seasonNumber, resume.episodeNumber]).toEqual(['Night Desk', 1, 2]);
  expect(await uploader.services.mediaAccess.listSubtitleFiles(resume.fileId)).toHaveLength(1);
});

test('a name with markup is shown as text', async ({ uploader, page }) => {
  await uploader.signIn();
  await uploader.chooseFiles(uploader.writeFile('Été & 雨 <b>(2020).mp4', readSampleClip('low-tide')));

  await expect(page.getByRole('listitem')).toContainText(/Added to Movies.*Été & 雨 <b>\(2020\)\.mp4/);
});

test('a file that does not fit says how much room there is', async ({ uploader, page }) => {
  uploader.services.adapters.fileSystem.getFreeBytes = async () => 1.06e9;
  await uploader.signIn();
  await uploader.chooseFiles(uploader.writeFile('Low Tide.mkv', '', 2e9));

  await expect(page.getByRole('listitem')).toContainText(
    'This needs 2 GB, and your phone has room for 1 GB.',
  );
});

test('an upload continues from its offset after the connection drops', async ({ uploader, page }) => {
  await startInterceptedUpload(uploader, (route) => route.abort('connectionreset'));
  await expect(page.getByRole('listitem')).toContainText('Waiting for your phone');
  const offsets = await recordChunkOffsets(page);

  await expect(page.getByText('1 of 1 done')).toBeVisible();
  expect(offsets).toEqual([CHUNK_BYTES, 2 * CHUNK_BYTES]);
});

test('an upload continues from its offset after a reload', async ({ uploader, page }) => {
  const filePath = await startInterceptedUpload(uploader, (route) => route.abort('connectionreset'));
  page.on('dialog', (dialog) => dialog.accept());
  await page.reload();
  await page.getByRole('listitem').waitFor();
  const offsets = await recordChunkOffsets(page);
  await uploader.chooseFiles(filePath, 'Choose file Low Tide.ts');

  await expect(page.getByText('1 of 1 done')).toBeVisible();
  expect(offsets).toEqual([CHUNK_BYTES, 2 * CHUNK_BYTES]);
});

test('an upload is cancelled and retried by keyboard', async ({ uploader, page }) => {
  await startInterceptedUpload(uploader, () => {});
  await page.getByRole('button', { name: 'Cancel Low Tide.ts' }).press('Enter');
  await expect.poll(() => uploader.services.adapters.fileSystem.listNames('partial/uploads')).toEqual([]);
  await page.unrouteAll();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');

  await expect(page.getByText('1 of 1 done')).toBeVisible();
});

test('the page asks for the new code after upload was switched off and on', async ({ uploader, page }) => {
  const { wifiUpload } = uploader.services;
  await uploader.signIn();
  await wifiUpload.turnOff();
  await wifiUpload.turnOn();
  await page.getByRole('textbox').fill(wifiUpload.codeStore.getState().code);

  await expect(page.getByRole('heading', { name: 'Drop videos here' })).toBeFocused();
});
