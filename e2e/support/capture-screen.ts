import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../scripts/workspace';

const COLOR_SCHEMES = ['dark', 'light'] as const;
const STABLE_DURATION_MS = 250;
// A spinner or the breathing guide never stops moving.
const ANIMATION_TIMEOUT_MS = 2500;

interface CaptureOptions {
  /** Makes the viewport as tall as the scrolling content. */
  fullHeight?: boolean;
}

/** Reanimated writes inline styles on every frame, so an unchanged DOM means that it has finished. */
async function waitForStableScreen(page: Page): Promise<void> {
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

/** Returns the largest vertical overflow, in points, among the scroll views in the viewport. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const overflows = [...document.querySelectorAll('div')]
      .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
      .filter((element) => element.getBoundingClientRect().top < window.innerHeight)
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/**
 * Saves screenshots/<name>.light.png and .dark.png. A serious or critical axe finding fails the test
 * at its end, so that the remaining screens are still captured.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { fullHeight = false }: CaptureOptions = {},
): Promise<void> {
  const viewport = page.viewportSize()!;
  if (fullHeight) {
    await waitForStableScreen(page);
    const height = viewport.height + (await measureOverflow(page));
    await page.setViewportSize({ ...viewport, height });
  }
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await waitForStableScreen(page);
    const fileName = `${name}.${colorScheme}.png`;
    await page.screenshot({ path: join(ROOT_DIRECTORY, 'screenshots', fileName) });
    expect.soft(await findAccessibilityViolations(page), `axe findings in ${fileName}`).toEqual([]);
  }
  if (fullHeight) await page.setViewportSize(viewport);
}
