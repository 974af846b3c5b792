import { pickFiles } from '../support/pickFiles';
import { expect, test } from '../support/test';

const getVideoPosition = (page) => page.evaluate(() => document.querySelector('video')?.currentTime ?? 0);

test('imports an MP4, plays it, and resumes it after a reload', async ({ app, page }) => {
  await app.start({ library: 'fresh' });
  await page.getByRole('button', { name: 'Skip' }).click();
  await pickFiles(app, [{ name: 'Paper Moons (2008).mp4' }]);
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  await expect.poll(() => getVideoPosition(page)).toBeGreaterThan(0);

  await page.evaluate(() => window.kinora.services.playback.pause());
  const seekBar = page.getByRole('slider', { name: 'Position' });
  await seekBar.click();
  await expect.poll(() => getVideoPosition(page)).toBeGreaterThan(2900);
  const savedPositionSec = await getVideoPosition(page);
  await page.getByRole('button', { name: 'Close player' }).click();
  await page.getByRole('button', { name: /^Resume/ }).waitFor();

  await app.reload();
  await page.getByRole('button', { name: /^Resume/ }).click();
  await expect.poll(async () => Math.abs((await getVideoPosition(page)) - savedPositionSec)).toBeLessThan(10);
});

test('jumps to Z in a grid of 1,300 movies', async ({ app, page }) => {
  await app.start({ library: 'empty' });
  await app.setSwitch('metadataUnreachable', true);
  await page.evaluate(async () => {
    // The entries have no files, so they are added only after the start-up check has run.
    await window.kinora.services.importer.reconcile();
    const names = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].flatMap((letter) =>
      Array.from({ length: 50 }, (_, index) => `${letter}orna (${1950 + index})`),
    );
    const media = { container: 'mp4', durationSec: 6000 };
    const entries = names.map((name) => ({
      fileId: crypto.randomUUID(),
      sourceId: null,
      path: `${name}.mp4`,
      importPath: name,
      sizeBytes: 1,
      media,
    }));
    return window.kinora.services.catalog.addFiles(entries);
  });
  await app.navigate('TitleGrid', { kind: 'movie' });
  await page.getByRole('button', { name: 'Sort: Newest' }).click();
  await page.getByRole('radio', { name: 'A to Z' }).click();

  const letterIndex = page.getByRole('slider', { name: 'Jump to letter' });
  const { height } = await letterIndex.boundingBox();
  await letterIndex.click({ position: { x: 16, y: height - 4 } });

  await expect(page.getByRole('button', { name: 'Zorna, 1955' })).toBeInViewport();
});
