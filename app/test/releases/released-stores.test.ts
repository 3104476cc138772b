import { createTestDevice } from '../device';
import { startServices } from '../start-services';
import storeVersion1 from './store-1.json';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startFromStore({ secureStore, storage }) {
  const device = createTestDevice();
  device.network.setConnected(false);
  for (const [key, value] of Object.entries(secureStore)) await device.secureStore.set(key, value);
  for (const { id, encryptionKey, entries } of storage) {
    device.storage.instances.set(id, { encryptionKey, entries: new Map(Object.entries(entries)) });
  }
  return startServices(device);
}

describe.each([[1, storeVersion1]])('a phone store of format version %d', (_version, store) => {
  test('opens with every record', async () => {
    const { records } = await startFromStore(store);

    const storedRecords = store.records.flatMap(({ entity }) =>
      records
        .listAll(entity)
        .map(({ id }) => ({ entity, id, data: records.getFullData(entity, id) })),
    );

    expect(storedRecords).toMatchObject(store.records);
  });

  test('keeps its unsynced records queued', async () => {
    const { sync } = await startFromStore(store);

    expect(sync.status.getState().queuedCount).toBe(store.records.length);
  });
});
