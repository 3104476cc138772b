import { openAuthSessionAsync } from 'expo-web-browser';
import type { Checkout } from '../checkout';

const RETURN_URL = 'dayleaf://payment';

export const checkout: Checkout = {
  returnUrl: RETURN_URL,
  async openPage(url) {
    // Without an ephemeral session, iOS first asks whether the app may use the site "to sign in".
    await openAuthSessionAsync(url, RETURN_URL, { preferEphemeralSession: true });
  },
};
