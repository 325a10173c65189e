import type { SqlExecutor } from '@/platform/sqlite';
import type { Item } from '@/services/api/types';

import { findRecord } from './rows';

/** Returns the item with `itemId`, even from Trash, or the item that it was merged into. */
export async function findItem(executor: SqlExecutor, itemId: string): Promise<Item | null> {
    const item = await findRecord(executor, 'item', itemId);
    return item?.mergedIntoId ? findItem(executor, item.mergedIntoId) : item;
}
