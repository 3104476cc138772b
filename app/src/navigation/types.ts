import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** Each route's parameters. A feature adds its own by declaration merging, in its routes.ts. */
export interface RouteParameters {
  Tabs: undefined;
}

export type RouteName = keyof RouteParameters;

// React Navigation needs a type alias, because an interface has no implicit index signature.
export type StackParameters = { [Name in RouteName]: RouteParameters[Name] };

export type AppNavigation = NativeStackNavigationProp<StackParameters>;

export interface RouteDefinition {
  name: RouteName;
  component: ComponentType;
  /**
   * 'sheet' needs a SheetLayout as its root. iOS shows a screen pushed from a sheet as a modal, so
   * a sheet opens a 'screen' with `replace`, and pushes only a 'sheet' or a 'full-screen' route.
   */
  presentation?: 'screen' | 'sheet' | 'full-screen';
}
