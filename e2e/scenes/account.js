import {
  callBackend,
  connectBackend,
  createAccount,
  createEmail,
  getCode,
  relaunchWithApiUrl,
  requestCode,
  signIn,
  submitSignInForm,
} from '../support/account';

const DEVICE_NAMES = ['iPad Air', 'Pixel 9', 'Galaxy Tab S10 in the living room', 'iPhone 15', '小雨的手机'];

const waitForText = (app, text) => app.page.getByText(text).filter({ visible: true }).first().waitFor();
const pressButton = (app, name) => app.page.getByRole('button', { name }).last().click();

/** `prepare` runs before `route` opens, and `act` after it. */
function createScene(name, { prepare = connectBackend, route, params, act, text }) {
  async function open(app) {
    await prepare(app);
    await app.navigate(route, params);
    await act?.(app);
    await waitForText(app, text);
  }
  return { name, library: 'empty', open };
}

function runInOrder(...steps) {
  return async (app) => {
    for (const step of steps) await step(app);
  };
}

const removeBackend = (app) => relaunchWithApiUrl(app, null);
const turnOn = (switchId) => (app) => app.setSwitch(switchId, true);
const startTrial = (app) => signIn(app, { tier: 'trial' });
const subscribe = (app) => signIn(app, { tier: 'pro' });
const endEntitlement = (app) => app.runAction('expireEntitlement');

async function signInBesideOtherDevices(app) {
  const email = createEmail();
  const token = await createAccount(email, { tier: 'trial', deviceNames: DEVICE_NAMES.slice(0, 3) });
  await signIn(app, { email });
  return { email, token };
}

async function pauseThisDevice(app) {
  const { email, token } = await signInBesideOtherDevices(app);
  await callBackend('GET', '/sync', { token });
  await callBackend('POST', '/dev/expire-entitlement', { body: { email } });
  await app.page.evaluate(async () => {
    await window.kinora.services.sync.syncNow();
    await window.kinora.services.entitlement.refresh();
  });
}

async function revokeSession(app) {
  const { token } = await signInBesideOtherDevices(app);
  const deviceId = await app.page.evaluate(() => window.kinora.services.session.getDeviceId());
  await callBackend('DELETE', `/devices/${deviceId}`, { token });
  await app.page.evaluate(() => window.kinora.services.sync.syncNow());
}

const leaveChangeUnsent = runInOrder(startTrial, turnOn('backendUnreachable'), (app) =>
  app.page.evaluate(async () => {
    const { viewing, sync } = window.kinora.services;
    await viewing.saveProgress({ fileId: crypto.randomUUID(), positionSec: 300, durationSec: 6000 });
    await sync.syncNow();
  }),
);

async function addFamilyMembers(app) {
  for (const name of ['sam', 'alexandria.featherstonehaugh']) {
    const token = await createAccount(createEmail(name), { deviceNames: ['iPad'] });
    const { code } = await app.page.evaluate(() => window.kinora.services.family.createInvite());
    await callBackend('POST', '/family/join', { token, body: { code } });
  }
}

async function joinFamily(app) {
  const token = await createAccount(createEmail('sam'), { tier: 'pro', deviceNames: ['iPad'] });
  const { code } = await callBackend('POST', '/family/invites', { token });
  await app.page.evaluate((inviteCode) => window.kinora.services.family.joinFamily(inviteCode), code);
}

async function enterWrongCode(app) {
  const email = createEmail();
  await requestCode(app, email);
  const wrongCode = (await getCode(email)) === '482913' ? '482914' : '482913';
  await app.page.getByLabel('Six-digit code').fill(wrongCode);
}

async function signInOnSixthDevice(app) {
  const email = createEmail();
  await createAccount(email, { tier: 'pro', deviceNames: DEVICE_NAMES });
  await submitSignInForm(app, email);
}

