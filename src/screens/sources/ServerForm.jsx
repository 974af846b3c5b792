import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { Button, DiscardChangesSheet, IconButton, Screen, TextField } from '../../components';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { ServerHelp } from './ServerHelp';
import { describeConnectionError } from './sourceWording';

const PLAIN_TEXT_PROPS = { autoCapitalize: 'none', autoCorrect: false };

/** @param {{ type: string, sourceId?: string, storedLogin: { address: string, username: string, hasPassword: boolean } }} props */
export function ServerForm({ type, sourceId, storedLogin }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const showToast = useToast();
  const { sources } = useServices();
  const [address, setAddress] = useState(storedLogin.address);
  const [username, setUsername] = useState(storedLogin.username);
  const [password, setPassword] = useState('');
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const usernameRef = useRef(null);
  const passwordRef = useRef(null);

  const connection = useMutation({
    gcTime: 0,
    async mutationFn() {
      const input = { address, username, password };
      if (sourceId) return sources.reconnectSource(sourceId, input);
      await sources.authorizeDraft(type, input);
      return 'needsDirectory';
    },
    onSuccess(result) {
      if (result !== 'needsDirectory') return;
      if (sourceId) showToast('Connected. Choose your folder at this address.');
      navigation.navigate('DirectoryPicker', { path: '' });
    },
  });
  const { data: outcome, error } = connection;

  // In an effect, so that the discard prompt has been lifted before the screen is left.
  useEffect(() => {
    if (outcome === 'connected') {
      showToast('Connected');
      navigation.goBack();
    }
  }, [outcome, navigation, showToast]);

  const submitForm = () => connection.mutate();
  const isLoginRejected = error?.code === 'authExpired';
  const isEdited = address !== storedLogin.address || username !== storedLogin.username || password !== '';

  return (
    <Screen
      title={sourceId ? 'Edit server' : 'WebDAV server'}
      footer={<Button label="Connect" isLoading={connection.isPending} onPress={submitForm} />}
    >
      <View className="gap-4">
        <TextField
          {...PLAIN_TEXT_PROPS}
          label="Address"
          placeholder="nas.local:5005"
          hint={sourceId ? 'Changing it keeps your library and progress.' : undefined}
          error={error && !isLoginRejected ? describeConnectionError(error) : undefined}
          inputMode="url"
          enterKeyHint="next"
          submitBehavior="submit"
          value={address}
          onChangeText={setAddress}
          onSubmitEditing={() => usernameRef.current.focus()}
        />
        <TextField
          {...PLAIN_TEXT_PROPS}
          ref={usernameRef}
          label="User name"
          autoComplete="username"
          enterKeyHint="next"
          submitBehavior="submit"
          value={username}
          onChangeText={setUsername}
          onSubmitEditing={() => passwordRef.current.focus()}
        />
        <TextField
          {...PLAIN_TEXT_PROPS}
          ref={passwordRef}
          label="Password"
          placeholder={storedLogin.hasPassword ? 'Unchanged' : undefined}
          hint="Kept in this device’s secure storage."
          error={isLoginRejected ? describeConnectionError(error) : undefined}
          autoComplete="current-password"
          enterKeyHint="go"
          secureTextEntry={!isPasswordShown}
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={submitForm}
          trailing={
            <IconButton
              icon={isPasswordShown ? EyeOff : Eye}
              label={isPasswordShown ? 'Hide password' : 'Show password'}
              variant="plain"
              onPress={() => setIsPasswordShown(!isPasswordShown)}
            />
          }
        />
      </View>
      <ServerHelp />
      <DiscardChangesSheet hasChanges={isEdited && isFocused && outcome !== 'connected'} />
    </Screen>
  );
}
