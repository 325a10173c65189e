import type { Item } from '@/services/api/types';
import { findRecord } from '@/services/database/rows';
import type { RecordStore } from '@/services/sync/recordStore';

import { createItem, setFields } from './records';

/** Stores an article that the server has fetched. `fields` may hold server-owned fields. */
export async function createArticle(store: RecordStore, fields: Partial<Item> = {}) {
    const itemId = await createItem(store, { type: 'article', title: 'Walking' });
    await setFields(store, 'item', itemId, {
        sourceUrl: `https://example.org/${itemId}`,
        contentUpdatedAt: '2027-01-01T00:00:00.000Z',
        ...fields,
    });
    return (await findRecord(store.database, 'item', itemId))!;
}
