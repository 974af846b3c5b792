/** Puts `services` on a tier without a backend. `expiresAt` is ISO 8601. */
export function setTier(services, tier, { expiresAt = null } = {}) {
  return services.entitlement.accept({ tier, expiresAt, familyShared: false, trialUsed: tier === 'trial' });
}
