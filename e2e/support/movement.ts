import type { Page } from '@playwright/test';
import type { TestRecord } from './api';
import { pickFile } from './device';
import { pressButton } from './screen';
import { signInAsNewMember } from './sign-in';

const DEGREES_PER_KILOMETER = 1 / 111.195_08;

export async function openMovement(page: Page): Promise<void> {
  await page.getByRole('group', { name: "Today's tiles" }).getByText('Movement').click();
}

/** Signs in and opens Movement. `stepScenario` is one of those in app/dev/device/steps.ts. */
export async function signInToMovement(
  page: Page,
  { records, stepScenario = '' }: { records?: TestRecord[]; stepScenario?: string } = {},
): Promise<string> {
  const options = { modules: ['mood', 'movement'], records };
  const email = await signInAsNewMember(page, options);
  await page.evaluate((value) => localStorage.setItem('dev.steps', value), stepScenario);
  await openMovement(page);
  return email;
}

interface GpxOptions {
  kilometers?: number;
  secondsPerKilometer?: number;
  /** Epoch milliseconds, or null for a file without times. */
  startTime?: number | null;
}

/** Returns a run due north from 52.5° N, with a point every 50 m. */
export function createGpxFile(options: GpxOptions = {}): string {
  const {
    kilometers = 2,
    secondsPerKilometer = 300,
    startTime = Date.UTC(2025, 4, 3, 12),
  } = options;
  const points = Array.from({ length: kilometers * 20 + 1 }, (_, index) => {
    const lat = 52.5 + (index / 20) * DEGREES_PER_KILOMETER;
    const date = new Date((startTime ?? 0) + index * secondsPerKilometer * 50);
    const time = startTime === null ? '' : `<time>${date.toISOString()}</time>`;
    return `<trkpt lat="${lat}" lon="13.4">${time}</trkpt>`;
  });
  return `<gpx version="1.1"><trk><trkseg>${points.join('')}</trkseg></trk></gpx>`;
}

export async function openImport(page: Page): Promise<void> {
  await pressButton(page, 'Movement options');
  await page.getByRole('dialog').getByText('Import a GPX file').click();
}

export async function chooseGpxFile(page: Page, text: string): Promise<void> {
  const file = { name: 'run.gpx', mimeType: 'application/gpx+xml', buffer: Buffer.from(text) };
  await pickFile(page, /^Choose (a|another) file$/, file);
}

/** Imports a run from the Movement screen, and leaves its summary open. */
export async function importRun(page: Page, options?: GpxOptions): Promise<void> {
  await openImport(page);
  await chooseGpxFile(page, createGpxFile(options));
  await pressButton(page, 'Save run');
}
