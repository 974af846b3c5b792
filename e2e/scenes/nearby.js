const TABLET = { deviceId: 'fake-tablet', deviceName: 'Noor’s tablet' };
const PAIRING_PARAMETERS = {
  v: '1',
  host: '127.0.0.1',
  port: '8080',
  name: 'Noor’s tablet',
  secret: 'ab'.repeat(32),
};

const getButton = (app, name) => app.page.getByRole('button', { name, exact: true });

async function openHub(app) {
  await app.navigate('Nearby');
  await app.page.getByText('3 devices on this Wi-Fi').waitFor();
}

async function openRemote(app, deviceName, titleName) {
  await openHub(app);
  await getButton(app, `Cast to ${deviceName}`).click();
  await app.page.getByRole('dialog').getByRole('button', { name: titleName }).click();
  await getButton(app, 'Volume up').waitFor();
}

/** A scene on an empty library that opens `route` once the devices are known, and waits for `text`. */
function createRouteScene(name, route, params, text) {
  return {
    name,
    library: 'empty',
    async open(app) {
      await openHub(app);
      await app.navigate(route, params);
      await app.page.getByText(text).last().waitFor();
    },
  };
}

/** A scene of the hub with the dev switch `switchId` on. */
function createSwitchScene(name, switchId, text) {
  return {
    name,
    library: 'empty',
    async open(app) {
      await app.setSwitch(switchId, true);
      await app.navigate('Nearby');
      await app.page.getByText(text).waitFor();
    },
  };
}

const noneFoundScene = createSwitchScene('nearby-none-found', 'nearbyDropped', 'No devices found');

export const scenes = [
  { name: 'nearby-hub', library: 'empty', open: openHub },
  {
    name: 'nearby-searching',
    library: 'empty',
    async open(app) {
      await noneFoundScene.open(app);
      // A real search leaves this state after three seconds.
      await app.page.evaluate(() => window.kinora.services.nearby.store.setState({ status: 'searching' }));
      await app.page.getByText('Looking for devices').waitFor();
    },
  },
  noneFoundScene,
  createSwitchScene('nearby-wifi-off', 'wifiOff', 'Connect to Wi-Fi'),
  createSwitchScene('nearby-denied', 'nearbyDenied', 'Allow local network access'),
  {
    name: 'nearby-pick-video',
    async open(app) {
      await openHub(app);
      await getButton(app, 'Cast to Living room TV').click();
      await app.page.getByRole('dialog').getByText('Salt Road').waitFor();
    },
  },
  {
    name: 'nearby-casting',
    async open(app) {
      await openRemote(app, 'Living room TV', 'Salt Road');
      await getButton(app, 'Close remote').click();
      await getButton(app, 'Remote').waitFor();
    },
  },
  {
    name: 'nearby-paired-devices',
    library: 'empty',
    async open(app) {
      await app.page.evaluate(async () => {
        const { pairedDevices } = window.kinora.services;
        await pairedDevices.addDevice(
          { id: 'a'.repeat(32), name: '小林さんの iPad Pro 13-inch (M4) 家族用', formFactor: 'tablet' },
          new Uint8Array(32),
        );
        await pairedDevices.updatePermissions({ isSharingLibrary: true });
      });
      await openHub(app);
      await app.page.getByText('Let them play here').evaluate((row) => row.scrollIntoView());
    },
  },
  {
    name: 'nearby-casting-bar',
    async open(app) {
      await openRemote(app, 'Living room TV', 'Salt Road');
      await getButton(app, 'Close remote').click();
      await app.navigate('Library');
      await getButton(app, 'Pause on Living room TV').waitFor();
    },
  },
  { name: 'nearby-remote-tv', open: (app) => openRemote(app, 'Living room TV', 'Salt Road') },
  {
    name: 'nearby-remote-tablet',
    viewports: ['phone', 'small', 'tablet', 'landscape'],
    open: (app) => openRemote(app, 'Noor’s tablet', 'Tin Harbor'),
  },
  {
    name: 'nearby-remote-tracks',
    async open(app) {
      await openRemote(app, 'Noor’s tablet', 'Tin Harbor');
      await getButton(app, 'Audio').click();
      await app.page.getByRole('radio', { name: 'French' }).waitFor();
    },
  },
  {
    name: 'nearby-continue-on',
    async open(app) {
      await openRemote(app, 'Living room TV', 'Salt Road');
      await app.page.getByRole('button', { name: /continue on another device/ }).click();
      await getButton(app, 'Continue on Noor’s tablet').waitFor();
    },
  },
  {
    name: 'nearby-remote-lost',
    async open(app) {
      await openRemote(app, 'Living room TV', 'Salt Road');
      await app.setSwitch('nearbyDropped', true);
      await app.page.getByText('Lost connection to Living room TV').waitFor();
    },
  },
  createRouteScene('nearby-remote-idle', 'Remote', undefined, 'Nothing is casting'),
  createRouteScene('nearby-browser-cast', 'BrowserCast', undefined, 'Enter this code there'),
  createRouteScene('nearby-pairing-code', 'PairingCode', undefined, 'Scan with the other device'),
  createRouteScene('nearby-pair', 'Pair', PAIRING_PARAMETERS, 'Pair with Noor’s tablet?'),
  createRouteScene('nearby-pair-invalid', 'Pair', { v: '1' }, 'This link doesn’t work'),
  createRouteScene('nearby-shared-library', 'SharedLibrary', TABLET, 'Low Tide'),
  createRouteScene(
    'nearby-shared-movie',
    'SharedTitle',
    { ...TABLET, titleId: 'deep-field' },
    'Encrypted stream',
  ),
  createRouteScene('nearby-shared-series', 'SharedTitle', { ...TABLET, titleId: 'night-desk' }, 'Episode 4'),
  createRouteScene(
    'nearby-shared-error',
    'SharedLibrary',
    { ...TABLET, deviceId: 'gone' },
    'Can’t open this library',
  ),
];
