/** The platform's protection of the app's picture in the app switcher. */
export interface SwitcherCover {
  /** True on Android, where one window flag controls both. */
  blocksScreenshots: boolean;
  setEnabled(isEnabled: boolean): Promise<void>;
}
