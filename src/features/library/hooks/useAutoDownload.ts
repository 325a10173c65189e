import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useDownloadManager } from '@/hooks/useDownloadManager';
import { useServices } from '@/hooks/useServices';
import { runAutoDownload } from '@/services/downloads/autoDownload';
import { createSyncScheduler } from '@/services/sync/syncScheduler';

/** Runs auto-download after each sync and on joining Wi-Fi. */
export function useAutoDownload(): void {
    const { store, syncScheduler } = useServices();
    const downloadManager = useDownloadManager();

    useEffect(() => {
        let isMounted = true;
        const scheduler = createSyncScheduler(() =>
            runAutoDownload(store.database, downloadManager, async () => isMounted && isOnWifi()),
        );
        const networkSubscription = addNetworkStateListener(scheduler.requestSync);
        const removeSyncListener = syncScheduler.activity.subscribe(({ isSyncing, error }) => {
            if (!isSyncing && !error) void scheduler.requestSync();
        });
        return () => {
            isMounted = false;
            scheduler.stopSyncing();
            networkSubscription.remove();
            removeSyncListener();
        };
    }, [downloadManager, store, syncScheduler]);
}

async function isOnWifi(): Promise<boolean> {
    const { type, isConnected = false } = await getNetworkStateAsync();
    // A browser does not report the type of its connection.
    if (Platform.OS === 'web') return isConnected;
    return type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET;
}
