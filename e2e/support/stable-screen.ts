import type { Page } from '@playwright/test';

const STABLE_DURATION_MS = 250;
// A spinner or the breathing guide never stops moving.
const ANIMATION_TIMEOUT_MS = 2500;

/** Reanimated writes inline styles on every frame, so an unchanged DOM means that it has finished. */
export async function waitForStableScreen(page: Page): Promise<void> {
  await page.evaluate(
    async ([stableDurationMs, timeoutMs]) => {
      await document.fonts.ready;
      // Frames are counted as well as time, because a busy machine can stall between two of them.
      const startTime = performance.now();
      let changeTime = startTime;
      let stableFrameCount = 0;
      const observer = new MutationObserver(() => {
        changeTime = performance.now();
        stableFrameCount = 0;
      });
      observer.observe(document, { attributes: true, childList: true, subtree: true });
      while (
        performance.now() - startTime < timeoutMs &&
        (performance.now() - changeTime < stableDurationMs || stableFrameCount < 5)
      ) {
        await new Promise(requestAnimationFrame);
        stableFrameCount += 1;
      }
      observer.disconnect();
    },
    [STABLE_DURATION_MS, ANIMATION_TIMEOUT_MS] as const,
  );
}
