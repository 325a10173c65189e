import { addHours } from 'date-fns/addHours';
import { differenceInHours } from 'date-fns/differenceInHours';

import type { SqlExecutor } from '@/platform/sqlite';
import type { Page } from '@/services/database/page';

// The server purges a record this long after its deletedAt.
const RETENTION_HOURS = 30 * 24;

export interface TrashEntry {
    entity: 'item' | 'highlight';
    id: string;
    deletedAt: string;
    /** The text of a highlight. It is empty for an item. */
    text: string;
    title: string;
    author: string;
    sourceUrl: string | null;
    coverUrl: string | null;
}

// A merged duplicate is not the user's deletion, and a highlight needs its item to be restored.
const ENTRY_QUERIES = {
    items: `SELECT 'item' AS entity, id, deletedAt, '' AS text, title, author, sourceUrl, coverUrl
        FROM items WHERE mergedIntoId IS NULL`,
    highlights: `SELECT 'highlight' AS entity, highlights.id, highlights.deletedAt, text,
            title, author, sourceUrl, coverUrl
        FROM highlights JOIN items ON items.id = highlights.itemId WHERE items.deletedAt IS NULL`,
};

/** Returns the records of `kind` that can still be restored, last deleted first. */
export function listTrashEntries(
    executor: SqlExecutor,
    kind: keyof typeof ENTRY_QUERIES,
    currentTime: Date,
    { limit, offset }: Page,
): Promise<TrashEntry[]> {
    return executor.selectRows(
        `SELECT * FROM (${ENTRY_QUERIES[kind]}) WHERE deletedAt > ?
        ORDER BY deletedAt DESC, id LIMIT ? OFFSET ?`,
        [addHours(currentTime, -RETENTION_HOURS).toISOString(), limit, offset],
    );
}

/** Returns the days until `entry` is purged, rounded up. */
export function countRemainingDays(
    entry: Pick<TrashEntry, 'deletedAt'>,
    currentTime: Date,
): number {
    return Math.ceil((RETENTION_HOURS - differenceInHours(currentTime, entry.deletedAt)) / 24);
}
