import { useMutation } from '@tanstack/react-query';

import { useToast } from './useToast';

/**
 * Wraps an async change so that a failure is shown as a toast. `run` passes on its arguments.
 * @param {(...parameters: any[]) => Promise<any>} action
 * @param {{ errorMessage?: string | ((error: Error) => string), onSuccess?: (result: any) => void }} [options]
 */
export function useAction(action, { errorMessage = 'Couldn’t save that. Try again.', onSuccess } = {}) {
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: (parameters) => action(...parameters),
    onSuccess: (result) => onSuccess?.(result),
    onError: (error) =>
      showToast(typeof errorMessage === 'function' ? errorMessage(error) : errorMessage, { tone: 'danger' }),
  });
  return { run: (...parameters) => mutate(parameters), isPending };
}
