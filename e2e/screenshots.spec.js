import { loadScenes, openScene } from './support/loadScenes';
import { test } from './support/test';

const DEFAULT_VIEWPORTS = ['phone', 'small', 'tablet'];
const schemes = process.env.SCHEMES?.split(',') ?? ['dark', 'light'];
const requestedViewports = process.env.VIEWPORTS?.split(',');

for (const scene of loadScenes()) {
  test(scene.name, async ({ app, page }) => {
    await openScene(app, scene);
    for (const colorScheme of schemes) {
      await app.setColorScheme(colorScheme);
      for (const viewport of requestedViewports ?? scene.viewports ?? DEFAULT_VIEWPORTS) {
        await app.setViewport(viewport);
        await app.waitUntilSettled();
        await page.screenshot({ path: `screenshots/${scene.name}.${viewport}.${colorScheme}.png` });
      }
    }
  });
}
