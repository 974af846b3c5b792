const GB = 1e9;

async function openReceiving(app) {
  await app.navigate('WifiUpload');
  await app.page.getByRole('button', { name: 'Start receiving' }).click();
  await app.page.getByText('Ready to receive').waitFor();
}

const createUpload = (path, status, receivedBytes, sizeBytes, bytesPerSecond = 0) => ({
  id: path,
  path,
  status,
  receivedBytes,
  sizeBytes,
  bytesPerSecond,
  match: null,
  error: null,
});

/** Uploads one real clip, then lists gigabyte uploads beside it, which the preview's storage cannot hold. */
async function addUploads(app) {
  const clip = { slug: 'deep-field', path: 'Deep Field.mp4', chunkCount: 1 };
  await app.page.evaluate(
    (options) => window.kinora.fakes.sendSampleClip(window.kinora.services, options),
    clip,
  );
  await app.page.waitForFunction(
    () => window.kinora.services.wifiUpload.uploadStore.getState().uploads[0].match?.posterUri,
  );
  await app.page.evaluate(
    (extraUploads) =>
      window.kinora.services.wifiUpload.uploadStore.setState(({ uploads }) => ({
        uploads: [...uploads, ...extraUploads],
      })),
    [
      createUpload('Été & 雨 <b>(2020) Director’s Cut 2160p HDR.mkv', 'paused', 0.9 * GB, 4.1 * GB),
      createUpload('Night.Desk.S01E04.mkv', 'receiving', 1.3 * GB, 1.8 * GB, 24e6),
    ],
  );
}

export const scenes = [
  {
    name: 'upload-off',
    library: 'empty',
    async open(app) {
      await app.navigate('WifiUpload');
      await app.page.getByText('free on this device').waitFor();
    },
  },
  { name: 'upload-ready', library: 'empty', open: openReceiving },
  {
    name: 'upload-receiving',
    library: 'empty',
    async open(app) {
      await openReceiving(app);
      await addUploads(app);
      await app.page.getByRole('button', { name: /^Deep Field, Added/ }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'upload-code-locked',
    library: 'empty',
    async open(app) {
      await openReceiving(app);
      await app.page.evaluate(() => window.kinora.services.wifiUpload.codeStore.setState({ isLocked: true }));
      await app.page.getByText('Too many wrong codes').waitFor();
    },
  },
  {
    name: 'upload-wifi-off',
    library: 'empty',
    async open(app) {
      await app.setSwitch('wifiOff', true);
      await app.navigate('WifiUpload');
      await app.page.getByText('Connect to Wi-Fi').waitFor();
    },
  },
  {
    name: 'upload-permission-denied',
    library: 'empty',
    async open(app) {
      await app.setSwitch('localNetworkDenied', true);
      await app.navigate('WifiUpload');
      await app.page.getByRole('button', { name: 'Start receiving' }).click();
      await app.page.getByRole('button', { name: 'Open Settings' }).waitFor();
    },
  },
];
