import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's back button outside a navigator. A null `onBack` keeps the default. */
export function useHardwareBack(onBack: (() => void) | null): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
