/**
 * What every Billing does.
 *
 * @param {string} name
 * @param {() => import('../../src/services/account/accountAdapters').Billing} createBilling
 */
export function describeBilling(name, createBilling) {
  describe(`Billing contract: ${name}`, () => {
    const accountId = 'first-account';
    const subscribe = (billing) => billing.purchase({ accountId, tier: 'pro' }).catch((error) => error);

    it('offers a trial of 7 days', async () => {
      expect((await createBilling().getOffer()).trialDays).toBe(7);
    });

    it.each(['getEntitlement', 'restore'])('%s reports free before any purchase', async (method) => {
      expect(await createBilling()[method]({ accountId })).toEqual({ tier: 'free' });
    });

    it('starts the trial without a receipt', async () => {
      expect(await createBilling().purchase({ accountId, tier: 'trial' })).toEqual({ tier: 'trial' });
    });

    it('sells a subscription exactly when the offer has one', async () => {
      const billing = createBilling();
      const { subscription } = await billing.getOffer();
      const expected = subscription ? { tier: 'pro', receipt: expect.any(String) } : { code: 'notOnSale' };
      expect(await subscribe(billing)).toMatchObject(expected);
    });

    it.each(['getEntitlement', 'restore'])(
      '%s reports the subscription that it sold, if any',
      async (method) => {
        const billing = createBilling();
        const { tier = 'free', receipt } = await subscribe(billing);
        expect(await billing[method]({ accountId })).toEqual({ tier, receipt });
      },
    );

    it("gives no account another's subscription", async () => {
      const billing = createBilling();
      await subscribe(billing);
      expect(await billing.getEntitlement({ accountId: 'second-account' })).toEqual({ tier: 'free' });
    });
  });
}
