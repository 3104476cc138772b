import { useLayoutEffect } from 'react';
import { Uniwind } from 'uniwind';

/** Applies `theme` while the calling component is mounted. */
export function useThemePreference(theme: 'system' | 'light' | 'dark'): void {
  useLayoutEffect(() => {
    Uniwind.setTheme(theme);
    return () => Uniwind.setTheme('system');
  }, [theme]);
}
