import { addCloud, routeWebDavServer, setTier, startAddingCloud, waitForScan } from '../support/sources';

const waitForText = (app, text) => app.page.getByText(text).filter({ visible: true }).first().waitFor();
const pressButton = (app, name) => app.page.getByRole('button', { name }).first().click();

async function addServer(app) {
  const sourceId = await app.page.evaluate(
    async (address) => {
      const { sources } = window.kinora.services;
      await sources.authorizeDraft('webdav', { address });
      const id = await sources.saveDraft('');
      await sources.renameSource(id, 'Attic server');
      return id;
    },
    await routeWebDavServer(app),
  );
  await waitForScan(app, sourceId);
  return sourceId;
}

async function openCloudDetail(app) {
  const sourceId = await addCloud(app, 'cloudA');
  const titleId = await app.findTitleId('Dust Kings');
  await app.page.evaluate((id) => window.kinora.services.library.deleteTitles([id]), titleId);
  await app.navigate('SourceDetail', { sourceId });
  await waitForText(app, 'Restore deleted videos');
}

async function openPausedSources(app) {
  await setTier(app, 'pro');
  await addCloud(app, 'cloudA');
  await addCloud(app, 'cloudB');
  await setTier(app, 'free');
  await app.navigate('Sources');
  await waitForText(app, '1 cloud source paused');
}

async function openConsent(app) {
  await app.navigate('AddSource');
  await pressButton(app, 'Nimbo Drive');
  await waitForText(app, 'would like access');
}

export const scenes = [
  {
    name: 'sources-empty',
    library: 'empty',
    async open(app) {
      await app.navigate('Sources');
      await waitForText(app, 'Connect storage');
    },
  },
  {
    name: 'sources-scanning',
    async open(app) {
      await setTier(app, 'pro');
      await addCloud(app, 'cloudB');
      await addServer(app);
      await app.runAction('expireCloudSignIns');
      await app.setSwitch('holdScans', true);
      await startAddingCloud(app, 'cloudA');
      await app.navigate('Sources');
      await waitForText(app, 'Just found');
    },
  },
  { name: 'sources-paused', library: 'empty', open: openPausedSources },
  {
    name: 'sources-paused-choice',
    library: 'empty',
    async open(app) {
      await openPausedSources(app);
      await pressButton(app, 'Choose');
      await waitForText(app, 'Which stays active?');
    },
  },
  {
    name: 'sources-empty-root',
    library: 'empty',
    async open(app) {
      const sourceId = await addCloud(app, 'cloudB');
      await app.setSwitch('cloudEmpty', true);
      await waitForScan(app, sourceId);
      await app.navigate('Sources');
      await pressButton(app, 'Review');
      await waitForText(app, 'Keep them');
    },
  },
  {
    name: 'sources-add',
    library: 'empty',
    async open(app) {
      await addServer(app);
      await app.navigate('AddSource');
      await waitForText(app, 'Vaporkeep');
    },
  },
  { name: 'sources-consent', library: 'empty', open: openConsent },
  {
    name: 'sources-directory-picker',
    library: 'empty',
    async open(app) {
      await openConsent(app);
      await pressButton(app, 'Allow');
      await pressButton(app, /^Movies/);
      await waitForText(app, 'Dust Kings');
    },
  },
  {
    name: 'sources-server-form',
    library: 'empty',
    async open(app) {
      await app.navigate('ServerForm', { type: 'webdav' });
      await app.page.getByLabel('Address').fill(await routeWebDavServer(app, { status: 401 }));
      await app.page.getByLabel('User name').fill('ana');
      await app.page.getByLabel('Password', { exact: true }).fill('wrong');
      await pressButton(app, 'Connect');
      await waitForText(app, 'wasn’t accepted');
    },
  },
  { name: 'sources-detail', library: 'empty', open: openCloudDetail },
  {
    name: 'sources-detail-unreachable',
    library: 'empty',
    async open(app) {
      const sourceId = await addServer(app);
      await routeWebDavServer(app, { status: 503 });
      await waitForScan(app, sourceId);
      await app.navigate('SourceDetail', { sourceId });
      await waitForText(app, 'Nothing was removed');
    },
  },
  {
    name: 'sources-skipped-files',
    library: 'empty',
    async open(app) {
      await app.navigate('ScanReport', { sourceId: await addCloud(app, 'cloudA') });
      await waitForText(app, 'Harvest Moon');
    },
  },
  {
    name: 'sources-library-reconnect',
    library: 'empty',
    async open(app) {
      await addCloud(app, 'cloudA');
      await app.runAction('expireCloudSignIns');
      await waitForText(app, 'signed you out');
    },
  },
];
