/** Returns the playback state's plain values. */
export function getPlaybackState({ page }) {
  return page.evaluate(() => {
    const { status, positionSec, isPlaying, isBoosted } = window.kinora.services.playback.store.getState();
    return { status, positionSec, isPlaying, isBoosted };
  });
}

export function waitForPlaybackStatus({ page }, status) {
  return page.waitForFunction(
    (expected) => window.kinora.services.playback.store.getState().status === expected,
    status,
  );
}

/** Opens a sample movie, or the second episode of a series' last season. A negative `startSec` counts from the end. */
export async function openPlayer(app, name, startSec) {
  const titleId = await app.findTitleId(name);
  const { files, seasons } = await app.page.evaluate(
    (id) => window.kinora.services.library.getTitleDetail(id),
    titleId,
  );
  const file = seasons.at(-1)?.episodes[1].file ?? files[0];
  await app.navigate('Player', {
    fileId: file.id,
    startSec: startSec < 0 ? file.durationSec + startSec : startSec,
  });
}

/** Like `openPlayer`, and pauses on the first frame. */
export async function openPausedPlayer(app, name, startSec) {
  await openPlayer(app, name, startSec);
  await app.page.waitForFunction(() => {
    const { playback } = window.kinora.services;
    if (playback.store.getState().status === 'idle') return false;
    playback.pause();
    return true;
  });
  await waitForPlaybackStatus(app, 'ready');
  await app.page.waitForFunction(() => {
    const video = document.querySelector('video');
    return video.readyState >= 2 && !video.seeking;
  });
}

/** Chooses `text` as a subtitle file in the open Audio & subtitles sheet. */
export async function pickSubtitleFile({ page }, name, text) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a subtitle file' }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

/** Presses at one point and moves to another, without releasing. */
export async function startDrag({ page }, [fromX, fromY], [toX, toY]) {
  await page.mouse.move(fromX, fromY);
  await page.mouse.down();
  await page.mouse.move(toX, toY, { steps: 6 });
}
