import type { RecordStore } from '@/services/sync/recordStore';
import { createArticle } from '@tests/articles';
import { createHighlight, createItem, createTestStore } from '@tests/records';

import {
    countLibraryItems,
    findItemInProgress,
    ITEM_ORDERS,
    LIBRARY_TABS,
    type LibraryFilter,
    listLibraryItems,
} from './libraryRepository';

const INBOX: LibraryFilter = { tab: 'inbox', type: null, order: 'newest' };
const FIRST_PAGE = { limit: 50, offset: 0 };

let store: RecordStore;

beforeEach(async () => {
    store = await createTestStore();
});

async function listTitles(filter: Partial<LibraryFilter>, page = FIRST_PAGE) {
    const items = await listLibraryItems(store.database, { ...INBOX, ...filter }, page);
    return items.map((item) => item.title);
}

it.each<[LibraryFilter['order'], string[]]>([
    ['newest', ['cedar', 'Aspen', 'birch']],
    ['oldest', ['birch', 'Aspen', 'cedar']],
    ['lastOpened', ['Aspen', 'cedar', 'birch']],
    ['title', ['Aspen', 'birch', 'cedar']],
])('sorts by %s', async (order, expected) => {
    await createItem(store, { title: 'birch', createdAt: '2027-01-01' });
    await createItem(store, {
        title: 'Aspen',
        createdAt: '2027-01-02',
        lastOpenedAt: '2027-01-05',
    });
    await createItem(store, { title: 'cedar', createdAt: '2027-01-03' });

    expect(await listTitles({ order })).toEqual(expected);
});

it.each(LIBRARY_TABS.flatMap((tab) => ITEM_ORDERS.map((order) => ({ tab, order }))))(
    'reads $tab by $order from an index',
    async (filter) => {
        const selectRows = jest.spyOn(store.database, 'selectRows');
        await listTitles({ ...filter, type: 'video' });
        const [sql, values] = selectRows.mock.calls[0]!;

        const plan = await store.database.selectRows(`EXPLAIN QUERY PLAN ${sql}`, values);

        expect(JSON.stringify(plan)).not.toContain('TEMP B-TREE');
    },
);

it('lists favorites from every location', async () => {
    await createItem(store, { title: 'Archived', location: 'archive', isFavorite: true });
    await createItem(store, { title: 'Ordinary' });

    expect(await listTitles({ tab: 'favorites' })).toEqual(['Archived']);
});

it('counts the undeleted items of one tab and type', async () => {
    await createArticle(store);
    await createArticle(store, { location: 'later' });
    await createArticle(store, { deletedAt: '2027-01-01' });
    await createItem(store, { type: 'book' });

    expect(await countLibraryItems(store.database, { ...INBOX, type: 'article' })).toBe(1);
});

it('repeats no item across pages when creation times are equal', async () => {
    for (const title of 'abcde') await createItem(store, { title, createdAt: '2027-01-01' });

    const pages = await Promise.all(
        [0, 2, 4].map((offset) => listTitles({}, { limit: 2, offset })),
    );

    expect(pages.flat().sort()).toEqual([...'abcde']);
});

it('leaves deleted highlights out of highlightCount', async () => {
    const itemId = await createItem(store);
    await createHighlight(store, { itemId });
    await createHighlight(store, { itemId, deletedAt: '2027-01-01' });

    expect(await listLibraryItems(store.database, INBOX, FIRST_PAGE)).toMatchObject([
        { highlightCount: 1 },
    ]);
});

it('continues with the last opened item that is neither finished nor archived', async () => {
    const lastOpenedAt = '2027-01-03';
    await createArticle(store, { progress: 0.5, lastOpenedAt: '2027-01-01' });
    const expected = await createArticle(store, { progress: 0.5, lastOpenedAt: '2027-01-02' });
    await createArticle(store, { progress: 0, lastOpenedAt });
    await createArticle(store, { progress: 0.5, lastOpenedAt, isRead: true });
    await createArticle(store, { progress: 0.5, lastOpenedAt, location: 'archive' });

    expect((await findItemInProgress(store.database))?.id).toBe(expected.id);
});
