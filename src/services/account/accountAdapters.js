/**
 * @typedef {object} Offer
 * @property {number} trialDays
 * @property {{ price: string, period: 'month' | 'year' } | null} subscription `price` is localised, such as "$2.99".
 *   Null while no subscription is on sale.
 */

/**
 * The body of `PUT /entitlement`. The backend verifies `receipt`, dates the trial and allows it once per account.
 *
 * @typedef {{ tier: 'free' | 'trial' } | { tier: 'pro', receipt: string }} Purchase
 */

/**
 * A store. Every call settles: one that the store refuses rejects with the AppError `billingFailed`, and one that it
 * leaves unanswered with `billingTimedOut`.
 *
 * @typedef {object} Billing
 * @property {() => Promise<Offer>} getOffer
 * @property {(order: { accountId: string, tier: 'trial' | 'pro' }) => Promise<Purchase | null>} purchase Null if the
 *   viewer cancels. Rejects with `notOnSale` for a tier that the offer lacks, and may with `trialAlreadyUsed`.
 * @property {(owner: { accountId: string }) => Promise<Purchase>} restore Asks the store, which may prompt the viewer.
 * @property {(owner: { accountId: string }) => Promise<Purchase>} getEntitlement What the store knows without a prompt.
 */

/**
 * @typedef {object} IdentityProvider
 * @property {'apple' | 'google'} name
 * @property {() => Promise<boolean>} isAvailable Whether this build and device can use it.
 * @property {(nonce: string) => Promise<string | null>} requestIdToken Resolves to an ID token whose `nonce` claim is
 *   `nonce`, or to null if the viewer cancels. Rejects with the AppError `providerFailed`.
 * @property {Function} [Button] The provider's own button, a component that takes `{ scheme, height, onPress }`.
 */

/**
 * @typedef {object} AccountAdapters
 * @property {Billing} billing
 * @property {IdentityProvider[]} identityProviders
 * @property {(text: string) => Promise<void>} shareText Opens the system's share sheet.
 */

export {};
