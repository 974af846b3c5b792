import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useState } from 'react';

import { Button, ConfirmSheet, ErrorState } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useToast } from '../../hooks/useToast';
import { RecoveryFrame } from './RecoveryFrame';

const MESSAGES = {
  databaseKeyMissing:
    'The key that unlocks your library isn’t on this device. This can happen after restoring a backup. Your videos are still here.',
  databaseTooNew: 'Your library was saved by a newer version of Kinora. Update the app to open it.',
  databaseUnreadable:
    'Your library couldn’t be read. Your videos are still here. Check that the device has free space, then try again.',
};

/** Shown when the database cannot be opened. It is replaced only after the viewer confirms. */
export function RecoveryScreen({ error, onRetry, onReset }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const showToast = useToast();
  const retry = useAction(async () => {
    if (!(await onRetry())) showToast('Your library still can’t be opened.', { tone: 'danger' });
  });
  return (
    <RecoveryFrame>
      <ErrorState
        icon={DatabaseZap}
        title="Can’t open your library"
        message={MESSAGES[error.code] ?? MESSAGES.databaseUnreadable}
        onRetry={retry.run}
      >
        <Button label="Start a new library" variant="text" onPress={() => setIsConfirming(true)} />
      </ErrorState>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Start a new library?"
        message="Your videos are kept. Progress, lists, sources and settings start over, and the old library is set aside, not erased."
        confirmLabel="Start over"
        isDestructive
        onConfirm={onReset}
      />
    </RecoveryFrame>
  );
}
