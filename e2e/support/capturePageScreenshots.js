const VIEWPORTS = { desktop: { width: 1280, height: 800 }, small: { width: 320, height: 568 } };

/** Writes screenshots of a page that the phone serves, in each viewport and colour scheme. */
export async function capturePageScreenshots(page, sceneName) {
  for (const [viewportName, size] of Object.entries(VIEWPORTS)) {
    await page.setViewportSize(size);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
      await page.screenshot({
        path: `screenshots/${sceneName}.${viewportName}.${colorScheme}.png`,
        fullPage: true,
      });
    }
  }
}
