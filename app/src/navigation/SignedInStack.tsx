import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import { DeferWhileLocked } from '@/components/lock/DeferWhileLocked';
import { LockCover } from '@/components/lock/LockCover';
import { useColor } from '@/components/theme/colors';
import { MODULES } from '@/modules/list';
import { accountRoutes } from '@/screens/account/routes';
import { addRoutes } from '@/screens/add/routes';
import { careRoutes } from '@/screens/care/routes';
import { privacyRoutes } from '@/screens/privacy/routes';
import { reminderRoutes } from '@/screens/reminders/routes';
import { todayRoutes } from '@/screens/today/routes';
import { youRoutes } from '@/screens/you/routes';

import { RoleTabs } from './RoleTabs';
import type { StackParameters } from './types';

const Stack = createNativeStackNavigator<StackParameters>();

const ROUTES = [
  ...accountRoutes,
  ...addRoutes,
  ...careRoutes,
  ...privacyRoutes,
  ...reminderRoutes,
  ...todayRoutes,
  ...youRoutes,
  ...MODULES.flatMap((module) => module.routes),
];

const OPTIONS_BY_PRESENTATION = {
  // iOS 26 would otherwise take a drag across a chart or a slider for a swipe back.
  screen: { fullScreenGestureEnabled: false },
  sheet: {
    presentation: 'transparentModal',
    animation: 'fade',
    animationDuration: 180,
    contentStyle: { backgroundColor: 'transparent' },
  },
  'full-screen': { presentation: 'fullScreenModal' },
} satisfies Record<string, NativeStackNavigationOptions>;

export function SignedInStack() {
  const background = useColor('background');
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => (
          <DeferWhileLocked fallback={<LockCover />}>{children}</DeferWhileLocked>
        )}
      >
        <Stack.Screen name="Tabs" component={RoleTabs} />
        {ROUTES.map(({ name, component, presentation = 'screen' }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={OPTIONS_BY_PRESENTATION[presentation]}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
