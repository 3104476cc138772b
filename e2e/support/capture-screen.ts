import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../scripts/workspace';
import { findAccessibilityViolations } from './accessibility';
import { SCREENSHOT_FONT_SCALE, SCREENSHOT_WIDTH } from './environment';
import { findLayoutFaults } from './layout-faults';
import { waitForStableScreen } from './stable-screen';

const SIZE_NAME = `${SCREENSHOT_WIDTH}x${SCREENSHOT_FONT_SCALE}`;
const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'screenshots', SIZE_NAME);
// The theme and the accessibility tree do not depend on the size, so other sizes check layout only.
const IS_DEFAULT_SIZE = SIZE_NAME === '390x1';
const COLOR_SCHEMES = IS_DEFAULT_SIZE ? (['dark', 'light'] as const) : (['light'] as const);

interface CaptureOptions {
  /** Makes the viewport as tall as the scrolling content. */
  fullHeight?: boolean;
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

/**
 * Saves <name>.light.png and .dark.png under screenshots/. A layout fault, or a serious or critical
 * axe finding, fails the test at its end, so that the remaining screens are still captured.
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
    await page.screenshot({ path: join(OUTPUT_DIRECTORY, fileName) });
    if (!IS_DEFAULT_SIZE) continue;
    expect.soft(await findAccessibilityViolations(page), `axe findings in ${fileName}`).toEqual([]);
  }
  expect.soft(await findLayoutFaults(page), `layout faults in ${name}`).toEqual([]);
  if (fullHeight) await page.setViewportSize(viewport);
}
