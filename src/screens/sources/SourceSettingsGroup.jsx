import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Folder from 'lucide-react-native/icons/folder';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { Button, ListGroup, ListRow, Sheet, TextField } from '../../components';
import { getFileName } from '../../domain/paths';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { describeConnectionError } from './sourceWording';

const MAX_LABEL_LENGTH = 60;

function RenameSheet({ source, isOpen, onClose }) {
  const { sources } = useServices();
  const [label, setLabel] = useState(source.label);
  const renaming = useMutation({
    mutationFn: () => sources.renameSource(source.id, label),
    onSuccess: onClose,
  });
  const errorMessage =
    renaming.error?.code === 'invalidLabel' ? 'Enter a name.' : 'Couldn’t save the name. Try again.';

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Rename source"
      footer={<Button label="Save" isLoading={renaming.isPending} onPress={() => renaming.mutate()} />}
    >
      <TextField
        label="Name"
        autoFocus
        enterKeyHint="done"
        maxLength={MAX_LABEL_LENGTH}
        value={label}
        error={renaming.isError ? errorMessage : undefined}
        onChangeText={setLabel}
        onSubmitEditing={() => renaming.mutate()}
      />
    </Sheet>
  );
}

/** The name, directory and sign-in of a source. */
export function SourceSettingsGroup({ source }) {
  const navigation = useNavigation();
  const { sources } = useServices();
  const [isRenaming, setIsRenaming] = useState(false);
  const openPicker = useAction(() => sources.openDraft(source.id), {
    errorMessage: describeConnectionError,
    onSuccess: () => navigation.navigate('DirectoryPicker', { path: '' }),
  });

  return (
    <>
      <ListGroup title="Settings">
        <ListRow icon={Pencil} title="Name" value={source.label} onPress={() => setIsRenaming(true)} />
        {source.category === 'device' ? null : (
          <ListRow
            icon={Folder}
            tint="blue"
            title="Folder"
            value={getFileName(source.rootDirectory) || 'All folders'}
            disabled={source.isPaused}
            onPress={() => openPicker.run()}
          />
        )}
        {source.category === 'server' ? (
          <ListRow
            icon={KeyRound}
            tint="teal"
            title="Address and sign-in"
            subtitle={source.config.url}
            onPress={() => navigation.navigate('ServerForm', { type: source.type, sourceId: source.id })}
          />
        ) : null}
      </ListGroup>
      <RenameSheet source={source} isOpen={isRenaming} onClose={() => setIsRenaming(false)} />
    </>
  );
}
