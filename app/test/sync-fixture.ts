import type { PulledChange, Schemas, SyncResponse } from '@/services/api/types';
import { createMemoryDevice } from './memory-device';
import { createScriptedApi, createSyncReply } from './scripted-api';
import { openAccountServices } from './stored-session';

type SyncRequest = Schemas['SyncRequest'];
type ReplyScript = (request: SyncRequest) => Partial<SyncResponse> | Response | void;

/** The store and sync service of the device "device-b", against scripted replies. */
export function createSyncFixture() {
  const device = createMemoryDevice();
  const server = createScriptedApi();
  const scripts: ReplyScript[] = [];
  server.setHandler('POST /sync', ({ body }) => {
    const reply = scripts.shift()?.(body);
    return reply instanceof Response ? reply : createSyncReply(body, reply ?? {});
  });
  server.setHandler('POST /account/erase', () => ({ erased_count: 0 }));
  const restart = () => openAccountServices(device, { fetch: server.fetch });

  return {
    ...restart(),
    device,
    server,
    restart,
    /** Scripts the next replies in order. Later ones apply every change. */
    queueReplies: (...nextScripts: ReplyScript[]) => void scripts.push(...nextScripts),
    listRequests: () => server.listRequests('POST /sync').map(({ body }) => body as SyncRequest),
    listErasureRequests: () => server.listRequests('POST /account/erase').map(({ body }) => body),
  };
}

export function createPulledMood(
  id: string,
  updated_at: string,
  data: Schemas['MoodEntryData'] | null,
  device_id = 'device-a',
): PulledChange {
  return { entity: 'mood_entry', id, updated_at, device_id, data };
}

export function dropConnection(): never {
  throw new TypeError('Network request failed');
}
