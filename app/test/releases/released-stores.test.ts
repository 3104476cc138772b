import { archiveAllRows } from '../archive-fixture';
import { createTestDevice } from '../device';
import { startServices } from '../start-services';
import storeVersion1 from './store-1.json';
import storeVersion2 from './store-2.json';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createDeviceWithStore({ secureStore, storage }) {
  const device = createTestDevice();
  device.network.setConnected(false);
  for (const [key, value] of Object.entries(secureStore)) await device.secureStore.set(key, value);
  for (const { id, encryptionKey, entries } of storage) {
    device.storage.instances.set(id, { encryptionKey, entries: new Map(Object.entries(entries)) });
  }
  return device;
}

function listStoredRecords({ records }, store) {
  return store.records.flatMap(({ entity }) =>
    records
      .listAll(entity)
      .map(({ id }) => ({ entity, id, data: records.getFullData(entity, id) })),
  );
}

describe.each([
  { version: 1, store: storeVersion1, queuedCount: storeVersion1.records.length },
  { version: 2, store: storeVersion2, queuedCount: 1 },
])('a phone store of format version $version', ({ store, queuedCount }) => {
  test('opens with every record', async () => {
    const services = await startServices(await createDeviceWithStore(store));

    expect(listStoredRecords(services, store)).toMatchObject(store.records);
  });

  test('keeps its unsynced records queued', async () => {
    const { sync } = await startServices(await createDeviceWithStore(store));

    expect(sync.status.getState().queuedCount).toBe(queuedCount);
  });

  test('keeps every record once they are synced and archived', async () => {
    const device = await createDeviceWithStore(store);
    device.network.setConnected(true);
    const { archiver, stop } = await startServices(device);

    archiveAllRows(archiver);
    stop();

    expect(device.storage.instances.get('account').entries.has('dates/workout/2026-03')).toBe(
      false,
    );
    expect(listStoredRecords(await startServices(device), store)).toMatchObject(store.records);
  });
});
