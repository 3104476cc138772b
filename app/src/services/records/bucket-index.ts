import type { StorageInstance } from '@/device/storage';
import { parseJson } from '@/lib/json/parse-json';
import { groupBy } from '@/lib/lists/group-by';

interface BucketIndexOptions {
  storage: StorageInstance;
  /** The storage key of the bucket list, and the prefix of each bucket's key. */
  key: string;
  getBucket: (entry: string) => string;
  /** Recomputes every entry from the rows. Called only when the stored index is corrupt. */
  scanEntries: () => string[];
}

/** A persistent set of strings, split into buckets so that an update rewrites only one of them. */
export class BucketIndex {
  private readonly lists = new Map<string, readonly string[]>();

  constructor(private readonly options: BucketIndexOptions) {}

  /** Ascending. */
  listBuckets(): readonly string[] {
    return this.readList(this.options.key, () => [...this.scanBuckets().keys()].sort());
  }

  listEntries(bucket: string): readonly string[] {
    return this.readList(this.getBucketKey(bucket), () => this.scanBuckets().get(bucket) ?? []);
  }

  listAllEntries(): string[] {
    return this.listBuckets().flatMap((bucket) => this.listEntries(bucket));
  }

  hasEntry(entry: string): boolean {
    return this.listEntries(this.options.getBucket(entry)).includes(entry);
  }

  /** Writes nothing for entries that are already listed. */
  addEntries(entries: readonly string[]): void {
    const groups = this.groupByBucket(entries);
    const buckets = this.listBuckets();
    const newBuckets = [...groups.keys()].filter((bucket) => !buckets.includes(bucket));
    if (newBuckets.length > 0) this.writeList(this.options.key, [...buckets, ...newBuckets].sort());

    for (const [bucket, addedEntries] of groups) {
      this.writeBucket(bucket, [...new Set([...this.listEntries(bucket), ...addedEntries])]);
    }
  }

  /** An emptied bucket stays in the bucket list. */
  removeEntries(entries: readonly string[]): void {
    for (const [bucket, removedEntries] of this.groupByBucket(entries)) {
      const removedSet = new Set(removedEntries);
      const keptEntries = this.listEntries(bucket).filter((entry) => !removedSet.has(entry));
      this.writeBucket(bucket, keptEntries);
    }
  }

  /** Returns whether the bucket is empty. */
  removeBucketIfEmpty(bucket: string): boolean {
    if (this.listEntries(bucket).length > 0) return false;
    this.writeList(this.getBucketKey(bucket), []);
    const keptBuckets = this.listBuckets().filter((other) => other !== bucket);
    this.writeList(this.options.key, keptBuckets);
    return true;
  }

  /** `entries` is a subset or a superset of the bucket, so an equal length means no change. */
  private writeBucket(bucket: string, entries: readonly string[]): void {
    if (entries.length === this.listEntries(bucket).length) return;
    this.writeList(this.getBucketKey(bucket), entries);
  }

  private getBucketKey(bucket: string): string {
    return `${this.options.key}/${bucket}`;
  }

  private groupByBucket(entries: readonly string[]): Map<string, string[]> {
    return groupBy(entries, this.options.getBucket);
  }

  private scanBuckets(): Map<string, string[]> {
    return this.groupByBucket(this.options.scanEntries());
  }

  private readList(key: string, rebuildList: () => string[]): readonly string[] {
    let list = this.lists.get(key);
    if (!list) {
      const parsed = parseJson(this.options.storage.getString(key) ?? '[]');
      list = Array.isArray(parsed) ? (parsed as string[]) : rebuildList();
      this.lists.set(key, list);
    }
    return list;
  }

  private writeList(key: string, list: readonly string[]): void {
    if (list.length > 0) this.options.storage.set(key, JSON.stringify(list));
    else this.options.storage.remove(key);
    this.lists.set(key, list);
  }
}
