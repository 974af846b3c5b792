import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { describeAccountError } from './accountWording';

const RESULT_MESSAGES = {
  free: 'No subscription was found for this account.',
  trial: 'Your free trial is active.',
  pro: 'Kinora Pro is active.',
};

/** Returns the action that restores purchases and says what it found. */
export function useRestore() {
  const showToast = useToast();
  return useAction(useServices().subscription.restore, {
    errorMessage: describeAccountError,
    onSuccess: (tier) => showToast(RESULT_MESSAGES[tier], { tone: tier === 'free' ? 'danger' : 'success' }),
  });
}
