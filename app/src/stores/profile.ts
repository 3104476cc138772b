import type { EntityData } from '@/services/records/entities';

import { useRecord } from './records';

export type Profile = EntityData<'profile'>;

export const PROFILE_ID = 'profile';

/** Returns null until onboarding has finished. */
export function useOptionalProfile(): Profile | null {
  return useRecord('profile', PROFILE_ID)?.data ?? null;
}

export function useProfile(): Profile {
  const profile = useOptionalProfile();
  if (!profile) throw new Error('useProfile was called before the profile record exists');
  return profile;
}
