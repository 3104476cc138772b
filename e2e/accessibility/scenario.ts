import type { Page } from '@playwright/test';

interface Fixtures {
  email: string;
  openPhone: () => Promise<Page>;
}

/** A function, or the name of a button, of which the first is pressed. */
export type Action = string | RegExp | ((page: Page, fixtures: Fixtures) => Promise<unknown>);

interface Check {
  action: Action;
  /** The route or tab that `action` opens. Null is a screen outside the navigator. */
  route: string | null;
}

export type Step = Action | Check;

export function checkScreen(route: Check['route'], action: Action): Check {
  return { action, route };
}

export function isCheck(step: Step): step is Check {
  return typeof step === 'object' && 'route' in step;
}
