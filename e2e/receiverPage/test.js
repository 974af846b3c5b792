import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { test as baseTest, expect } from '@playwright/test';

import { runCleanup } from '../../test/cleanup';
import { createPickedFile, importVideo } from '../../test/factories/library';
import { findDevice, isPlaying, pollCastUntil, startApp } from '../../test/nearby/nearbyHarness';
import { SAMPLE_DIRECTORY } from '../../test/upload/createSampleServices';

export { expect };

function createReceiverPageDriver(page, phone) {
  const { origin } = phone.localServer.store.getState();
  const url = `${origin}${phone.browserReceivers.pagePath}`;
  const getCode = () => phone.browserReceivers.codeStore.getState().code;

  /** Types the code, and resolves to the device that the phone then lists. */
  async function signIn() {
    await page.goto(url);
    await page.getByRole('textbox').pressSequentially(getCode());
    await page.getByRole('heading', { name: 'Ready to play' }).waitFor();
    return findDevice(phone, ({ protocol }) => protocol === 'browser');
  }

  return {
    page,
    phone,
    origin,
    url,
    signIn,

    /** Casts a 97-minute clip, and resolves to its file id once the browser plays it. */
    async startCast({ path = 'Deep Field (2024).mp4', startSec = 720, subtitle } = {}) {
      const device = await signIn();
      const { fileId } = await importVideo(
        phone,
        path,
        readFileSync(join(SAMPLE_DIRECTORY, 'clips/deep-field.mp4')),
      );
      if (subtitle)
        await phone.importer.importFiles([createPickedFile(path.replace('.mp4', '.en.srt'), subtitle)]);
      await phone.casting.castFile(device.id, fileId, { startSec });
      await pollCastUntil(phone, isPlaying);
      return fileId;
    },

    /** Resolves to the state of the page's video element. */
    readVideo: () =>
      page.locator('video').evaluate(({ paused, currentTime, playbackRate, volume, textTracks }) => ({
        paused,
        currentTime,
        playbackRate,
        volume,
        cueTexts: [...(textTracks[0].cues ?? [])].map((cue) => cue.getCueAsHTML().textContent),
      })),
  };
}

/** Playwright's `test` with `receiver`: the real services on Node, serving the real page on loopback. */
export const test = baseTest.extend({
  receiver: async ({ page }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    const phone = await startApp('Phone');
    await phone.browserReceivers.enable();
    await provide(createReceiverPageDriver(page, phone));
    await runCleanup();
    expect(pageErrors).toEqual([]);
  },
});
