import { PaywallScreen } from './paywall/PaywallScreen';

export const accountRoutes = [
  {
    name: 'Paywall',
    component: PaywallScreen,
    isImmersive: true,
    options: { animation: 'slide_from_bottom' },
  },
];
