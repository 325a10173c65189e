/** A local index of the library's URLs, so that visiting any other page sends no request. */
import { storage } from 'wxt/utils/storage';

import { type ApiClient, readData } from '@/services/api/client';
import type { Item } from '@/services/api/types';

import { getPageKey, isWebUrl } from './urls';
import type { PageHighlight } from '../queue/changes';
import { indexUpdatedAtItem } from '../services/storage';

const PAGE_SIZE = 500;

/** Returns the highlights last seen on the server, or null if `url` was never in the library. */
export function getCachedHighlights(url: string): Promise<PageHighlight[] | null> {
    return storage.getItem<PageHighlight[]>(getStorageKey(url));
}

export function setCachedHighlights(url: string, highlights: PageHighlight[]): Promise<void> {
    return storage.setItem(getStorageKey(url), highlights);
}

/** Adds the URLs of the items that changed since the previous call. */
export async function updatePageIndex(api: ApiClient): Promise<void> {
    const updatedAfter = (await indexUpdatedAtItem.getValue()) ?? undefined;
    const items = await fetchAllResults((cursor) =>
        readData(
            api.GET('/items', { params: { query: { updatedAfter, cursor, limit: PAGE_SIZE } } }),
        ),
    );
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

export async function fetchItem(
    api: ApiClient,
    url: string,
    { includeDeleted = false } = {},
): Promise<Item | null> {
    const { results } = await readData(
        api.GET('/items', { params: { query: { url, includeDeleted } } }),
    );
    return results[0] ?? null;
}

export async function fetchHighlights(api: ApiClient, url: string): Promise<PageHighlight[]> {
    const item = await fetchItem(api, url);
    if (!item) return [];
    const highlights = await fetchAllResults((cursor) =>
        readData(
            api.GET('/highlights', {
                params: { query: { itemId: item.id, cursor, limit: PAGE_SIZE } },
            }),
        ),
    );
    return highlights.map(({ id, text, anchor, color, note, sortOrder }) => ({
        id,
        text,
        anchor,
        color,
        note,
        sortOrder,
    }));
}

function getStorageKey(url: string): `local:${string}` {
    return `local:page:${getPageKey(url)}`;
}

async function fetchAllResults<Result>(
    fetchPage: (cursor?: string) => Promise<{ results: Result[]; nextCursor: string | null }>,
): Promise<Result[]> {
    let page = await fetchPage();
    const results = [...page.results];
    while (page.nextCursor) {
        page = await fetchPage(page.nextCursor);
        results.push(...page.results);
    }
    return results;
}
