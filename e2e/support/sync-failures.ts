import type { Page } from '@playwright/test';

/** Sends each pushed mood with a score out of range, so that the server rejects that row. */
export async function corruptPushedMoods(page: Page): Promise<void> {
  await page.route('**/sync', (route) =>
    route.continue({
      postData: route
        .request()
        .postData()
        ?.replace(/"score":\d/, '"score":9'),
    }),
  );
}

/** Answers each sync as a rate-limited server does. */
export async function refuseSyncs(page: Page): Promise<void> {
  await page.route('**/sync', (route) =>
    route.fulfill({
      status: 429,
      json: { code: 'rate_limited', message: 'Too many requests' },
    }),
  );
}
