import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { network } from './network';

jest.mock('expo-network', () => ({
  NetworkStateType: jest.requireActual('expo-network').NetworkStateType,
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

it.each([
  [{ type: 'NONE', isConnected: false }, false],
  [{ type: 'UNKNOWN', isConnected: false }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{}, true],
])('reads the state %j as connected: %p', async (state, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  expect(await network.isConnected()).toBe(expected);
});

it('lets the request decide when the state cannot be read', async () => {
  jest.mocked(getNetworkStateAsync).mockRejectedValue(new Error('Unavailable'));

  expect(await network.isConnected()).toBe(true);
});

it('reports a lost connection', () => {
  const listener = jest.fn();
  network.subscribe(listener);

  jest.mocked(addNetworkStateListener).mock.calls[0][0]({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});
