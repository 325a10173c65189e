import fc from 'fast-check';

import type { RecordStore } from '@/services/sync/recordStore';
import { createHighlight, createItem, createTestStore } from '@tests/records';

import { FIRST_CURSOR, readFeedPage } from './feedPages';

async function createHighlights(store: RecordStore, highlightCount: number) {
    const itemId = await createItem(store);
    const ids = await Promise.all(
        Array.from({ length: highlightCount }, () => createHighlight(store, { itemId })),
    );
    return { itemId, ids };
}

async function readFeedIds(store: RecordStore, seed: string, entryCount: number) {
    const ids: string[] = [];
    let cursor = FIRST_CURSOR;
    while (ids.length < entryCount) {
        const page = await readFeedPage(store.database, seed, cursor);
        ids.push(...page.entries.map((entry) => entry.highlight.id));
        cursor = page.nextCursor!;
    }
    return ids.slice(0, entryCount);
}

it('repeats no highlight until all have appeared', async () => {
    const property = fc.asyncProperty(
        fc.string(),
        fc.integer({ min: 2, max: 140 }),
        async (seed, highlightCount) => {
            const store = await createTestStore();
            const { ids } = await createHighlights(store, highlightCount);

            const feedIds = await readFeedIds(store, seed, 2 * highlightCount);

            expect(new Set(feedIds.slice(0, highlightCount))).toEqual(new Set(ids));
            expect(new Set(feedIds.slice(highlightCount))).toEqual(new Set(ids));
        },
    );
    await fc.assert(property, { numRuns: 20 });
});

it('returns the same order for the same seed', async () => {
    const store = await createTestStore();
    await createHighlights(store, 30);

    expect(await readFeedIds(store, 'a', 30)).toEqual(await readFeedIds(store, 'a', 30));
});

it('returns another order for another seed', async () => {
    const store = await createTestStore();
    await createHighlights(store, 30);

    expect(await readFeedIds(store, 'a', 30)).not.toEqual(await readFeedIds(store, 'b', 30));
});

it('omits the highlights of a deleted item', async () => {
    const store = await createTestStore();
    const { itemId } = await createHighlights(store, 100);
    const { ids } = await createHighlights(store, 2);
    await store.writeRecords((writer) => writer.deleteRecord('item', itemId));

    expect(new Set(await readFeedIds(store, 'a', 40))).toEqual(new Set(ids));
});

it.each([0, 1])('ends in a library of %i highlights', async (highlightCount) => {
    const store = await createTestStore();
    await createHighlights(store, highlightCount);

    const page = await readFeedPage(store.database, 'a', FIRST_CURSOR);

    expect(page).toEqual({ entries: [], nextCursor: null });
});
