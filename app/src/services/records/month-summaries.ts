import type { StorageInstance } from '@/device/storage';
import { parseJson } from '@/lib/json/parse-json';
import { ignoreWriteError } from '../storage/errors';

/** A persistent cache of one value per month, computed from that month's records. */
export class MonthSummaries {
  constructor(
    private readonly storage: StorageInstance,
    private readonly key: string,
  ) {}

  getOrCompute(month: string, compute: () => unknown): unknown {
    const stored = parseJson(this.storage.getString(`${this.key}/${month}`));
    if (stored !== undefined) return stored;
    const summary = compute();
    ignoreWriteError(() => this.storage.set(`${this.key}/${month}`, JSON.stringify(summary)));
    return summary;
  }

  /** Call it before the month's rows are written, so that a crash leaves no outdated summary. */
  invalidate(month: string): void {
    this.storage.remove(`${this.key}/${month}`);
  }
}
