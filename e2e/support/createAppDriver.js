import { VIEWPORTS } from './viewports';

const LOAD_TIMEOUT_MS = 300_000;
const TAB_NAMES = ['Library', 'Search', 'Sources', 'Nearby', 'More'];

/** Returns the operations that flows and scenes use on the dev entry, through `window.kinora`. */
export async function createAppDriver(page) {
  const devTools = await page.context().newCDPSession(page);
  // Metro's sockets are left unconnected, so that saving a file does not reload a running test.
  await page.routeWebSocket(/\/(hot|message)(\?|$)/, () => {});

  const waitForNavigator = () =>
    page.waitForFunction(() => window.kinora?.services && window.kinora.navigation.isReady(), null, {
      timeout: 60_000,
    });

  async function load() {
    await page.goto('/?automated', { timeout: LOAD_TIMEOUT_MS });
    await page.waitForFunction(() => window.kinora);
  }

  async function setViewport(name) {
    const { width, height, insets } = VIEWPORTS[name];
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
  }

  return {
    page,
    setViewport,

    /** Changes the system's scheme, which the app follows by default. */
    async setColorScheme(colorScheme) {
      await page.emulateMedia({ colorScheme });
      // The change is delivered with the next frame, and is lost if a resize re-renders the app first.
      await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(resolve)));
    },

    /**
     * Restarts the app on new storage, with every switch off.
     * @param {{ library?: 'sample'|'empty'|'fresh' }} [options] `fresh` has not been onboarded.
     */
    async start({ library = 'sample' } = {}) {
      await setViewport('phone');
      await page.emulateMedia({ colorScheme: 'dark' });
      if (!(await page.evaluate(() => Boolean(window.kinora)))) await load();
      await page.evaluate((name) => window.kinora.install(name), library);
      await waitForNavigator();
    },

    /** Reloads the page and keeps its storage, like a relaunch. */
    async reload() {
      await page.evaluate(() => window.kinora.flush());
      await load();
      await page.evaluate(() => window.kinora.launch());
      await waitForNavigator();
    },

    /** Opens a stack route or a tab. */
    navigate(name, params) {
      const route = TAB_NAMES.includes(name) ? ['Tabs', { screen: name, params }] : [name, params];
      return page.evaluate((parameters) => window.kinora.navigation.navigate(...parameters), route);
    },

    setSwitch: (id, isOn) =>
      page.evaluate((parameters) => window.kinora.controls.setSwitch(...parameters), [id, isOn]),

    runAction: (id) =>
      page.evaluate(async (actionId) => {
        const { controls, services } = window.kinora;
        await controls.actions.find((action) => action.id === actionId).run(services);
      }, id),

    findTitleId: (name) =>
      page.evaluate(async (titleName) => {
        const { library } = window.kinora.services;
        const lists = await Promise.all(
          ['movie', 'series', 'video'].map((kind) => library.listTitles({ kind, limit: 1000 })),
        );
        return lists.flat().find((title) => title.name === titleName).id;
      }, name),

    /** Waits until images, layout and finite animations have settled. */
    async waitUntilSettled() {
      await page.evaluate(async () => {
        const waitForFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));
        let previousMarkup;
        for (let round = 0; round < 10 && previousMarkup !== document.body.innerHTML; round += 1) {
          previousMarkup = document.body.innerHTML;
          const animations = document
            .getAnimations()
            .filter((animation) => animation.effect.getComputedTiming().endTime < 1000);
          const images = [...document.images].filter((image) => image.loading !== 'lazy');
          await Promise.allSettled([
            ...animations.map(({ finished }) => finished),
            ...images.map((image) => image.decode()),
          ]);
          for (let frame = 0; frame < 4; frame += 1) await waitForFrame();
        }
      });
    },
  };
}
