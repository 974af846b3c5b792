import { ConfirmSheet } from './ConfirmSheet';

/** Confirms the deletion of `subject`, such as a quoted name or "3 titles", and says what is kept. */
export function DeleteSheet({ subject, ...confirmProps }) {
  return (
    <ConfirmSheet
      title={`Delete ${subject}?`}
      message="Kinora’s copy is deleted from this device. Originals in Files, Photos, the cloud or on a server are kept, and so are your progress and lists in case you add it again."
      confirmLabel="Delete"
      errorMessage="Couldn’t delete. Try again."
      isDestructive
      {...confirmProps}
    />
  );
}
