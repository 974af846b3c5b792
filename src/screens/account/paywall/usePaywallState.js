import { useEntitlement, useSession } from '../../../hooks/useAccount';
import { useServices } from '../../../hooks/useServices';

/** @returns {'notSetUp' | 'signedOut' | 'trialAvailable' | 'onTrial' | 'trialUsed' | 'subscribed'} */
export function usePaywallState() {
  const { api } = useServices();
  const { account } = useSession();
  const { tier, trialUsed } = useEntitlement();
  if (tier === 'pro') return 'subscribed';
  if (tier === 'trial') return 'onTrial';
  if (!api.isConfigured) return 'notSetUp';
  if (!account) return 'signedOut';
  return trialUsed ? 'trialUsed' : 'trialAvailable';
}
