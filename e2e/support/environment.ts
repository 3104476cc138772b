export const API_PORT = Number(process.env.E2E_PORT ?? 8100);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

/**
 * The API host that the export inlines. Metro's cache ignores a changed EXPO_PUBLIC_API_URL, so the
 * host is the same for every run, and Chromium's resolver maps it to API_PORT.
 */
export const APP_API_HOST = 'api.localhost';

// West of UTC, so that code which reads a local day as a UTC day fails its tests.
export const TIME_ZONE = 'America/New_York';

export const SCREENSHOT_WIDTH = Number(process.env.SCREENSHOT_WIDTH ?? 390);
export const SCREENSHOT_FONT_SCALE = Number(process.env.SCREENSHOT_FONT_SCALE ?? 1);
