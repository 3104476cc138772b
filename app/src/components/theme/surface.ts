import { createContext, use } from 'react';

/** True inside a card or a sheet. */
export const IsOnSurfaceContext = createContext(false);

/** Returns the class that sets a field, chip or button apart from what is behind it. */
export function useControlBackground(): string {
  return use(IsOnSurfaceContext) ? 'bg-inset' : 'bg-surface';
}
