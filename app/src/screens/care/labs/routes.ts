import type { RouteDefinition } from '@/navigation/types';

export const labRoutes: RouteDefinition[] = [];
