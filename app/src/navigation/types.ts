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
   * 'sheet' needs a SheetLayout as its root. A 'screen' above a sheet becomes 'full-screen' and has
   * no swipe back, so a sheet opens a 'screen' with `replace`.
   */
  presentation?: 'screen' | 'sheet' | 'full-screen';
}
