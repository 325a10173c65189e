import { type ApiClient, readData } from '@/services/api/client';
import type { Item } from '@/services/api/types';

import type { PageHighlight } from '../queue/changes';

const PAGE_SIZE = 500;

export function fetchUpdatedItems(api: ApiClient, updatedAfter?: string): Promise<Item[]> {
    return fetchAllResults((cursor) =>
        readData(
            api.GET('/items', { params: { query: { updatedAfter, cursor, limit: PAGE_SIZE } } }),
        ),
    );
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
