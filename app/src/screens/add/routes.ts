import type { RouteDefinition } from '@/navigation/types';

import { AddSheet } from './Add.sheet';

declare module '@/navigation/types' {
  interface RouteParameters {
    Add: undefined;
  }
}

export const addRoutes: RouteDefinition[] = [
  { name: 'Add', component: AddSheet, presentation: 'sheet' },
];
