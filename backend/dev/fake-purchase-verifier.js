const SUBSCRIPTION_DURATION_MS = 30 * 24 * 3_600_000;

/** A PurchaseVerifier that accepts the receipts of the app's fake Billing. */
export const fakePurchaseVerifier = {
  async verifyReceipt({ receipt }) {
    return receipt.startsWith('fake-receipt')
      ? { expiresAt: new Date(Date.now() + SUBSCRIPTION_DURATION_MS) }
      : null;
  },
};
