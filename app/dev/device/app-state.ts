import type { AppState } from '@/device/app-state';

const getState = () => (document.visibilityState === 'visible' ? 'active' : 'background');

export const appState: AppState = {
  getState,
  subscribe(listener) {
    const notifyListener = () => listener(getState());
    document.addEventListener('visibilitychange', notifyListener);
    return () => document.removeEventListener('visibilitychange', notifyListener);
  },
};
