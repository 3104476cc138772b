import { z } from 'zod';
import type { SwitcherCover } from '@/device/switcher-cover';
import { defineAccountValue, type ValueStore } from '../storage/value-store';

/** How long the app can stay in the background before it locks. Absent while the lock is off. */
export const LOCK_TIMEOUT_MS = defineAccountValue('app-lock/timeout-ms', z.number().nonnegative());
export const COVER_ENABLED = defineAccountValue('app-lock/cover-enabled', z.boolean());

/** The lock implies the cover. Otherwise the cover is on by default, unless it blocks screenshots. */
export function isCoverEnabled(values: ValueStore<'account'>, cover: SwitcherCover): boolean {
  if (values.get(LOCK_TIMEOUT_MS) !== null) return true;
  return values.get(COVER_ENABLED) ?? !cover.blocksScreenshots;
}
