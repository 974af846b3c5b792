import { createFakeBilling } from '../../../test/account/createFakeBilling';
import { describeBilling } from '../../../test/contracts/describeBilling';
import { createTrialBilling } from './createTrialBilling';

const TRIAL_ORDER = { accountId: 'account', tier: 'trial' };
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

describeBilling('production', createTrialBilling);
describeBilling('fake', () => createFakeBilling({ clock: Date }));

it('has no subscription on sale in production', async () => {
  expect((await createTrialBilling().getOffer()).subscription).toBeNull();
});

describe('the fake', () => {
  it('ends the trial after 7 days', async () => {
    const clock = { now: () => 0 };
    const billing = createFakeBilling({ clock });
    await billing.purchase(TRIAL_ORDER);
    clock.now = () => WEEK_MS;
    expect(await billing.getEntitlement(TRIAL_ORDER)).toEqual({ tier: 'free' });
  });

  it('allows one trial per account', async () => {
    const billing = createFakeBilling({ clock: Date });
    await billing.purchase(TRIAL_ORDER);
    await expect(billing.purchase(TRIAL_ORDER)).rejects.toMatchObject({ code: 'trialAlreadyUsed' });
  });

  it.each([
    ['failure', 'billingFailed'],
    ['timeout', 'billingTimedOut'],
  ])('rejects on outcome=%s with %s', async (outcome, code) => {
    const billing = Object.assign(createFakeBilling({ clock: Date }), { outcome });
    await expect(billing.purchase(TRIAL_ORDER)).rejects.toMatchObject({ code });
  });
});
