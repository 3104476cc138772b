/** `inactive` is iOS only: the app is visible but receives no input, as in the app switcher. */
export type AppStateName = 'active' | 'inactive' | 'background';

export interface AppState {
  getState(): AppStateName;
  subscribe(listener: (state: AppStateName) => void): () => void;
}
