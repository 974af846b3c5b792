import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, Icon } from '../../../components';
import { CODE_LENGTH } from '../../../domain/account/signInInput';
import { useServices } from '../../../hooks/useServices';
import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';
import { SignInFrame } from './SignInFrame';
import { UnlinkSheet } from './UnlinkSheet';
import { useSignInAttempt } from './useSignInAttempt';

/** The route `SignInCode { email, syncEnabled }`, above `SignIn`. The sixth digit submits the code. */
export function SignInCodeScreen({ navigation, route }) {
  const { email, syncEnabled } = route.params;
  const { signIn } = useServices();
  const [code, setCode] = useState('');
  const attempt = useSignInAttempt({
    signInWith: signIn.signInWithCode,
    syncEnabled,
    onSignedIn: () => navigation.pop(2),
    // Reaching the device limit has used up the code.
    onAbandoned: navigation.goBack,
  });

  function changeCode(newCode) {
    if (attempt.isPending || newCode === code) return;
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) attempt.start({ email, code: newCode });
    else attempt.reset();
  }

  return (
    <SignInFrame
      emblem={<Icon icon={Mail} size={34} color="white" strokeWidth={1.75} />}
      headline="Check your email"
      message={`Within 10 minutes, enter the code that we sent to ${email}`}
    >
      <CodeField label="Six-digit code" value={code} error={attempt.errorMessage} onChange={changeCode} />
      <View className="gap-2">
        <Button
          label="Sign in"
          disabled={code.length < CODE_LENGTH}
          isLoading={attempt.isPending}
          onPress={() => attempt.start({ email, code })}
        />
        <ResendButton email={email} onSent={() => changeCode('')} />
      </View>
      {attempt.unlinkSheet ? <UnlinkSheet {...attempt.unlinkSheet} /> : null}
    </SignInFrame>
  );
}
