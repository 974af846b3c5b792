import { useMutation } from '@tanstack/react-query';

import { Banner, Button, Sheet, Text, useToast } from '../../components';
import { formatCount } from '../../domain/format';
import { useServices } from '../../hooks/useServices';
import { describeAccountError } from './accountWording';

/** Confirms a sign-out, and asks once more if changes could not be sent first. */
export function SignOutSheet({ isOpen, onClose }) {
  const showToast = useToast();
  const signOut = useMutation({
    mutationFn: useServices().account.signOut,
    onSuccess({ isUnlinked }) {
      onClose();
      showToast(
        isUnlinked ? 'Signed out.' : 'Signed out. This device stays in your list until you unlink it.',
      );
    },
  });
  const hasUnsentChanges = signOut.error?.code === 'unsentChanges';

  return (
    <Sheet
      isOpen={isOpen}
      title="Sign out?"
      onClose={onClose}
      onClosed={signOut.reset}
      footer={
        <>
          <Button
            label={hasUnsentChanges ? 'Sign out anyway' : 'Sign out'}
            variant="danger"
            isLoading={signOut.isPending}
            onPress={() => signOut.mutate({ allowUnsent: hasUnsentChanges })}
          />
          <Button label="Cancel" variant="secondary" disabled={signOut.isPending} onPress={onClose} />
        </>
      }
    >
      <Text color="muted">
        This device stops syncing and uses the Free plan. Your library, progress and lists stay on it.
      </Text>
      {hasUnsentChanges ? (
        <Banner
          title={`${formatCount(signOut.error.details.pendingCount, 'change')} couldn’t be sent`}
          message="Unsent changes reach your other devices only after you sign in here again."
        />
      ) : null}
      {signOut.isError && !hasUnsentChanges ? (
        <Banner tone="danger" title={describeAccountError(signOut.error)} />
      ) : null}
    </Sheet>
  );
}
