import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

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

import { getScreenOptions } from './screen-options';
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

function getPresentation({ name }: { name: string }) {
  return ROUTES.find((route) => route.name === name)?.presentation ?? 'screen';
}

export function SignedInStack({ rootScreen }: { rootScreen: ComponentType }) {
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
        <Stack.Screen name="Tabs" component={rootScreen} />
        {ROUTES.map(({ name, component }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={({ navigation, route }) => {
              const { routes } = navigation.getState();
              const index = routes.findIndex(({ key }) => key === route.key);
              return getScreenOptions([...routes.slice(0, index), route].map(getPresentation));
            }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
