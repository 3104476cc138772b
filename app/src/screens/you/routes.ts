import type { RouteDefinition } from '@/navigation/types';

import { AboutScreen } from './About.screen';
import { ModulesScreen } from './Modules.screen';
import { ProfileSheet } from './Profile.sheet';
import { SettingsScreen } from './Settings.screen';

declare module '@/navigation/types' {
  interface RouteParameters {
    About: undefined;
    Modules: undefined;
    Profile: undefined;
    Settings: undefined;
  }
}

export const youRoutes: RouteDefinition[] = [
  { name: 'About', component: AboutScreen },
  { name: 'Modules', component: ModulesScreen },
  { name: 'Profile', component: ProfileSheet, presentation: 'sheet' },
  { name: 'Settings', component: SettingsScreen },
];
