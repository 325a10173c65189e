/** Stands in for expo-network. A test changes the connection with `setNetworkType`. */
import { create } from 'zustand';

export const NetworkStateType = { NONE: 'NONE', CELLULAR: 'CELLULAR', WIFI: 'WIFI' } as const;

interface NetworkState {
    type: keyof typeof NetworkStateType;
    isConnected: boolean;
}

export const useNetworkState = create<NetworkState>(() => ({ type: 'WIFI', isConnected: true }));

export async function getNetworkStateAsync() {
    return useNetworkState.getState();
}

export function addNetworkStateListener(listener: (state: NetworkState) => void) {
    return { remove: useNetworkState.subscribe(listener) };
}

export function setNetworkType(type: NetworkState['type']) {
    useNetworkState.setState({ type, isConnected: type !== 'NONE' });
}

export function resetNetworkState() {
    setNetworkType('WIFI');
}
