import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { describeAccountError, getAccountName } from '../accountWording';

/**
 * Runs a sign-in through to its end, including the unlink prompt, whose props are `unlinkSheet`.
 *
 * @param {object} options
 * @param {(input: object) => Promise<object | null>} options.signInWith A method of the sign-in service.
 * @param {boolean} options.syncEnabled
 * @param {() => void} options.onSignedIn
 * @param {() => void} [options.onAbandoned] The viewer closed the unlink prompt without signing in.
 */
export function useSignInAttempt({ signInWith, syncEnabled, onSignedIn, onAbandoned }) {
  const { signIn } = useServices();
  const showToast = useToast();
  const [reachedLimit, setReachedLimit] = useState(null);
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  function finishSignIn(account) {
    showToast(`Signed in as ${getAccountName(account)}`);
    onSignedIn();
  }

  function promptIfLimitReached(error) {
    if (error.code !== 'deviceLimitReached') return;
    Keyboard.dismiss();
    setReachedLimit(error.details);
    setIsPromptOpen(true);
  }

  const getErrorMessage = ({ error }) =>
    error && error.code !== 'deviceLimitReached' ? describeAccountError(error) : null;

  const attempt = useMutation({
    mutationFn: (input) => signInWith({ ...input, syncEnabled }),
    onError: promptIfLimitReached,
  });
  const unlink = useMutation({
    mutationFn: (deviceId) =>
      signIn.unlinkAndSignIn({ unlinkToken: reachedLimit.unlinkToken, deviceId, syncEnabled }),
    onSuccess: () => setIsPromptOpen(false),
    onError: promptIfLimitReached,
  });

  function finishPrompt() {
    if (unlink.isSuccess) finishSignIn(unlink.data);
    else onAbandoned?.();
    unlink.reset();
  }

  return {
    /** The screen closes only if it is still open when the sign-in succeeds. */
    start: (input) => attempt.mutate(input, { onSuccess: (account) => account && finishSignIn(account) }),
    reset: attempt.reset,
    isPending: attempt.isPending,
    errorMessage: getErrorMessage(attempt),
    unlinkSheet: reachedLimit && {
      isOpen: isPromptOpen,
      devices: reachedLimit.devices,
      deviceLimit: reachedLimit.deviceLimit,
      isPending: unlink.isPending,
      errorMessage: getErrorMessage(unlink),
      onUnlink: unlink.mutate,
      onClose: () => unlink.isPending || setIsPromptOpen(false),
      onClosed: finishPrompt,
    },
  };
}
