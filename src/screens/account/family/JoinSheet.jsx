import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Button, Sheet, Text, TextField, useToast } from '../../../components';
import { parseInviteCode } from '../../../domain/account/signInInput';
import { useServices } from '../../../hooks/useServices';
import { describeAccountError } from '../accountWording';

/** Joins a family with an invitation code, which stays in the field if the sheet is closed. */
export function JoinSheet({ isOpen, onClose }) {
  const showToast = useToast();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);
  const join = useMutation({
    mutationFn: useServices().family.joinFamily,
    onSuccess() {
      onClose();
      setText('');
      showToast('You joined the family. Pro is on.');
    },
    onError: (error) => setErrorMessage(describeAccountError(error)),
  });

  function changeText(newText) {
    setText(newText);
    setErrorMessage(null);
  }

  function submitCode() {
    if (join.isPending) return;
    const code = parseInviteCode(text);
    if (code) join.mutate(code);
    else setErrorMessage('A code has ten letters and digits, like ABCDE-23456.');
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Join a family"
      footer={<Button label="Join" isLoading={join.isPending} onPress={submitCode} />}
    >
      <Text color="muted">Enter the code that the subscriber sent you.</Text>
      <TextField
        label="Invitation code"
        placeholder="ABCDE-23456"
        value={text}
        error={errorMessage}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={changeText}
        onSubmitEditing={submitCode}
      />
    </Sheet>
  );
}
