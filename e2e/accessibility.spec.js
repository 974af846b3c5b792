import { loadScenes, openScene } from './support/loadScenes';
import { expect, test } from './support/test';

const WCAG_RULES = { type: 'tag', values: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'] };
const CONTRAST_RULE = { type: 'rule', values: ['color-contrast'] };

async function findViolations(app, runOnly) {
  await app.waitUntilSettled();
  // axe is injected once per page load; AxeBuilder would parse it again for every scene.
  if (!(await app.page.evaluate(() => 'axe' in window))) {
    await app.page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  }
  return app.page.evaluate(async (rules) => {
    const { violations } = await window.axe.run({
      runOnly: rules,
      resultTypes: ['violations'],
      iframes: false,
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
  }, runOnly);
}

for (const scene of loadScenes()) {
  test(`${scene.name} has no axe violation`, async ({ app }) => {
    await openScene(app, scene);
    expect.soft(await findViolations(app, WCAG_RULES)).toEqual([]);
    await app.setColorScheme('light');
    expect(await findViolations(app, CONTRAST_RULE)).toEqual([]);
  });
}
