import { Mutex } from 'async-mutex';

import { captureTab } from './captureTab';
import { fetchHighlights } from '../pages/libraryClient';
import { getCachedHighlights, setCachedHighlights } from '../pages/pageCache';
import { applyChange, type HighlightChange, type PageHighlight } from '../queue/changes';
import type { SendResult } from '../queue/entries';
import { cacheMutex, flushChange } from '../queue/queue';
import { addChange, listHighlightChanges } from '../queue/queueStorage';
import { getApiClient } from '../services/connection';
import { updateSettings } from '../services/storage';

// `captureTab` is slow, and an edit made meanwhile must be queued after the highlight's creation.
const orderMutex = new Mutex();

/** Returns the cached highlights of `url` with its unsent changes, or null for an unknown page. */
export async function listHighlights(url: string): Promise<PageHighlight[] | null> {
    // A change that is sent between these two reads is then in both results, instead of neither.
    const changes = await listHighlightChanges(url);
    const highlights = await getCachedHighlights(url);
    return changes.length > 0 ? changes.reduce(applyChange, highlights ?? []) : highlights;
}

export async function refreshHighlights(url: string): Promise<PageHighlight[] | null> {
    await cacheMutex
        .runExclusive(async () =>
            setCachedHighlights(url, await fetchHighlights(await getApiClient(), url)),
        )
        .catch((error: unknown) => console.warn('fetchHighlights failed; using the cache', error));
    return listHighlights(url);
}

/** Queues and sends `change`. The first highlight on a page also saves the page in `tabId`. */
export async function changeHighlight(
    change: HighlightChange,
    tabId?: number,
): Promise<SendResult> {
    const entryId = await orderMutex.runExclusive(async () => {
        if (change.type === 'createHighlight') {
            await updateSettings({ lastColor: change.highlight.color });
            const isFirstHighlight = !(await listHighlights(change.url))?.length;
            if (isFirstHighlight && tabId !== undefined) {
                await addChange({
                    type: 'savePage',
                    capture: await captureTab(tabId, { url: change.url }),
                });
            }
        }
        return addChange(change);
    });
    return flushChange(entryId);
}
