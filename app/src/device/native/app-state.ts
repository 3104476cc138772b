import { AppState as NativeAppState, type AppStateStatus } from 'react-native';
import type { AppState, AppStateName } from '../app-state';

function toStateName(status: AppStateStatus): AppStateName {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const appState: AppState = {
  getState: () => toStateName(NativeAppState.currentState),
  subscribe(listener) {
    const subscription = NativeAppState.addEventListener('change', (status) =>
      listener(toStateName(status)),
    );
    return () => subscription.remove();
  },
};
