import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { secureStore } from './secure-store';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('writes entries that a locked phone can read and a backup cannot move', async () => {
  await secureStore.set('key', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'after-first-unlock-this-device-only',
  });
});

it('does not report a read error as a missing entry', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(secureStore.get('key')).rejects.toThrow('User interaction is not allowed');
});
