import { addEventListener } from 'expo-linking';
import { links } from './links';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  getInitialURL: async () => 'dayleaf://sign-in#token=first',
}));

it('returns the launch URL with its fragment', async () => {
  expect(await links.getInitialUrl()).toBe('dayleaf://sign-in#token=first');
});

it('reports a URL that arrives while the app is running', () => {
  const listener = jest.fn();
  links.subscribe(listener);

  jest.mocked(addEventListener).mock.calls[0][1]({ url: 'dayleaf://sign-in#token=second' });

  expect(listener).toHaveBeenCalledWith('dayleaf://sign-in#token=second');
});
