import { connectBackend, createAccount, createEmail, signIn, submitSignInForm } from '../support/account';
import { createAppDriver } from '../support/createAppDriver';
import { pickFiles } from '../support/pickFiles';
import { getPlaybackState, openPlayer, waitForPlaybackStatus } from '../support/player';
import { expect, test } from '../support/test';

const DAY_MS = 24 * 60 * 60 * 1000;

const getButton = ({ page }, name) => page.getByRole('button', { name }).last();

async function prepareDevice(app, account) {
  await app.start({ library: 'empty' });
  await pickFiles(app, [{ name: 'Paper Moons (2008).mp4' }]);
  await expect.poll(() => app.findTitleId('Paper Moons').catch(() => null)).toBeTruthy();
  await signIn(app, account);
}

test('acceptance check 7: Trial', async ({ app, page }) => {
  await app.start({ library: 'empty' });
  await signIn(app);
  await app.setSwitch('billingTrialOnly', true);
  await app.navigate('More');

  await getButton(app, /Try Pro/).click();
  await getButton(app, 'Start 7-day free trial').click();

  await expect(getButton(app, /^Pro trial · 7 days left/)).toBeVisible();
  const { tier, expiresAt } = await page.evaluate(() => window.kinora.services.entitlement.store.getState());
  expect(tier).toBe('trial');
  expect((Date.parse(expiresAt) - Date.now()) / DAY_MS).toBeCloseTo(7, 1);
});

test('acceptance check 8: Device cap', async ({ app, page }) => {
  const email = createEmail();
  await createAccount(email, { tier: 'pro', deviceNames: ['One', 'Two', 'Three', 'Four', 'Five'] });
  await app.start({ library: 'empty' });
  await connectBackend(app);
  await app.navigate('More');
  await getButton(app, /^Sign in/).click();

  await submitSignInForm(app, email);

  await expect(page.getByRole('dialog', { name: 'Unlink a device' }).getByRole('radio')).toHaveCount(5);
  await test.step('unlinking one finishes the sign-in without a new code', async () => {
    await page.getByRole('radio', { name: /^Three/ }).click();
    await getButton(app, 'Unlink and sign in').click();
    await getButton(app, 'Devices, 5 of 5').click();
    await expect(page.getByText('This device', { exact: true })).toBeVisible();
    await expect(page.getByText('Three', { exact: true })).toBeHidden();
  });
});

test('acceptance check 9: Cross-device progress', async ({ app: deviceA, browser, baseURL }) => {
  const email = createEmail();
  const contextOfB = await browser.newContext({ baseURL, reducedMotion: 'reduce' });
  const deviceB = await createAppDriver(await contextOfB.newPage());
  await prepareDevice(deviceA, { email, tier: 'trial' });
  await prepareDevice(deviceB, { email });

  await openPlayer(deviceA, 'Paper Moons', 200);
  await waitForPlaybackStatus(deviceA, 'ready');
  const push = deviceA.page.waitForResponse((response) =>
    response.request().postData()?.includes('"positionSec":300'),
  );
  await deviceA.page.evaluate(() => {
    const { playback } = window.kinora.services;
    playback.seekTo(300);
    playback.pause();
  });
  await push;
  await deviceB.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(deviceB.page.getByText(/from Preview phone/i).first()).toBeVisible();
  await getButton(deviceB, /^Resume/).click();
  await waitForPlaybackStatus(deviceB, 'ready');
  await deviceB.page.evaluate(() => window.kinora.services.playback.pause());
  expect(Math.floor((await getPlaybackState(deviceB)).positionSec / 60)).toBe(5);
  await contextOfB.close();
});

test('a new viewer signs in with Apple from Onboarding', async ({ app, page }) => {
  await app.start({ library: 'fresh' });
  await connectBackend(app);

  await getButton(app, 'Sign in to sync').click();
  await expect(page.getByRole('switch', { name: 'Sync' })).toBeChecked();
  await getButton(app, 'Continue with Apple').click();

  await expect(page.getByText('Signed in as robin@example.com')).toBeVisible();
  await expect(getButton(app, /^Files/)).toBeVisible();
});
