import { useMutation } from '@tanstack/react-query';

import { useAction } from '../../hooks/useAction';
import { useCast } from '../../hooks/useCast';
import { useServices } from '../../hooks/useServices';
import { navigationRef } from '../../navigation/navigationRef';
import { describeNearbyError } from './wording';

/** Returns `{ run, isPending }` for a request to the cast target. A failure becomes a toast. */
export function useCastAction(action, options) {
  const deviceName = useCast(({ device }) => device.name) ?? 'The device';
  return useAction(action, { errorMessage: (error) => describeNearbyError(error, deviceName), ...options });
}

/** Returns a function that sends a `CastCommand`. */
export function useSendCommand() {
  return useCastAction(useServices().casting.sendCommand).run;
}

/** Brings the cast back to this device and opens the Player. */
export function usePlayHere() {
  // The remote closes with the cast, before the Player opens.
  return useCastAction(useServices().handOff.playHere, { onSuccess: () => navigationRef.navigate('Player') });
}

/**
 * Starts playback on a device: of `fileId`, or else of whatever is playing. The error is returned
 * rather than shown, because a toast would be hidden behind a sheet.
 */
export function useStartCast(onStarted) {
  const { handOff } = useServices();
  const { mutate, isPending, variables, error, reset } = useMutation({
    mutationFn: ({ device, fileId }) =>
      fileId ? handOff.playOn(device.id, fileId) : handOff.continueOn(device.id),
    onSuccess: () => onStarted(),
  });
  return {
    startCast: (device, fileId) => mutate({ device, fileId }),
    pendingRequest: isPending ? variables : null,
    errorMessage: error && describeNearbyError(error, variables.device.name),
    clearError: reset,
  };
}
