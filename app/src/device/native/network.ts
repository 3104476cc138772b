import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';
import type { Network } from '../network';

// Android reports an unknown transport or a failed read as disconnected. The request decides then.
const hasConnection = ({ isConnected, type }: NetworkState) =>
  isConnected !== false || type === NetworkStateType.UNKNOWN;

export const network: Network = {
  isConnected: () => getNetworkStateAsync().then(hasConnection, () => true),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(hasConnection(state)));
    return () => subscription.remove();
  },
};
