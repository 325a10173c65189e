/** Every write is stored before it is sent, so neither an outage nor a suspension loses it. */
import { Mutex } from 'async-mutex';
import { browser } from 'wxt/browser';

import { applyChange, type Change, getChangeUrl } from './changes';
import { findNextEntry, getSendResult, type SendResult } from './entries';
import { addChange, getChange, removeChange, setFailure } from './queueStorage';
import { sendChange } from './sendChange';
import { getCachedHighlights, setCachedHighlights } from '../pages/pageCache';
import { getApiClient, refreshProfile } from '../services/connection';
import { classifyFailure, type RequestFailure } from '../services/failures';
import { queueItem } from '../services/storage';

export const QUEUE_ALARM = 'flushQueue';

/** Held from a request until its result is cached, so that a stale read never replaces a write. */
export const cacheMutex = new Mutex();

export async function submitChange(change: Change): Promise<SendResult> {
    return flushChange(await addChange(change));
}

/** Flushes the queue and returns the result of its entry `id`. */
export async function flushChange(id: string): Promise<SendResult> {
    await flushQueue();
    return getSendResult(await queueItem.getValue(), id);
}

/** Sends the queued changes in order, until the server is unreachable or rejects the token. */
export function flushQueue(): Promise<void> {
    return cacheMutex.runExclusive(async () => {
        let entry = findNextEntry(await queueItem.getValue());
        if (entry) await browser.alarms.create(QUEUE_ALARM, { periodInMinutes: 1 });
        while (entry) {
            const result = await sendEntry(entry.id);
            if (result === 'unreachable') return;
            if (result === 'unauthorized') {
                await refreshProfile();
                break;
            }
            entry = findNextEntry(await queueItem.getValue());
        }
        await browser.alarms.clear(QUEUE_ALARM);
    });
}

export async function retryChanges(failures: RequestFailure[]): Promise<void> {
    await setFailure(({ failure }) => failure !== null && failures.includes(failure), null);
    await flushQueue();
}

export async function discardRejectedChanges(): Promise<void> {
    for (const { id, failure } of await queueItem.getValue()) {
        if (failure === 'rejected') await removeChange(id);
    }
    await flushQueue();
}

async function sendEntry(id: string): Promise<SendResult> {
    const change = await getChange(id);
    if (change) {
        try {
            await sendChange(await getApiClient(), change);
        } catch (error) {
            const failure = classifyFailure(error);
            await setFailure((entry) => entry.id === id, failure);
            return failure;
        }
        const url = getChangeUrl(change);
        await setCachedHighlights(url, applyChange((await getCachedHighlights(url)) ?? [], change));
    }
    await removeChange(id);
    return 'sent';
}
