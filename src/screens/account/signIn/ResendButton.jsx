import { useState } from 'react';

import { Button, Text, useToast } from '../../../components';
import { useNow } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { describeAccountError } from '../accountWording';

/** A new code cancels the last, so one that is still on its way gets this long to arrive. */
const RESEND_DELAY_SEC = 30;

/** Counts down, and then offers to mail a new code. */
export function ResendButton({ email, onSent }) {
  const { signIn, clock } = useServices();
  const showToast = useToast();
  const [sentAt, setSentAt] = useState(clock.now);
  const elapsedSec = Math.max(0, Math.floor((useNow(1000) - sentAt) / 1000));
  const resend = useAction(() => signIn.requestCode(email), {
    errorMessage: describeAccountError,
    onSuccess() {
      setSentAt(clock.now());
      showToast('A new code is on its way.');
      onSent();
    },
  });

  if (elapsedSec < RESEND_DELAY_SEC) {
    return (
      <Text variant="secondary" color="muted" isTabular className="py-3 text-center">
        Send a new code in {RESEND_DELAY_SEC - elapsedSec} s
      </Text>
    );
  }
  return (
    <Button
      label="Send a new code"
      variant="text"
      size="small"
      isLoading={resend.isPending}
      onPress={resend.run}
    />
  );
}
