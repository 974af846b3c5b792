import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, TextField } from '../../../components';
import { parseEmail } from '../../../domain/account/signInInput';
import { useServices } from '../../../hooks/useServices';
import { describeAccountError } from '../accountWording';

/** Takes an address, has a code mailed to it, and then calls `onCodeSent(email)`. `children` go above the button. */
export function EmailForm({ onCodeSent, children }) {
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);
  const request = useMutation({
    mutationFn: useServices().signIn.requestCode,
    onError: (error) => setErrorMessage(describeAccountError(error)),
  });

  function changeText(newText) {
    setText(newText);
    setErrorMessage(null);
  }

  function submitEmail() {
    if (request.isPending) return;
    const email = parseEmail(text);
    setErrorMessage(email ? null : 'Enter an email address, like name@example.com.');
    if (email) request.mutate(email, { onSuccess: () => onCodeSent(email) });
  }

  return (
    <View className="gap-3">
      <TextField
        label="Email"
        placeholder="name@example.com"
        value={text}
        error={errorMessage}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={changeText}
        onSubmitEditing={submitEmail}
      />
      {children}
      <Button label="Email me a code" isLoading={request.isPending} onPress={submitEmail} />
    </View>
  );
}
