import { Mutex } from 'async-mutex';
import { browser } from 'wxt/browser';

import { readData } from '@/services/api/client';

import { fetchNotebookPage } from './notebookClient';
import { runSync, type SyncDependencies } from './runSync';
import { createSyncProgress, isSyncDue } from './syncState';
import { getApiClient, hasUsableToken, refreshProfile } from '../services/connection';
import type { Settings } from '../services/settings';
import { getEffectiveSettings } from '../services/siteAccess';
import { kindleStateItem } from '../services/storage';

export const KINDLE_ALARM = 'resumeKindleSync';
// Throttles requests to Amazon, and keeps a sync below the server's limit of 600 requests a minute.
const REQUEST_DELAY_MS = 250;

export const kindleMutex = new Mutex();

/** Resumes an interrupted sync. Otherwise `trigger` decides whether a new one starts. */
export function syncKindle(trigger: 'user' | 'schedule' | 'resume'): Promise<void> {
    return kindleMutex.runExclusive(async () => {
        const state = await kindleStateItem.getValue();
        const settings = await getEffectiveSettings();
        const isDue = trigger === 'schedule' && isSyncDue(state.lastResult, new Date());
        if (state.progress || (settings.isKindleEnabled && (trigger === 'user' || isDue))) {
            // The alarm restarts the background worker if the browser suspends it during the sync.
            await browser.alarms.create(KINDLE_ALARM, { periodInMinutes: 1 });
            const progress = state.progress ?? createSyncProgress(crypto.randomUUID());
            await runSync({ ...state, progress }, createDependencies(settings));
            await refreshProfile();
        }
        await browser.alarms.clear(KINDLE_ALARM);
    });
}

function createDependencies({ amazonStore, reviewChoice }: Settings): SyncDependencies {
    return {
        async fetchPage(query) {
            await new Promise((resolve) => setTimeout(resolve, REQUEST_DELAY_MS));
            return fetchNotebookPage(amazonStore, query);
        },
        async sendRequest(request) {
            const api = await getApiClient();
            return readData(
                api.POST('/imports/kindle-sync', { body: { ...request, reviewChoice } }),
            );
        },
        async isCancelled() {
            const settings = await getEffectiveSettings();
            return (
                !settings.isKindleEnabled ||
                settings.amazonStore !== amazonStore ||
                !(await hasUsableToken())
            );
        },
        saveState: (state) => kindleStateItem.setValue(state),
        getCurrentTime: () => new Date(),
    };
}
