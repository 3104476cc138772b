import type { Page } from '@playwright/test';

/** Sets the preview camera's outcome and speed. A `speed` of 100 finishes at once, and 0 pauses. */
export async function setPulseCamera(page: Page, scenario: string, speed = 100): Promise<void> {
  await page.evaluate(
    (settings) => {
      localStorage.setItem('dev.pulseCamera.scenario', settings.scenario);
      localStorage.setItem('dev.pulseCamera.speed', String(settings.speed));
    },
    { scenario, speed },
  );
}
