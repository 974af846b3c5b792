import { capturePageScreenshots } from '../support/capturePageScreenshots';
import { scenes } from './scenes';
import { test } from './test';

for (const scene of scenes) {
  test(scene.name, async ({ uploader, page }) => {
    await scene.open(uploader);
    await capturePageScreenshots(page, scene.name);
  });
}
