import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useUniwind } from 'uniwind';

import { useColor } from './colors';

/** Matches the status bar and the native root view to the theme. */
export function SystemBars() {
  const { theme } = useUniwind();
  const background = useColor('background');
  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);
  return <StatusBar style={theme === 'dark' ? 'light' : 'dark'} />;
}
