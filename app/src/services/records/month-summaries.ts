import type { StorageInstance } from '@/device/storage';
import { parseJson } from '@/lib/json/parse-json';
import { ignoreWriteError } from '../storage/errors';
import { listKeys } from '../storage/list-keys';

/** Raise it when any `summarizeMonth` changes its result. Stored summaries are then recomputed. */
const SUMMARY_VERSION = 2;

interface StoredSummary {
  version: number;
  summary: unknown;
}

/** A persistent cache of one value per month, computed from that month's records. */
export class MonthSummaries {
  constructor(
    private readonly storage: StorageInstance,
    private readonly key: string,
  ) {}

  getOrCompute(month: string, compute: () => unknown): unknown {
    const key = `${this.key}/${month}`;
    const stored = parseJson(this.storage.getString(key)) as StoredSummary | null | undefined;
    if (stored?.version === SUMMARY_VERSION) return stored.summary;
    const computed: StoredSummary = { version: SUMMARY_VERSION, summary: compute() };
    ignoreWriteError(() => this.storage.set(key, JSON.stringify(computed)));
    return computed.summary;
  }

  /** Call it before the month's rows are written, so that a crash leaves no outdated summary. */
  invalidate(month: string): void {
    this.storage.remove(`${this.key}/${month}`);
  }

  invalidateAll(): void {
    listKeys(this.storage, `${this.key}/`).forEach((key) => this.storage.remove(key));
  }
}
