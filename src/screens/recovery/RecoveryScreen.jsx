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
  databaseUnreadable: 'Your library couldn’t be read. Your videos are still here. Try again.',
  insufficientSpace:
    'This device is out of storage. Your library and progress are safe. Free up some space, then try again.',
};

/** After any other error the library is intact, and a reset would discard it for nothing. */
const RESETTABLE_ERROR_CODES = ['databaseKeyMissing', 'databaseTooNew', 'databaseUnreadable'];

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
        {RESETTABLE_ERROR_CODES.includes(error.code) ? (
          <Button label="Start a new library" variant="text" onPress={() => setIsConfirming(true)} />
        ) : null}
      </ErrorState>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Start a new library?"
        message="Videos that you imported or uploaded are kept, and nothing changes in your folders or on your servers. Downloads and posters you picked are deleted. Progress, lists, sources and settings start over; a backup or sync can bring them back."
        confirmLabel="Start over"
        isDestructive
        onConfirm={onReset}
      />
    </RecoveryFrame>
  );
}
