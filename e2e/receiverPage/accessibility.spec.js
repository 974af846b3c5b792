import axe from 'axe-core';

import { scenes } from './scenes';
import { expect, test } from './test';

for (const scene of scenes) {
  test(`${scene.name} has no axe violation`, async ({ receiver, page }) => {
    await scene.open(receiver);
    await page.evaluate(axe.source);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
      const { violations } = await page.evaluate(() => window.axe.run());
      expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
    }
  });
}
