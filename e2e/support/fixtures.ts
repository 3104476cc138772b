import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { createEmailAddress } from './api';
import { APP_API_HOST } from './environment';

const HARMLESS_ERRORS = [
  /status of 404 .*\/favicon\.ico$/,
  // Chromium logs every refused or offline request, even one that the app handles.
  new RegExp(`^Failed to load resource: (net::|.* status of 4\\d\\d).* http://${APP_API_HOST}/`),
  new RegExp(`^WebSocket connection to 'ws://${APP_API_HOST}/chat' failed: .*net::`),
];

class ErrorLog {
  private readonly messages: string[] = [];
  private readonly allowedPatterns = [...HARMLESS_ERRORS];

  watchContext(context: BrowserContext): void {
    context.on('weberror', (webError) => {
      const error = webError.error();
      this.messages.push(error.stack || error.message);
    });
    context.on('console', (message) => {
      if (message.type() !== 'error') return;
      this.messages.push(`${message.text()} ${message.location().url}`);
    });
  }

  allowPattern(pattern: RegExp): void {
    this.allowedPatterns.push(pattern);
  }

  getUnexpectedMessages(): string[] {
    return this.messages.filter(
      (message) => !this.allowedPatterns.some((pattern) => pattern.test(message)),
    );
  }
}

interface Fixtures {
  errorLog: ErrorLog;
  /** An address that no other test uses. */
  email: string;
  /** Lets this test cause page or console errors that match `pattern`. */
  allowError: (pattern: RegExp) => void;
  /** Opens a blank page on a further device, which has its own storage and network state. */
  openPhone: (options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  errorLog: async ({}, provide) => {
    const errorLog = new ErrorLog();
    await provide(errorLog);
    expect(errorLog.getUnexpectedMessages(), 'page and console errors').toEqual([]);
  },

  context: async ({ context, errorLog }, provide) => {
    errorLog.watchContext(context);
    await provide(context);
  },

  email: async ({}, provide) => {
    await provide(createEmailAddress());
  },

  allowError: async ({ errorLog }, provide) => {
    await provide((pattern) => errorLog.allowPattern(pattern));
  },

  openPhone: async ({ browser, errorLog }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      errorLog.watchContext(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
