import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';

import { useAdapters } from '@/platform/AdaptersContext';
import { hasErrorCode } from '@/services/api/errors';
import { addForegroundListener } from '@/services/foreground';
import { recordDeviceTimezone } from '@/services/sync/deviceTimezone';
import { subscribeToLiveUpdates } from '@/services/sync/liveUpdates';
import { getDeviceTimezone } from '@/services/timezone';
import { endSession } from '@/stores/sessionStore';

import { useServices } from './useServices';

/** Syncs at launch, after each write, on foreground, on reconnect and on each `changed` event. */
export function useAutomaticSync(): void {
    const adapters = useAdapters();
    const { connection, store, syncScheduler } = useServices();

    useEffect(() => {
        const requestSync = (): void => void syncScheduler.requestSync();
        const handleForeground = (): void => {
            void recordDeviceTimezone(store, getDeviceTimezone());
            requestSync();
        };
        const removeStoreListener = store.addListener(
            (event) => event.hasNewChanges && requestSync(),
        );
        const disconnectLiveUpdates = subscribeToLiveUpdates(connection, requestSync);
        const networkSubscription = addNetworkStateListener(
            (state) => state.isConnected && requestSync(),
        );
        const removeForegroundListener = addForegroundListener(handleForeground);
        handleForeground();
        return () => {
            removeStoreListener();
            disconnectLiveUpdates();
            networkSubscription.remove();
            removeForegroundListener();
        };
    }, [connection, store, syncScheduler]);

    useEffect(
        () =>
            syncScheduler.activity.subscribe(({ error }) => {
                if (hasErrorCode(error, 'unauthorized')) {
                    void endSession(adapters, { shouldDeleteData: false, isExpired: true });
                } else if (hasErrorCode(error, 'account_deleted')) {
                    void endSession(adapters, { shouldDeleteData: true });
                }
            }),
        [adapters, syncScheduler],
    );
}
