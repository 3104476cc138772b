import { setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '../clipboard';

export const clipboard: Clipboard = {
  async copyText(text) {
    if (!(await setStringAsync(text))) throw new Error('setStringAsync returned false');
  },
};
