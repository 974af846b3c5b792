import { randomUUID } from 'node:crypto';

import { startBackend } from '../../test/backend/startBackend';

let backendPromise = null;

/** One backend, on a temporary database, serves a worker until it exits. */
async function getBackendUrl() {
  backendPromise ??= startBackend().then((backend) => {
    process.once('exit', backend.stop);
    return backend;
  });
  return (await backendPromise).url;
}

/** Calls the backend as another device would. */
export async function callBackend(method, path, { body, token } = {}) {
  const response = await fetch((await getBackendUrl()) + path, {
    method,
    headers: {
      ...(body && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${path} failed: body=${await response.text()}`);
  return response.status === 204 ? null : response.json();
}

/** Returns an address that no other test has used. */
export const createEmail = (name = 'robin') => `${name}.${randomUUID().slice(0, 4)}@example.com`;

export const getCode = async (email) => (await callBackend('GET', `/dev/code?email=${email}`)).code;

/** Restarts the app on its storage with the backend at `apiUrl`, or with none if that is null. */
export async function relaunchWithApiUrl({ page }, apiUrl) {
  await page.evaluate(async (url) => {
    window.apiUrlOverride = url;
    await window.kinora.launch();
    delete window.apiUrlOverride;
  }, apiUrl);
  await page.waitForFunction(() => window.kinora.navigation.isReady());
}

export const connectBackend = async (app) => relaunchWithApiUrl(app, await getBackendUrl());

/** Creates an account on `tier` whose linked devices have `deviceNames`. Resolves to the first one's token. */
export async function createAccount(email, { tier = 'free', deviceNames }) {
  const tokens = [];
  for (const name of deviceNames) {
    await callBackend('POST', '/auth/code', { body: { email } });
    const body = { email, code: await getCode(email), device: { id: randomUUID(), name, platform: 'ios' } };
    const { token } = await callBackend('POST', '/auth/verify', { body });
    if (tokens.length === 0 && tier !== 'free')
      await callBackend('PUT', '/entitlement', { token, body: { tier, receipt: 'fake-receipt' } });
    tokens.push(token);
  }
  return tokens[0];
}

/** Connects the app and signs it in without its screens, buying `tier` if one is given. */
export async function signIn(app, { email = createEmail(), tier } = {}) {
  await connectBackend(app);
  await callBackend('POST', '/auth/code', { body: { email } });
  await app.page.evaluate(
    async (input) => {
      const { services } = window.kinora;
      await services.signIn.signInWithCode({ ...input, syncEnabled: true });
      if (input.tier) await services.subscription.purchase(input.tier);
      await services.sync.syncNow();
    },
    { email, tier, code: await getCode(email) },
  );
  return email;
}

/** Fills in the open Sign in screen, up to the code field. */
export async function requestCode({ page }, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByText('Check your email').waitFor();
}

/** Signs in through the open Sign in screen. */
export async function submitSignInForm(app, email) {
  await requestCode(app, email);
  await app.page.getByLabel('Six-digit code').fill(await getCode(email));
}
