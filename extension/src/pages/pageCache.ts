/** A local index of the library's URLs, so that visiting any other page sends no request. */
import { storage } from 'wxt/utils/storage';

import type { ApiClient } from '@/services/api/client';

import { fetchUpdatedItems } from './libraryClient';
import { getPageKey, isWebUrl } from './urls';
import type { PageHighlight } from '../queue/changes';
import { indexUpdatedAtItem } from '../services/storage';

/** Returns the highlights last fetched for `url`, or null if it was never in the library. */
export function getCachedHighlights(url: string): Promise<PageHighlight[] | null> {
    return storage.getItem<PageHighlight[]>(getStorageKey(url));
}

export function setCachedHighlights(url: string, highlights: PageHighlight[]): Promise<void> {
    return storage.setItem(getStorageKey(url), highlights);
}

/** Adds the URLs of the items that changed since the previous call. */
export async function updatePageIndex(api: ApiClient): Promise<void> {
    const updatedAfter = (await indexUpdatedAtItem.getValue()) ?? undefined;
    const items = await fetchUpdatedItems(api, updatedAfter);
    if (items.length === 0) return;
    const urls = items.map((item) => item.sourceUrl ?? undefined).filter(isWebUrl);
    const entries = await storage.getItems(urls.map(getStorageKey));
    await storage.setItems(entries.map(({ key, value }) => ({ key, value: value ?? [] })));
    const lastUpdateTime = items.reduce(
        (time, item) => Math.max(time, Date.parse(item.updatedAt)),
        0,
    );
    await indexUpdatedAtItem.setValue(new Date(lastUpdateTime).toISOString());
}

function getStorageKey(url: string): `local:${string}` {
    return `local:page:${getPageKey(url)}`;
}
