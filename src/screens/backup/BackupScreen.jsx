import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { Banner, Button, Screen, Text } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { BackupContents } from './BackupContents';
import { RestoreSheet } from './RestoreSheet';

const TOO_LARGE_MESSAGE = 'A backup can be at most 256 MB.';

const REFUSALS = {
  notBackup: 'This file is not a Kinora backup.',
  backupDamaged: 'This backup is damaged.',
  backupTooNew: 'This backup is from a newer version. Update Kinora first.',
  backupTooLarge: TOO_LARGE_MESSAGE,
};

/** The route `Backup`. */
export function BackupScreen() {
  const { backup } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasRestoredSources, setHasRestoredSources] = useState(false);
  const picking = useMutation({
    mutationFn: backup.pickBackup,
    onSuccess: (picked) => setIsConfirming(picked !== null),
  });
  const exporting = useAction(backup.exportBackup, {
    errorMessage: ({ code }) =>
      code === 'backupTooLarge'
        ? TOO_LARGE_MESSAGE
        : 'Couldn’t create the backup. Free up some space and try again.',
  });

  async function restoreBackup() {
    await backup.restoreBackup(picking.data.content);
    setHasRestoredSources(picking.data.content.sources.length > 0);
    showToast('Backup restored', { tone: 'success' });
  }

  return (
    <Screen
      title="Backup"
      footer={
        <>
          <Button
            label="Export a backup"
            icon={Share}
            isLoading={exporting.isPending}
            onPress={() => exporting.run()}
          />
          <Button
            label="Restore from a file"
            icon={ArchiveRestore}
            variant="secondary"
            isLoading={picking.isPending}
            onPress={() => picking.mutate()}
          />
        </>
      }
    >
      {picking.isError ? (
        <Banner
          tone="danger"
          title={REFUSALS[picking.error.code] ?? 'Couldn’t open that file.'}
          message="Nothing was changed."
        />
      ) : null}
      {hasRestoredSources ? (
        <Banner
          tone="info"
          title="Reconnect your sources"
          message="Their passwords are not in the backup."
          actionLabel="Open Sources"
          onAction={() => navigation.navigate('Tabs', { screen: 'Sources' })}
        />
      ) : null}
      <Text color="muted">
        Keep everything you’ve done in Kinora in one file, and bring it to a new phone. No account needed.
      </Text>
      <BackupContents />
      {picking.data ? (
        <RestoreSheet
          backup={picking.data}
          isOpen={isConfirming}
          onClose={() => setIsConfirming(false)}
          onConfirm={restoreBackup}
        />
      ) : null}
    </Screen>
  );
}
