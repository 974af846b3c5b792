import axios from 'axios';
import Constants from 'expo-constants';

import { createTrialBilling } from '../../src/services/account/createTrialBilling';
import { createApiClient } from '../../src/services/api/createApiClient';
import { createFakeBilling } from '../../test/account/createFakeBilling';
import { AppleButtonStandIn } from './AppleButtonStandIn';
import { createLocalIdentityProvider } from './createLocalIdentityProvider';

const BACKEND_PORT = 3000;
const BILLING_TIMEOUT_MS = 3000;
const TEST_EMAIL = 'robin@example.com';

/** The backend runs beside Metro. Playwright names its own backend, or none, in `apiUrlOverride`. */
function getApiUrl(isBrowser) {
  if ('apiUrlOverride' in globalThis) return globalThis.apiUrlOverride;
  const metroHost = isBrowser ? window.location.host : Constants.expoConfig.hostUri;
  return `http://${metroHost.replace(/:\d+$/, '')}:${BACKEND_PORT}`;
}

function createSwitchedTransport(controls) {
  const send = axios.getAdapter(axios.defaults.adapter);
  controls.addSwitch({ id: 'backendUnreachable', label: 'Sync server unreachable' });
  return async (config) => {
    if (controls.isOn('offline') || controls.isOn('backendUnreachable'))
      throw new axios.AxiosError('Switched off in the dev menu', axios.AxiosError.ERR_NETWORK);
    return send(config);
  };
}

function createSwitchedBilling(clock, controls) {
  const fakeBilling = createFakeBilling({ clock, timeoutMs: BILLING_TIMEOUT_MS });
  const trialBilling = createTrialBilling();
  controls.addSwitch({ id: 'billingTrialOnly', label: 'Billing: as in production' });
  controls.addSwitch({ id: 'billingFails', label: 'Billing: fail' });
  controls.addSwitch({ id: 'billingTimesOut', label: 'Billing: time out' });

  function getBilling() {
    if (controls.isOn('billingTrialOnly')) return trialBilling;
    fakeBilling.outcome = controls.isOn('billingFails') ? 'failure' : 'success';
    if (controls.isOn('billingTimesOut')) fakeBilling.outcome = 'timeout';
    return fakeBilling;
  }

  return {
    getOffer: () => getBilling().getOffer(),
    purchase: (order) => getBilling().purchase(order),
    restore: (owner) => getBilling().restore(owner),
    getEntitlement: (owner) => getBilling().getEntitlement(owner),
  };
}

async function expireEntitlement({ api, session, entitlement }) {
  const { account } = session.store.getState();
  if (!account) return;
  await api.send({ method: 'POST', url: '/dev/expire-entitlement', data: { email: account.email } });
  await entitlement.refresh();
}

/**
 * Connects to the backend's dev entry, with the fake Billing. The Apple and Google buttons are test logins, and the
 * backend prints email codes in its terminal.
 */
export function createAccountDevAdapters({ adapters, controls, isBrowser }) {
  const connection = { apiUrl: getApiUrl(isBrowser), apiTransport: createSwitchedTransport(controls) };
  const api = createApiClient(connection);
  controls.addAction({
    id: 'expireEntitlement',
    label: 'End the trial or subscription',
    run: expireEntitlement,
  });
  return {
    ...connection,
    billing: createSwitchedBilling(adapters.clock, controls),
    identityProviders: [
      {
        ...createLocalIdentityProvider({ name: 'apple', email: TEST_EMAIL, api }),
        Button: AppleButtonStandIn,
      },
      createLocalIdentityProvider({ name: 'google', email: TEST_EMAIL, api }),
    ],
    shareText: isBrowser ? (text) => navigator.clipboard.writeText(text) : adapters.shareText,
  };
}
