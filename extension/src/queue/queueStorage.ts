import { Mutex } from 'async-mutex';
import { storage } from 'wxt/utils/storage';

import { type Change, getChangeUrl } from './changes';
import type { QueueEntry } from './entries';
import { getPageKey } from '../pages/urls';
import { queueItem } from '../services/storage';

const writeMutex = new Mutex();

/** Appends `change` to the queue and returns the id of its entry. */
export async function addChange(change: Change): Promise<string> {
    const entry: QueueEntry = {
        id: crypto.randomUUID(),
        pageKey: getPageKey(getChangeUrl(change)),
        highlightId: 'highlight' in change ? change.highlight.id : null,
        failure: null,
    };
    await storage.setItem(getStorageKey(entry.id), change);
    await updateEntries((entries) => [...entries, entry]);
    return entry.id;
}

export function getChange(id: string): Promise<Change | null> {
    return storage.getItem<Change>(getStorageKey(id));
}

export async function listHighlightChanges(url: string): Promise<Change[]> {
    const pageKey = getPageKey(url);
    const entries = (await queueItem.getValue()).filter(
        (entry) => entry.pageKey === pageKey && entry.highlightId,
    );
    const changes = await Promise.all(entries.map(({ id }) => getChange(id)));
    return changes.filter((change) => change !== null);
}

export async function removeChange(id: string): Promise<void> {
    await updateEntries((entries) => entries.filter((entry) => entry.id !== id));
    await storage.removeItem(getStorageKey(id));
}

export function setFailure(
    isMatch: (entry: QueueEntry) => boolean,
    failure: QueueEntry['failure'],
): Promise<void> {
    return updateEntries((entries) =>
        entries.map((entry) => (isMatch(entry) ? { ...entry, failure } : entry)),
    );
}

function updateEntries(update: (entries: QueueEntry[]) => QueueEntry[]): Promise<void> {
    return writeMutex.runExclusive(async () =>
        queueItem.setValue(update(await queueItem.getValue())),
    );
}

function getStorageKey(id: string): `local:${string}` {
    return `local:change:${id}`;
}
