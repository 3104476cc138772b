import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { AppLockService, LockStatus } from '@/services/app-lock/app-lock.service';
import { isCoverEnabled } from '@/services/app-lock/settings';
import { useDevice } from './device';
import { useServices } from './services';
import { useAccountValueStore } from './values';

export function useAppLock(): AppLockService {
  return useServices().appLock;
}

export function useLockStatus(): LockStatus {
  return useStore(useAppLock().status);
}

export function useIsCoverEnabled(): boolean {
  const values = useAccountValueStore();
  const { switcherCover } = useDevice();
  return useSyncExternalStore(values.subscribe, () => isCoverEnabled(values, switcherCover));
}
