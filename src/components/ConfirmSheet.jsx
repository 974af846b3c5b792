import { useMutation } from '@tanstack/react-query';

import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/**
 * Asks before an action. It closes once `onConfirm` resolves, and shows `errorMessage` if it rejects.
 * @param {{ isOpen: boolean, onClose: () => void, onClosed?: () => void, title: string, message: string, confirmLabel: string, cancelLabel?: string, errorMessage?: string, isDestructive?: boolean, onConfirm: () => any, children?: import('react').ReactNode }} props
 */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  errorMessage = 'That didn’t work. Try again.',
  isDestructive,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) {
  const confirmation = useMutation({ mutationFn: async () => onConfirm(), onSuccess: () => onClose() });

  function handleCancel() {
    confirmation.reset();
    onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={handleCancel}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={confirmation.isPending}
            onPress={() => confirmation.mutate()}
          />
          <Button label={cancelLabel} variant="secondary" onPress={handleCancel} />
        </>
      }
    >
      <Text color="muted">{message}</Text>
      {children}
      {confirmation.isError ? <Banner tone="danger" title={errorMessage} /> : null}
    </Sheet>
  );
}
