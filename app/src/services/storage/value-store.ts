import type { ZodType } from 'zod';
import type { DeviceStorage, StorageInstance } from '@/device/storage';
import { createEmitter } from '@/lib/events/emitter';
import { parseJson } from '@/lib/json/parse-json';
import type { ErasableModuleId } from '../api/types';
import { listKeys } from './list-keys';
import { createStorageHandle } from './storage-handle';

const DEVICE_INSTANCE_ID = 'device';

type ValueScope = 'account' | 'device';

/** Erasing a module removes the values under its id, so any value that holds its data goes there. */
type AccountValueName =
  `${ErasableModuleId | 'app-lock' | 'chat' | 'labs' | 'reminders' | 'session' | 'sync'}/${string}`;

export interface ValueKey<Scope extends ValueScope, Value> {
  scope: Scope;
  name: string;
  schema: ZodType<Value>;
}

/** Declares a value that is encrypted, never synced, and wiped with the account's records. */
export function defineAccountValue<Value>(
  name: AccountValueName,
  schema: ZodType<Value>,
): ValueKey<'account', Value> {
  return { scope: 'account', name, schema };
}

/** Declares a value that outlives sign-out. It is unencrypted, so it must hold nothing personal. */
export function defineDeviceValue<Value>(
  name: string,
  schema: ZodType<Value>,
): ValueKey<'device', Value> {
  return { scope: 'device', name, schema };
}

export interface ValueStore<Scope extends ValueScope> {
  /** Returns null for a value that is missing or fails its schema. Stable until it changes. */
  get<Value>(key: ValueKey<Scope, Value>): Value | null;
  /** Throws StorageWriteError when the write fails. */
  set<Value>(key: ValueKey<Scope, Value>, value: Value): void;
  remove(key: ValueKey<Scope, unknown>): void;
  /** Whether any value's name starts with `namePrefix`. It lists every key of the storage. */
  hasPrefix(namePrefix: string): boolean;
  /** Removes every value whose name starts with `namePrefix`. */
  removeByPrefix(namePrefix: string): void;
  subscribe(listener: () => void): () => void;
}

export function createValueStore<Scope extends ValueScope>(
  storage: StorageInstance,
): ValueStore<Scope> {
  const changes = createEmitter();
  const parsedValues = new Map<string, { text: string | undefined; value: unknown }>();
  const getStorageKey = ({ name }: { name: string }) => `value/${name}`;

  function listStorageKeys(namePrefix: string): string[] {
    return listKeys(storage, getStorageKey({ name: namePrefix }));
  }

  return {
    get<Value>(key: ValueKey<Scope, Value>) {
      // The text is read every time, because a background task writes through its own store.
      const text = storage.getString(getStorageKey(key));
      let parsed = parsedValues.get(key.name);
      if (!parsed || parsed.text !== text) {
        parsed = { text, value: key.schema.safeParse(parseJson(text)).data ?? null };
        parsedValues.set(key.name, parsed);
      }
      return parsed.value as Value | null;
    },
    set(key, value) {
      storage.set(getStorageKey(key), JSON.stringify(value));
      changes.emit();
    },
    remove(key) {
      storage.remove(getStorageKey(key));
      parsedValues.delete(key.name);
      changes.emit();
    },
    hasPrefix: (namePrefix) => listStorageKeys(namePrefix).length > 0,
    removeByPrefix(namePrefix) {
      listStorageKeys(namePrefix).forEach((key) => storage.remove(key));
      changes.emit();
    },
    subscribe: changes.subscribe,
  };
}

export function openDeviceValues(storage: DeviceStorage): ValueStore<'device'> {
  return createValueStore(createStorageHandle(storage.open(DEVICE_INSTANCE_ID)));
}
