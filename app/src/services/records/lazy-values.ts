import type { StorageInstance } from '@/device/storage';
import type { StoredRow } from './stored-row';

const SLOTS = [0, 1];

/** The JSON of one entity's lazy field in the main file. A row names which of two slots is live. */
export class LazyValues {
  constructor(
    private readonly storage: StorageInstance,
    private readonly entity: string,
  ) {}

  readText(id: string, slot: number): string | undefined {
    return this.storage.getString(this.getKey(id, slot));
  }

  writeText(id: string, slot: number, text: string): void {
    this.storage.set(this.getKey(id, slot), text);
  }

  /** Removes every slot that `row` does not name. */
  removeUnused(id: string, row: StoredRow | undefined): void {
    for (const slot of SLOTS) {
      if (slot !== row?.lazySlot) this.storage.remove(this.getKey(id, slot));
    }
  }

  private getKey(id: string, slot: number): string {
    return `lazy/${this.entity}/${id}/${slot}`;
  }
}
