import type { SwitcherCover } from '@/device/switcher-cover';

// A browser has no app switcher. The app's own cover still appears while the tab is hidden.
export const switcherCover: SwitcherCover = {
  blocksScreenshots: false,
  setEnabled: async () => undefined,
};
