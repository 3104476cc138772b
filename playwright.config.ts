import { randomBytes } from 'node:crypto';
import { defineConfig } from '@playwright/test';
import {
  API_PORT,
  API_URL,
  APP_API_HOST,
  PREVIEW_URL,
  SCREENSHOT_FONT_SCALE,
  SCREENSHOT_WIDTH,
  TIME_ZONE,
} from './e2e/support/environment';
import { CHROMIUM_FLAGS, findChromium } from './scripts/chromium';

// Tests and the sample year then use the same calendar day as the app.
process.env.TZ = TIME_ZONE;

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost:5432');
databaseUrl.pathname = `/dayleaf_e2e_${randomBytes(6).toString('hex')}`;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A worker keeps about one core busy.
  workers: process.env.CI ? '100%' : 1,
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        ...CHROMIUM_FLAGS,
        `--host-resolver-rules=MAP ${APP_API_HOST} 127.0.0.1:${API_PORT}, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1`,
      ],
    },
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testMatch: '*.spec.ts',
      // Playwright would wait a second for each sheet to slide in.
      use: { reducedMotion: 'reduce' },
    },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      timeout: 180_000,
      use: {
        viewport: { width: SCREENSHOT_WIDTH, height: 844 },
        deviceScaleFactor: 2,
        storageState: {
          cookies: [],
          origins: [
            {
              origin: PREVIEW_URL,
              localStorage: [{ name: 'dev.fontScale', value: String(SCREENSHOT_FONT_SCALE) }],
            },
          ],
        },
      },
    },
  ],
  webServer: [
    {
      name: 'api',
      command: `exec bash ../e2e/support/serve-api.sh --host 127.0.0.1 --port ${API_PORT} --preview-url ${PREVIEW_URL}`,
      cwd: 'server',
      env: { DATABASE_URL: databaseUrl.href },
      url: `${API_URL}/health`,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
    },
    {
      name: 'preview',
      command: 'npx tsx e2e/support/serve-preview.ts',
      url: PREVIEW_URL,
      timeout: 600_000,
    },
  ],
});
