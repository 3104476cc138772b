import { random } from './random';

jest.mock('expo-crypto', () => ({ getRandomValues: (array) => array.fill(7) }));

it('fills the requested bytes from the native generator', () => {
  expect([...random.createBytes(3)]).toEqual([7, 7, 7]);
});
