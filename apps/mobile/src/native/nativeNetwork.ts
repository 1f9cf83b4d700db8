import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { Network } from '../services/device';

export function createNativeNetwork(serverUrl: string): Network {
  return {
    serverUrl,
    fetch: (url, init) => fetch(url, init),
    isOnline: async () => (await getNetworkStateAsync()).isConnected === true,
    addConnectivityListener(listener) {
      const subscription = addNetworkStateListener((state) => listener(state.isConnected === true));
      return () => subscription.remove();
    },
  };
}
