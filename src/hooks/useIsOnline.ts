import { useNetworkState } from 'expo-network';

/** False only when the device reports that it has no connection. */
export function useIsOnline(): boolean {
    return useNetworkState().isConnected !== false;
}
