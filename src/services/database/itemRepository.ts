import type { SqlExecutor, SqlValue } from '@/platform/sqlite';
import type { Item } from '@/services/api/types';

import type { TableName } from './entities';
import { findRecord, selectRecords } from './rows';

const SUMMARY_FIELDS = [
    'id',
    'type',
    'title',
    'author',
    'sourceUrl',
    'coverUrl',
    'location',
    'isRead',
    'isFavorite',
    'progress',
    'status',
    'fetchFailureCount',
    'wordCount',
    'durationSeconds',
] as const;

/** What a row shows of an item. */
export interface ItemSummary extends Pick<Item, (typeof SUMMARY_FIELDS)[number]> {
    /** Whether the item opens in the reader. */
    hasContent: boolean;
    isDownloaded: boolean;
    highlightCount: number;
}

/** The tables that an ItemSummary is read from. */
export const ITEM_SUMMARY_TABLES: TableName[] = ['items', 'highlights', 'downloads'];

/** A condition for the items that the user has started and not finished. */
export const IS_IN_PROGRESS = 'items.progress > 0 AND NOT items.isRead';

/** Returns the item with `itemId`, even from Trash, or the item that it was merged into. */
export async function findItem(executor: SqlExecutor, itemId: string): Promise<Item | null> {
    const item = await findRecord(executor, 'item', itemId);
    return item?.mergedIntoId ? findItem(executor, item.mergedIntoId) : item;
}

/** Returns the item whose sourceUrl is exactly `url`, even from Trash. */
export async function findItemByUrl(executor: SqlExecutor, url: string): Promise<Item | null> {
    const sql = 'SELECT * FROM items WHERE sourceUrl = ? AND mergedIntoId IS NULL';
    const [item] = await selectRecords<Item>(executor, sql, [url]);
    return item ?? null;
}

/** Runs a query for ItemSummary rows. `clauses` start at FROM and include the table `items`. */
export function selectItemSummaries(
    executor: SqlExecutor,
    clauses: string,
    values: SqlValue[] = [],
): Promise<ItemSummary[]> {
    return selectRecords(
        executor,
        `SELECT ${SUMMARY_FIELDS.map((field) => `items.${field}`).join()},
            items.contentUpdatedAt IS NOT NULL AS hasContent,
            (SELECT downloadedAt IS NOT NULL FROM downloads WHERE itemId = items.id) AS isDownloaded,
            (SELECT count(*) FROM highlights WHERE itemId = items.id AND deletedAt IS NULL)
                AS highlightCount
        ${clauses}`,
        values,
    );
}

/** Returns the undeleted items among `itemIds`, in that order. */
export function listItemSummaries(
    executor: SqlExecutor,
    itemIds: string[],
): Promise<ItemSummary[]> {
    return selectItemSummaries(
        executor,
        `FROM json_each(?) AS requested CROSS JOIN items
        WHERE items.id = requested.value AND items.deletedAt IS NULL ORDER BY requested.key`,
        [JSON.stringify(itemIds)],
    );
}
