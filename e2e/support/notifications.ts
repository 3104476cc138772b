import type { Page } from '@playwright/test';

import type { NotificationRequest } from '@/device/notifications';

/** Returns the pending notifications of the preview's stand-in. */
export function listNotifications(page: Page): Promise<NotificationRequest[]> {
  return page.evaluate(() =>
    Object.values(JSON.parse(localStorage.getItem('dev.notifications.scheduled') ?? '{}')),
  );
}

export async function denyNotifications(page: Page): Promise<void> {
  await page.addInitScript(() => localStorage.setItem('dev.notifications.answer', 'denied'));
}
