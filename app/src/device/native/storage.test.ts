jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(() => ({ clearAll: jest.fn(), encrypt: jest.fn(), trim: jest.fn() })),
  deleteMMKV: jest.fn(),
  existsMMKV: jest.fn(() => true),
}));

const KEY = 'a'.repeat(32);
const NEW_KEY = 'b'.repeat(32);

let mmkv;
let storage;

beforeEach(() => {
  jest.resetModules();
  mmkv = require('react-native-mmkv');
  ({ storage } = require('./storage'));
});

it('opens with AES-256 and recovery from corruption', () => {
  storage.open('account', KEY);

  expect(mmkv.createMMKV).toHaveBeenCalledWith({
    id: 'account',
    encryptionKey: KEY,
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });
});

it('refuses a key that MMKV would truncate', () => {
  expect(() => storage.open('account', 'a'.repeat(64))).toThrow('must have 32 characters');
});

it.each([
  [100_000, 0],
  [2_000_000, 1],
])('trims an instance of %i bytes %i times while its size stays the same', (byteSize, count) => {
  const instance = Object.assign(storage.open('account', KEY), { byteSize });

  storage.compact('account');
  storage.compact('account');

  expect(instance.trim).toHaveBeenCalledTimes(count);
});

it('deletes the files of an instance that is not open', () => {
  storage.delete('account');

  expect(mmkv.deleteMMKV).toHaveBeenCalledWith('account');
});

it('empties an open instance without freeing it', () => {
  const instance = storage.open('account', KEY);

  storage.delete('account');

  expect(instance.clearAll).toHaveBeenCalled();
  expect(mmkv.deleteMMKV).not.toHaveBeenCalled();
  expect(storage.exists('account')).toBe(false);
});

it('encrypts an emptied instance with its new key', () => {
  storage.open('account', KEY);
  storage.delete('account');

  expect(storage.open('account', NEW_KEY).encrypt).toHaveBeenCalledWith(NEW_KEY, 'AES-256');
});
