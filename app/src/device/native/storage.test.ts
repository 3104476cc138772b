jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(() => ({ clearAll: jest.fn(), encrypt: jest.fn(), trim: jest.fn() })),
  deleteMMKV: jest.fn(),
  existsMMKV: jest.fn(() => true),
}));

const KEY = 'a'.repeat(32);
const NEW_KEY = 'b'.repeat(32);

let mmkv;
let storage;

const getNativeInstance = () => mmkv.createMMKV.mock.results[0].value;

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

it('can open with no recovery from corruption', () => {
  storage.open('account', KEY, 'discard');

  expect(mmkv.createMMKV.mock.lastCall[0].recoveryStrategy).toBe('discard-on-error');
});

it('refuses a key that MMKV would truncate', () => {
  expect(() => storage.open('account', 'a'.repeat(64))).toThrow('must have 32 characters');
});

it('trims an instance to compact it', () => {
  storage.open('account', KEY);

  storage.compact('account');

  expect(getNativeInstance().trim).toHaveBeenCalled();
});

it('throws when a removal is refused', () => {
  const instance = storage.open('account', KEY);
  Object.assign(getNativeInstance(), { remove: () => false, contains: () => true });

  expect(() => instance.remove('key')).toThrow('MMKV kept a removed key');
});

it('deletes the files of an instance that is not open', () => {
  storage.delete('account');

  expect(mmkv.deleteMMKV).toHaveBeenCalledWith('account');
});

it('empties an open instance without freeing it', () => {
  storage.open('account', KEY);

  storage.delete('account');

  expect(getNativeInstance().clearAll).toHaveBeenCalled();
  expect(mmkv.deleteMMKV).not.toHaveBeenCalled();
  expect(storage.exists('account')).toBe(false);
});

it('encrypts an emptied instance with its new key', () => {
  storage.open('account', KEY);
  storage.delete('account');

  storage.open('account', NEW_KEY);

  expect(getNativeInstance().encrypt).toHaveBeenCalledWith(NEW_KEY, 'AES-256');
});
