import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Network } from '../network';

// An unknown state counts as connected, so that the request decides.
const hasConnection = (state: NetworkState) => state.isConnected !== false;

export const network: Network = {
  isConnected: () => getNetworkStateAsync().then(hasConnection, () => true),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(hasConnection(state)));
    return () => subscription.remove();
  },
};
