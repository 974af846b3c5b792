import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Button, Card, Text, TextField, useToast } from '../../../components';
import { parseInviteCode } from '../../../domain/account/signInInput';
import { useServices } from '../../../hooks/useServices';
import { describeAccountError } from '../accountWording';

/** Joins a family with an invitation code. */
export function JoinForm() {
  const showToast = useToast();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);
  const join = useMutation({
    mutationFn: useServices().family.joinFamily,
    onSuccess: () => showToast('You joined the family. Pro is on.'),
    onError: (error) => setErrorMessage(describeAccountError(error)),
  });

  function changeText(newText) {
    setText(newText);
    setErrorMessage(null);
  }

  function submit() {
    const code = parseInviteCode(text);
    if (code) join.mutate(code);
    else setErrorMessage('A code has ten letters and digits, like ABCDE-23456.');
  }

  return (
    <Card className="gap-3 p-4">
      <Text role="heading" aria-level={2} variant="heading">
        Have an invitation?
      </Text>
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
        onSubmitEditing={submit}
      />
      <Button label="Join family" variant="tinted" isLoading={join.isPending} onPress={submit} />
    </Card>
  );
}
