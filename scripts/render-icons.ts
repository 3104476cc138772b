// Renders the PNG files of app/assets from LEAF_MARK_PATH.
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { LEAF_MARK_PATH } from '@/components/brand/leaf-mark';
import { CHROMIUM_FLAGS, findChromium } from './chromium';
import { APP_DIRECTORY } from './workspace';

const SIZE = 1024;
const LIGHT_ACCENT = '#0A7550';
const DARK_ACCENT = '#43D69B';
const ICON_MARK_SCALE = 0.7;
// Android may mask everything outside a central circle of 66/108 of the canvas.
const ADAPTIVE_MARK_SCALE = 0.47;

const DAWN_BACKGROUND = `
  <radialGradient id="dawn" cx="0.5" cy="1.15" r="1.3">
    <stop offset="0" stop-color="${DARK_ACCENT}" />
    <stop offset="0.5" stop-color="#1B9668" />
    <stop offset="1" stop-color="${LIGHT_ACCENT}" />
  </radialGradient>
  <rect width="${SIZE}" height="${SIZE}" fill="url(#dawn)" />`;

/** `scale` is the side of the mark's view box as a fraction of the canvas. */
function drawMark(color: string, scale: number): string {
  const side = SIZE * scale;
  const offset = (SIZE - side) / 2;
  return `
    <svg x="${offset}" y="${offset}" width="${side}" height="${side}" viewBox="0 0 24 24">
      <path d="${LEAF_MARK_PATH}" fill="${color}" fill-rule="evenodd" />
    </svg>`;
}

const IMAGES = {
  icon: DAWN_BACKGROUND + drawMark('white', ICON_MARK_SCALE),
  'icon-dark': drawMark(DARK_ACCENT, ICON_MARK_SCALE),
  'adaptive-icon-background': DAWN_BACKGROUND,
  'adaptive-icon-foreground': drawMark('white', ADAPTIVE_MARK_SCALE),
  'splash-light': drawMark(LIGHT_ACCENT, 1),
  'splash-dark': drawMark(DARK_ACCENT, 1),
};

async function renderImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium(), args: CHROMIUM_FLAGS });
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [name, content] of Object.entries(IMAGES)) {
    await page.setContent(
      `<body style="margin: 0"><svg width="${SIZE}" height="${SIZE}">${content}</svg></body>`,
    );
    const path = join(APP_DIRECTORY, 'assets', `${name}.png`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void renderImages();
