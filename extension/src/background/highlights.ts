import { Mutex } from 'async-mutex';

import { captureTab } from './captureTab';
import { fetchHighlights, getCachedHighlights, setCachedHighlights } from '../pages/savedPages';
import {
    applyChange,
    type HighlightChange,
    type PageHighlight,
    type SendResult,
} from '../queue/changes';
import { cacheMutex, flushChange } from '../queue/queue';
import { addChange, listHighlightChanges } from '../queue/queueStorage';
import { getApiClient } from '../services/connection';
import { updateSettings } from '../services/storage';

// Capturing a page takes time, during which an edit must not overtake the highlight's creation.
const orderMutex = new Mutex();

/** Returns the cached highlights of `url` with its unsent changes, or null for an unknown page. */
export async function listHighlights(url: string): Promise<PageHighlight[] | null> {
    // A change that is sent between these two reads is then in both, not in neither.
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
