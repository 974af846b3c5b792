import { mkdirSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { test as baseTest, expect } from '@playwright/test';

import { runCleanup } from '../../test/cleanup';
import { createTemporaryDirectory } from '../../test/createTemporaryDirectory';
import { createSampleServices, SAMPLE_DIRECTORY } from '../../test/upload/createSampleServices';
import { turnOnUpload } from '../../test/upload/startUploadServer';

export { expect };

export const readSampleClip = (slug) => readFileSync(join(SAMPLE_DIRECTORY, 'clips', `${slug}.mp4`));

function createUploadPageDriver(page, services, { origin, code }) {
  const directory = createTemporaryDirectory();

  return {
    page,
    services,
    origin,
    code,
    directory,

    /** Opens the address in the QR code. */
    async signIn() {
      await page.goto(`${origin}/#code=${code}`);
      await page.getByRole('heading', { name: 'Drop videos here' }).waitFor();
    },

    /** Writes a file on the computer. `sizeBytes` extends it with zeros, which take no space. */
    writeFile(path, content, sizeBytes) {
      const filePath = join(directory, path);
      mkdirSync(dirname(filePath), { recursive: true });
      writeFileSync(filePath, content);
      if (sizeBytes) truncateSync(filePath, sizeBytes);
      return filePath;
    },

    async chooseFiles(filePaths, buttonName = 'Choose files') {
      const chooser = page.waitForEvent('filechooser');
      await page.getByRole('button', { name: buttonName }).click();
      await (await chooser).setFiles(filePaths);
    },

    /** Drops files or directories from the disk, as a file manager does. */
    async dropFiles(filePaths) {
      const devTools = await page.context().newCDPSession(page);
      const data = { items: [], files: filePaths, dragOperationsMask: 1 };
      for (const type of ['dragEnter', 'dragOver', 'drop']) {
        await devTools.send('Input.dispatchDragEvent', { type, x: 300, y: 300, data });
      }
    },

    /** Passes `handleRoute` each chunk from `minOffset` on, until `page.unrouteAll()`. */
    interceptChunks: (minOffset, handleRoute) =>
      page.route((url) => Number(url.searchParams.get('offset')) >= minOffset, handleRoute),
  };
}

/** Playwright's `test` with `uploader`: the real services on Node, serving the real page on loopback. */
export const test = baseTest.extend({
  uploader: async ({ page }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    const services = await createSampleServices();
    await provide(createUploadPageDriver(page, services, await turnOnUpload(services)));
    await runCleanup();
    expect(pageErrors).toEqual([]);
  },
});
