import { browser } from 'wxt/browser';

import { KINDLE_ALARM, syncKindle } from '../kindle/syncScheduler';
import { updatePageIndex } from '../pages/pageCache';
import { cacheMutex, flushQueue, QUEUE_ALARM, retryChanges } from '../queue/queue';
import { getApiClient, refreshProfile } from '../services/connection';
import { connectionItem } from '../services/storage';

const REFRESH_ALARM = 'refreshAccount';
const REFRESH_INTERVAL_MINUTES = 15;

/** Continues the work that a suspension of the worker or a browser restart interrupted. */
export async function resumeTasks(): Promise<void> {
    if (!(await browser.alarms.get(REFRESH_ALARM))) {
        await browser.alarms.create(REFRESH_ALARM, { periodInMinutes: REFRESH_INTERVAL_MINUTES });
    }
    await Promise.all([flushQueue(), syncKindle('resume')]);
}

export async function handleAlarm(name: string): Promise<void> {
    if (name === QUEUE_ALARM) await flushQueue();
    if (name === KINDLE_ALARM) await syncKindle('resume');
    if (name === REFRESH_ALARM) await Promise.all([refreshAccount(), syncKindle('schedule')]);
}

/** Retries the changes that lacked a token or subscription, and indexes newly saved pages. */
export async function refreshAccount(): Promise<void> {
    await refreshProfile();
    const connection = await connectionItem.getValue();
    if (!connection || connection.isRevoked) return;
    await retryChanges(connection.profile.subscriptionStatus === 'lapsed' ? [] : ['lapsed']);
    await cacheMutex
        .runExclusive(async () => updatePageIndex(await getApiClient()))
        .catch((error: unknown) =>
            console.warn('updatePageIndex failed; the next alarm retries', error),
        );
}
