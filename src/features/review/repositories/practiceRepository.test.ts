import type { RecordStore } from '@/services/sync/recordStore';
import { createHighlight, createItem, createTag, createTestStore } from '@tests/records';

import { type PracticeScope, selectPracticeHighlightIds } from './practiceRepository';
import { createCards, getRelativeTime, recordPractice } from '../testing/cards';

let store: RecordStore;

async function selectIds(scope: PracticeScope = {}) {
    return new Set(await selectPracticeHighlightIds(store.database, scope, new Date()));
}

beforeEach(async () => {
    store = await createTestStore({ dailyCardCount: 5 });
});

it('selects only highlights that are not due', async () => {
    await createCards(store, 6);
    const id = await createHighlight(store);

    expect(await selectIds()).toEqual(new Set([id]));
});

it("selects deferred highlights that today's queue does not reach", async () => {
    const ids = await createCards(store, 7, { isDeferred: true });

    expect(await selectIds()).toEqual(new Set(ids.slice(5)));
});

it('prefers highlights that were not seen today', async () => {
    const [seenId, ...unseenIds] = await createCards(store, 6, { dueAt: getRelativeTime(3) });
    await recordPractice(store, seenId!, [0]);

    expect(await selectIds()).toEqual(new Set(unseenIds));
});

it('skips highlights that are out of review', async () => {
    await createHighlight(store, { inReview: false });
    const id = await createHighlight(store);

    expect(await selectIds()).toEqual(new Set([id]));
});

it('selects from a book that is entirely out of review', async () => {
    await createHighlight(store);
    const itemId = await createItem(store);
    const id = await createHighlight(store, { itemId, inReview: false });

    expect(await selectIds({ itemId })).toEqual(new Set([id]));
});

it('covers tagged highlights and the highlights of tagged items', async () => {
    await createHighlight(store);
    const tagId = await createTag(store, 'nature');
    const expected = [
        await createHighlight(store, { tagIds: [tagId] }),
        await createHighlight(store, { itemId: await createItem(store, { tagIds: [tagId] }) }),
    ];

    expect(await selectIds({ tagId })).toEqual(new Set(expected));
});

it('can be limited to a list of highlights', async () => {
    await createHighlight(store);
    const highlightIds = [await createHighlight(store)];

    expect(await selectIds({ highlightIds })).toEqual(new Set(highlightIds));
});
