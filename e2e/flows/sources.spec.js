import { addCloud, queueTitle, waitForDownloads } from '../support/sources';
import { expect, test } from '../support/test';

const getButton = (page, name) => page.getByRole('button', { name }).first();

test('adds a cloud source through consent and the directory picker', async ({ app, page }) => {
  await app.start({ library: 'empty' });
  await app.navigate('Sources');

  for (const name of ['Add source', 'Nimbo Drive', 'Allow', /^Movies/, 'Use this folder'])
    await getButton(page, name).click();

  await expect(page.getByText('3 videos · Scanned just now')).toBeVisible();
});

test('reconnects an expired source from the Library', async ({ app, page }) => {
  await app.start({ library: 'empty' });
  await addCloud(app, 'cloudC');
  await app.runAction('expireCloudSignIns');

  await getButton(page, 'Reconnect').click();
  await getButton(page, 'Allow').click();

  await expect(page.getByText('Stratofile is connected again').first()).toBeVisible();
  await expect(page.getByText('signed you out')).toHaveCount(0);
});

test('plays a downloaded movie offline', async ({ app, page }) => {
  await app.start({ library: 'empty' });
  await addCloud(app, 'cloudC');
  await app.navigate('Detail', { titleId: await app.findTitleId('Red Meridian') });
  await getButton(page, /^Download$/).click();
  await expect(getButton(page, /^Downloaded$/)).toBeVisible();

  await app.setSwitch('offline', true);
  await getButton(page, /^Play/).click();

  await expect(getButton(page, /^Pause$/)).toBeVisible();
});

test('finishes a queued download after a relaunch', async ({ app, page }) => {
  await app.start({ library: 'empty' });
  await addCloud(app, 'cloudC');
  await app.setSwitch('holdDownloads', true);
  await queueTitle(app, 'Midnight Ferry');

  await app.reload();
  await waitForDownloads(app);
  await app.navigate('Downloads');

  await expect(getButton(page, 'Remove download of Midnight Ferry')).toBeVisible();
});
