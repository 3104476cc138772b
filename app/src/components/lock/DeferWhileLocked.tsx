import { type ReactNode, useState } from 'react';

import { useLockStatus } from '@/stores/app-lock';

interface DeferWhileLockedProps {
  children: ReactNode;
  fallback?: ReactNode;
}

/**
 * Delays the first mount of `children` until the app is open, and then keeps them mounted. A native
 * modal needs it, because one that is presented after the lock is drawn above the lock.
 */
export function DeferWhileLocked({ children, fallback = null }: DeferWhileLockedProps) {
  const isOpen = useLockStatus() === 'open';
  const [hasBeenOpen, setHasBeenOpen] = useState(isOpen);
  if (isOpen && !hasBeenOpen) setHasBeenOpen(true);
  return hasBeenOpen ? children : fallback;
}
