import { createContext, use, useMemo } from 'react';

import { useProfile } from '@/stores/profile';
import { useHasRecords } from '@/stores/records';

import type { TrackingModule } from './types';

export type { MoodFactor, TrackingModule } from './types';

// The list imports the screens, so screens read it from this context to avoid an import cycle.
export const ModulesContext = createContext<TrackingModule[]>([]);

export function useModules(): TrackingModule[] {
  return use(ModulesContext);
}

export function useEnabledModules(): TrackingModule[] {
  const modules = useModules();
  const enabledIds = useProfile().modules;
  return useMemo(() => modules.filter(({ id }) => enabledIds.includes(id)), [modules, enabledIds]);
}

/** True until an enabled module has an entry. */
export function useIsFirstUse(): boolean {
  const modules = useEnabledModules();
  const entities = useMemo(() => modules.flatMap((module) => module.entities), [modules]);
  return !useHasRecords(entities);
}
