import type { RouteDefinition } from '@/navigation/types';

import { SyncStatusScreen } from './SyncStatus.screen';

declare module '@/navigation/types' {
  interface RouteParameters {
    SyncStatus: undefined;
  }
}

export const todayRoutes: RouteDefinition[] = [{ name: 'SyncStatus', component: SyncStatusScreen }];
