import { Screen } from '../../components';

export function OnboardingScreen() {
  return <Screen isTab title="Onboarding" />;
}
