import { Banner, ConfirmSheet, useToast } from '../../components';
import { useEntitlement } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';

/** Confirms the deletion of the account, saying what goes and what stays. */
export function DeleteAccountSheet({ isOpen, onClose }) {
  const { account } = useServices();
  const showToast = useToast();
  const { tier, familyShared } = useEntitlement();

  async function deleteAccount() {
    await account.deleteAccount();
    showToast('Your account was deleted.');
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      isDestructive
      title="Delete your account?"
      message="This erases your email address and everything synced from our server, and signs out all your devices. It can’t be undone. The videos, progress and lists on your devices stay."
      confirmLabel="Delete account"
      errorMessage="Couldn’t delete your account. Check your connection and try again."
      onConfirm={deleteAccount}
    >
      {tier === 'pro' && !familyShared ? (
        <Banner
          title="Pro ends for you and your family"
          message="If you pay through a store, cancel there too."
        />
      ) : null}
    </ConfirmSheet>
  );
}
