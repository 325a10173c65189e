import { createStore, type StoreApi } from 'zustand/vanilla';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface SyncActivity {
    isSyncing: boolean;
    /** The failure of the last attempt, or null if it succeeded. */
    error: unknown;
}

export interface SyncScheduler {
    activity: StoreApi<SyncActivity>;
    /** Resolves when an attempt has ended. It never rejects: a failure is set on `activity`. */
    requestSync(): Promise<void>;
    /** Cancels the retry timer and ignores later requests. */
    stopSyncing(): void;
}

/** Runs `synchronize` on request, one call at a time, and retries with exponential backoff. */
export function createSyncScheduler(synchronize: () => Promise<void>): SyncScheduler {
    const activity = createStore<SyncActivity>(() => ({ isSyncing: false, error: null }));
    let currentRun: Promise<void> | null = null;
    let isRequested = false;
    let isStopped = false;
    let retryDelayMs = INITIAL_RETRY_DELAY_MS;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function requestSync(): Promise<void> {
        if (isStopped) return Promise.resolve();
        isRequested = true;
        currentRun ??= runWhileRequested();
        return currentRun;
    }

    async function runWhileRequested(): Promise<void> {
        clearTimeout(retryTimer);
        activity.setState({ isSyncing: true });
        let error: unknown = null;
        while (isRequested && !isStopped) {
            isRequested = false;
            error = await synchronize().then(
                () => null,
                (reason: unknown) => reason,
            );
        }
        currentRun = null;
        if (isStopped) return;
        if (error) retryTimer = setTimeout(requestSync, retryDelayMs);
        retryDelayMs = error
            ? Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS)
            : INITIAL_RETRY_DELAY_MS;
        activity.setState({ isSyncing: false, error });
    }

    function stopSyncing(): void {
        isStopped = true;
        clearTimeout(retryTimer);
    }

    return { activity, requestSync, stopSyncing };
}
