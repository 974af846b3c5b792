import { AccountScreen } from './AccountScreen';
import { DevicesScreen } from './DevicesScreen';
import { FamilyScreen } from './family/FamilyScreen';
import { PaywallScreen } from './paywall/PaywallScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { SignInCodeScreen } from './signIn/SignInCodeScreen';
import { SignInScreen } from './signIn/SignInScreen';

export const accountRoutes = [
  { name: 'Account', component: AccountScreen },
  { name: 'SignIn', component: SignInScreen },
  { name: 'SignInCode', component: SignInCodeScreen },
  { name: 'Devices', component: DevicesScreen },
  { name: 'Family', component: FamilyScreen },
  { name: 'Privacy', component: PrivacyScreen },
  {
    name: 'Paywall',
    component: PaywallScreen,
    isImmersive: true,
    options: { animation: 'slide_from_bottom' },
  },
];
