import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';

import { Banner, Button, Card, Logo, Screen, SwitchRow } from '../../../components';
import { useServices } from '../../../hooks/useServices';
import { NotSetUpState } from '../SignedOutState';
import { EmailForm } from './EmailForm';
import { ProviderButtons } from './ProviderButtons';
import { SignInFrame } from './SignInFrame';
import { UnlinkSheet } from './UnlinkSheet';
import { useSignInAttempt } from './useSignInAttempt';

/** The route `SignIn`. It returns to the screen that opened it once the viewer is signed in. */
export function SignInScreen({ navigation }) {
  const { api, signIn } = useServices();
  const [syncEnabled, setSyncEnabled] = useState(true);
  const attempt = useSignInAttempt({
    signInWith: signIn.signInWithProvider,
    syncEnabled,
    onSignedIn: navigation.goBack,
  });

  if (!api.isConfigured) {
    return (
      <Screen title="Sign in">
        <NotSetUpState />
      </Screen>
    );
  }
  return (
    <SignInFrame
      emblem={<Logo size={38} color="white" />}
      headline="Pick up on any device"
      message="No password needed. If you’re new, this creates your account."
    >
      <EmailForm onCodeSent={(email) => navigation.navigate('SignInCode', { email, syncEnabled })}>
        <Card>
          <SwitchRow
            icon={RefreshCw}
            tint="teal"
            title="Sync"
            subtitle="Your watchlist, and with Pro your progress"
            value={syncEnabled}
            onChange={setSyncEnabled}
          />
        </Card>
      </EmailForm>
      <ProviderButtons isPending={attempt.isPending} onSelect={(provider) => attempt.start({ provider })} />
      {attempt.errorMessage ? <Banner tone="danger" title={attempt.errorMessage} /> : null}
      <Button
        label="How your data is kept"
        variant="text"
        size="small"
        className="-mt-2 self-center"
        onPress={() => navigation.navigate('Privacy')}
      />
      {attempt.unlinkSheet ? <UnlinkSheet {...attempt.unlinkSheet} /> : null}
    </SignInFrame>
  );
}
