import type { RouteDefinition } from '@/navigation/types';

import { labRoutes } from './labs/routes';

export const careRoutes: RouteDefinition[] = [...labRoutes];
