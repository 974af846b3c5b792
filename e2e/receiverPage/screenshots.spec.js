import { capturePageScreenshots } from '../support/capturePageScreenshots';
import { scenes } from './scenes';
import { test } from './test';

for (const scene of scenes) {
  test(scene.name, async ({ receiver, page }) => {
    await scene.open(receiver);
    await capturePageScreenshots(page, scene.name);
  });
}
