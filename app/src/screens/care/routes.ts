import type { RouteDefinition } from '@/navigation/types';

import { consoleRoutes } from './console/routes';
import { consultationRoutes } from './consultations/routes';
import { labRoutes } from './labs/routes';

export const careRoutes: RouteDefinition[] = [
  ...consoleRoutes,
  ...consultationRoutes,
  ...labRoutes,
];
