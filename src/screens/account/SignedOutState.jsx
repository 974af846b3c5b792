import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';

import { EmptyState } from '../../components';
import { useSession } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';

const SIGNED_OUT = {
  icon: UserRound,
  title: 'Pick up on any device',
  message: 'You need an account only for sync and Kinora Pro. Your videos stay on your devices.',
};

const REVOKED = {
  icon: LogOut,
  title: 'You were signed out',
  message: 'This device is no longer linked. Your library and progress are still here.',
};

/** The state of a build without a backend. */
export function NotSetUpState() {
  return (
    <EmptyState
      icon={CloudOff}
      title="Sync isn’t set up"
      message="This version of Kinora has no accounts. Your library stays on this device."
    />
  );
}

/** What a screen that needs an account shows without one. */
export function SignedOutState() {
  const navigation = useNavigation();
  const { api } = useServices();
  const { wasRevoked } = useSession();
  if (!api.isConfigured) return <NotSetUpState />;
  return (
    <EmptyState
      {...(wasRevoked ? REVOKED : SIGNED_OUT)}
      actionLabel="Sign in"
      onAction={() => navigation.navigate('SignIn')}
    />
  );
}
