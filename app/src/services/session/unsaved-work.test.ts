import { createMemoryDevice } from '../../../test/memory-device';
import { openAccountServices } from '../../../test/stored-session';
import { readUnsavedWork } from './unsaved-work';

it('finds nothing in an empty store', () => {
  expect(readUnsavedWork(openAccountServices(createMemoryDevice()))).toBeNull();
});

it('counts an outgoing message that the store does not hold', () => {
  const services = openAccountServices(createMemoryDevice());

  expect(readUnsavedWork(services, 1)).toMatchObject({ hasUnsentText: true });
});
