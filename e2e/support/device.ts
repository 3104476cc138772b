import type { Page } from '@playwright/test';
import { pressButton } from './screen';

/** Makes the app fetch as it does on returning from the background. */
export async function enterForeground(page: Page): Promise<void> {
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** The preview reads a hidden tab as the app's background state. */
export async function setAppState(page: Page, state: 'active' | 'background'): Promise<void> {
  await page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    state === 'active' ? 'visible' : 'hidden',
  );
}

/** Returns the store and the keychain, which the preview's stand-ins keep in localStorage. */
export function readStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** Makes every later write fail, as on a phone whose storage is full. */
export async function refuseStorageWrites(page: Page): Promise<void> {
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The quota is exceeded', 'QuotaExceededError');
    };
  });
}

/** Presses `buttonName`, and answers the file picker that it opens with `file`. */
export async function pickFile(
  page: Page,
  buttonName: string | RegExp,
  file: { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await chooser).setFiles(file);
}
