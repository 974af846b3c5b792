import { screen } from '@testing-library/react-native';

import { createFakeBilling } from '../../../../test/account/createFakeBilling';
import { createEntitlement } from '../../../../test/account/createStubBackend';
import { renderWithBackend } from '../../../../test/account/renderWithBackend';
import { renderApp } from '../../../../test/renderApp';
import { press } from '../../../../test/screenActions';
import { createTrialBilling } from '../../../services/account/createTrialBilling';

const renderPaywall = (options) => renderWithBackend('Paywall', options);
const TRIAL_USED = createEntitlement({ trialUsed: true });

it('names the feature that led to it', async () => {
  await renderPaywall({ params: { feature: 'filters' } });
  expect(await screen.findByText('Search with every filter.')).toBeOnTheScreen();
});

it('lists no cloud sources in a build without a cloud provider', async () => {
  await renderPaywall();
  await screen.findByText('Network servers');
  expect(screen.queryByText('Cloud sources')).toBeNull();
});

it('leads a signed-out viewer to Sign in', async () => {
  const { getCurrentRoute } = await renderPaywall({ isSignedIn: false });
  await press('Sign in to start your trial');
  expect(getCurrentRoute().name).toBe('SignIn');
});

it('offers no trial in a build without a backend', async () => {
  await renderApp({ route: { name: 'Paywall' } });
  await screen.findByText('Sync isn’t set up');
  expect(screen.queryByRole('button', { name: /trial/ })).toBeNull();
});

it('says after the trial that subscriptions are not on sale', async () => {
  await renderPaywall({ entitlement: TRIAL_USED, adapters: { billing: createTrialBilling() } });
  await screen.findByText('Subscriptions are not on sale yet.');
  expect(screen.getByText('You’ve had your free trial')).toBeOnTheScreen();
});

it('closes after a subscription', async () => {
  const { backend, getCurrentRoute } = await renderPaywall({ entitlement: TRIAL_USED });
  backend.handlers['PUT /entitlement'] = ({ tier }) => (backend.entitlement = createEntitlement({ tier }));
  await press('Subscribe for $2.99 a month');
  await screen.findByText('Welcome to Kinora Pro.');
  expect(getCurrentRoute().name).toBe('Library');
});

it.each([
  ['failure', /^The store couldn’t complete/],
  ['timeout', /^The store didn’t answer/],
])("explains the store's %s", async (outcome, message) => {
  const { services } = await renderPaywall();
  await screen.findByRole('button', { name: 'Start 7-day free trial' });
  services.adapters.billing.outcome = outcome;
  await press('Start 7-day free trial');
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('loads the offer again after a failure', async () => {
  const billing = Object.assign(createFakeBilling({ clock: Date }), { outcome: 'failure' });
  await renderPaywall({ adapters: { billing } });
  await screen.findByText('Can’t reach the store');
  billing.outcome = 'success';
  await press('Try again');
  expect(await screen.findByRole('button', { name: 'Start 7-day free trial' })).toBeOnTheScreen();
});
