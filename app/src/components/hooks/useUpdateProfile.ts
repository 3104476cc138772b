import { type Profile, PROFILE_ID, useProfile } from '@/stores/profile';

import { useRecordActions } from './useRecordActions';

/** Returns a function that saves `changes` to the profile and reports whether it succeeded. */
export function useUpdateProfile(): (changes: Partial<Profile>) => boolean {
  const profile = useProfile();
  const { saveRecord } = useRecordActions();
  return (changes) => saveRecord('profile', PROFILE_ID, { ...profile, ...changes });
}
