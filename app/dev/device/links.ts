import type { Links } from '@/device/links';

/** Removes the fragment from the address bar, so that a reload does not deliver it again. */
function consumeUrl(): string | null {
  const { href, hash, pathname, search } = window.location;
  if (!hash) return null;
  window.history.replaceState(null, '', pathname + search);
  return href;
}

const initialUrl = consumeUrl();

export const links: Links = {
  getInitialUrl: async () => initialUrl,
  subscribe(listener) {
    // One event serves every subscriber, although the first one clears the address bar.
    const notifyListener = (event: HashChangeEvent) => {
      consumeUrl();
      listener(event.newURL);
    };
    window.addEventListener('hashchange', notifyListener);
    return () => window.removeEventListener('hashchange', notifyListener);
  },
  openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  openSettings: async () => console.info('A phone opens the system settings here.'),
};
