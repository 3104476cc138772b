import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';

import type { AppNavigation, RouteName, RouteParameters, StackParameters } from './types';

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

export function useRouteParameters<Name extends RouteName>(): RouteParameters[Name] {
  return useRoute<RouteProp<StackParameters, Name>>().params as RouteParameters[Name];
}
