import { scenes } from './scenes';
import { test } from './test';

const VIEWPORTS = { desktop: { width: 1280, height: 800 }, small: { width: 320, height: 568 } };

for (const scene of scenes) {
  test(scene.name, async ({ receiver, page }) => {
    await scene.open(receiver);
    for (const [viewportName, size] of Object.entries(VIEWPORTS)) {
      await page.setViewportSize(size);
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
        await page.screenshot({
          path: `screenshots/${scene.name}.${viewportName}.${colorScheme}.png`,
          fullPage: true,
        });
      }
    }
  });
}
