import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';

import { useLayout } from '../hooks/useLayout';
import { useSettings } from '../hooks/useSettings';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { useTheme } from '../theme';
import { AppOverlays } from './AppOverlays';
import { navigationRef } from './navigationRef';
import { STACK_ROUTES } from './routes';
import { renderPushedLayout, renderTabsLayout } from './screenLayouts';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

/** Makes `navigate('Tabs')` return to the existing tabs; by default it pushes a second set. */
function extendStackRouter(stackRouter) {
  return {
    getStateForAction(state, action, options) {
      const isTabsNavigation = action.type === 'NAVIGATE' && action.payload.name === 'Tabs';
      const routedAction = isTabsNavigation
        ? { ...action, payload: { ...action.payload, pop: true } }
        : action;
      return stackRouter.getStateForAction(state, routedAction, options);
    },
  };
}

function useNavigationTheme() {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background, primary: colors.accent },
  };
}

/** The root stack: Onboarding until it is finished, then the tabs and the screens above them. */
export function RootNavigator() {
  const theme = useNavigationTheme();
  const { hasRail } = useLayout();
  const hasOnboarded = useSettings((settings) => settings.hasOnboarded);
  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {/* Each screen draws its own rail, which a fade keeps still. */}
      <Stack.Navigator
        UNSTABLE_router={extendStackRouter}
        screenOptions={{ headerShown: false, animation: hasRail ? 'fade' : 'default' }}
      >
        {hasOnboarded ? (
          <Stack.Screen name="Tabs" component={TabNavigator} layout={renderTabsLayout} />
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        {STACK_ROUTES.map(({ isImmersive, ...route }) => (
          <Stack.Screen key={route.name} layout={isImmersive ? undefined : renderPushedLayout} {...route} />
        ))}
      </Stack.Navigator>
      <AppOverlays />
    </NavigationContainer>
  );
}