const paywallScenes = [
  createScene('paywall-trial', {
    prepare: signIn,
    route: 'Paywall',
    params: { feature: 'sources' },
    text: 'Start 7-day free trial',
  }),
  createScene('paywall-signed-out', {
    prepare: turnOn('billingTrialOnly'),
    route: 'Paywall',
    params: { feature: 'filters' },
    text: 'Sign in to start your trial',
  }),
  createScene('paywall-on-trial', {
    prepare: startTrial,
    route: 'Paywall',
    params: { feature: 'family' },
    text: 'Subscribe for',
  }),
  createScene('paywall-trial-used', {
    prepare: runInOrder(startTrial, endEntitlement, turnOn('billingTrialOnly')),
    route: 'Paywall',
    params: { feature: 'sync' },
    text: 'not on sale yet',
  }),
  createScene('paywall-subscribed', { prepare: subscribe, route: 'Paywall', text: 'You have Kinora Pro' }),
  createScene('paywall-not-set-up', { prepare: removeBackend, route: 'Paywall', text: 'Sync isn’t set up' }),
  createScene('paywall-store-failed', {
    prepare: turnOn('billingFails'),
    route: 'Paywall',
    text: 'Can’t reach the store',
  }),
];

const signInScenes = [
  createScene('sign-in', { route: 'SignIn', text: 'Continue with Google' }),
  createScene('sign-in-code', {
    route: 'SignIn',
    act: runInOrder(
      (app) => requestCode(app, createEmail()),
      (app) => app.page.getByLabel('Six-digit code').fill('482'),
    ),
    text: 'Check your email',
  }),
  createScene('sign-in-wrong-code', { route: 'SignIn', act: enterWrongCode, text: 'That code is wrong' }),
  createScene('sign-in-unlink', { route: 'SignIn', act: signInOnSixthDevice, text: 'Unlink and sign in' }),
];

const accountScenes = [
  createScene('account-more', { prepare: signInBesideOtherDevices, route: 'More', text: '4 of 5' }),
  createScene('account-trial', { prepare: signInBesideOtherDevices, route: 'Account', text: '4 of 5' }),
  createScene('account-paused', {
    prepare: pauseThisDevice,
    route: 'Account',
    text: 'Paused on this device',
  }),
  createScene('account-revoked', { prepare: revokeSession, route: 'Account', text: 'no longer linked' }),
  createScene('account-not-set-up', { prepare: removeBackend, route: 'Account', text: 'Sync isn’t set up' }),
  createScene('account-sign-out-unsent', {
    prepare: leaveChangeUnsent,
    route: 'Account',
    act: runInOrder(
      (app) => pressButton(app, 'Sign out'),
      (app) => app.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click(),
    ),
    text: 'Sign out anyway',
  }),
  createScene('account-delete', {
    prepare: subscribe,
    route: 'Account',
    act: (app) => pressButton(app, 'Delete account'),
    text: 'Delete your account?',
  }),
  createScene('account-privacy', {
    prepare: async () => {},
    route: 'Privacy',
    text: 'Your videos stay yours',
  }),
];

const deviceScenes = [
  createScene('devices', { prepare: signInBesideOtherDevices, route: 'Devices', text: 'This device' }),
  createScene('devices-paused', { prepare: pauseThisDevice, route: 'Devices', text: 'Sync is paused' }),
  createScene('devices-unreachable', {
    prepare: runInOrder(signIn, turnOn('backendUnreachable')),
    route: 'Devices',
    text: 'Couldn’t load your devices',
  }),
];

const familyScenes = [
  createScene('family-none', { prepare: signIn, route: 'Family', text: 'Start your own' }),
  createScene('family-join', {
    prepare: signIn,
    route: 'Family',
    act: (app) => pressButton(app, 'Join a family'),
    text: 'the subscriber sent you',
  }),
  createScene('family-owner', {
    prepare: runInOrder(subscribe, addFamilyMembers),
    route: 'Family',
    text: '2 of 5',
  }),
  createScene('family-invite', {
    prepare: subscribe,
    route: 'Family',
    act: (app) => pressButton(app, 'Invite someone'),
    text: 'Share invitation',
  }),
  createScene('family-member', {
    prepare: runInOrder(signIn, joinFamily),
    route: 'Family',
    text: 'Shares Pro with you',
  }),
];

export const scenes = [...paywallScenes, ...signInScenes, ...accountScenes, ...deviceScenes, ...familyScenes];
