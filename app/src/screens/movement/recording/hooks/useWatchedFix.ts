import { useEffect, useState } from 'react';

import type { Fix } from '@/lib/run/fix';
import { useDevice } from '@/stores/device';

/** Returns the last fix that arrived while `isEnabled`. Such a fix is never stored. */
export function useWatchedFix(isEnabled: boolean): Fix | null {
  const { location } = useDevice();
  const [fix, setFix] = useState<Fix | null>(null);
  useEffect(() => (isEnabled ? location.watchPosition(setFix) : undefined), [isEnabled, location]);
  return fix;
}
