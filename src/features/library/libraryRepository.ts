import type { SqlExecutor, SqlValue } from '@/platform/sqlite';
import type { Item } from '@/services/api/types';
import {
    IS_IN_PROGRESS,
    type ItemSummary,
    selectItemSummaries,
} from '@/services/database/itemRepository';
import type { Page } from '@/services/database/page';
import { selectCount } from '@/services/database/rows';

export const LIBRARY_TABS = ['inbox', 'later', 'archive', 'favorites'] as const;
export const ITEM_ORDERS = ['newest', 'oldest', 'lastOpened', 'title'] as const;

export type LibraryTab = (typeof LIBRARY_TABS)[number];
export type ItemOrder = (typeof ITEM_ORDERS)[number];

export interface LibraryFilter {
    tab: LibraryTab;
    /** Null selects all types. */
    type: Item['type'] | null;
    order: ItemOrder;
}

// Each clause matches an index of the library migration.
const ORDER_CLAUSES: Record<ItemOrder, string> = {
    newest: 'createdAt DESC, id DESC',
    oldest: 'createdAt, id',
    lastOpened: 'lastOpenedAt DESC, createdAt DESC, id DESC',
    title: 'title COLLATE NOCASE, id',
};

export function listLibraryItems(
    executor: SqlExecutor,
    filter: LibraryFilter,
    { limit, offset }: Page,
): Promise<ItemSummary[]> {
    const { clauses, values } = buildFilterClauses(filter);
    return selectItemSummaries(
        executor,
        `${clauses} ORDER BY ${ORDER_CLAUSES[filter.order]} LIMIT ? OFFSET ?`,
        [...values, limit, offset],
    );
}

export function countLibraryItems(executor: SqlExecutor, filter: LibraryFilter): Promise<number> {
    const { clauses, values } = buildFilterClauses(filter);
    return selectCount(executor, `SELECT count(*) ${clauses}`, values);
}

export async function isLibraryEmpty(executor: SqlExecutor): Promise<boolean> {
    const rows = await executor.selectRows('SELECT 1 FROM items WHERE deletedAt IS NULL LIMIT 1');
    return rows.length === 0;
}

/** Returns the unfinished item outside Archive that was opened last. */
export async function findItemInProgress(executor: SqlExecutor): Promise<ItemSummary | null> {
    const [item] = await selectItemSummaries(
        executor,
        `FROM items WHERE deletedAt IS NULL AND ${IS_IN_PROGRESS}
            AND location != 'archive' AND contentUpdatedAt IS NOT NULL
        ORDER BY lastOpenedAt DESC LIMIT 1`,
    );
    return item ?? null;
}

function buildFilterClauses({ tab, type }: LibraryFilter): { clauses: string; values: SqlValue[] } {
    const conditions = [
        'deletedAt IS NULL',
        tab === 'favorites' ? 'isFavorite = 1' : 'location = ?',
    ];
    const values: SqlValue[] = tab === 'favorites' ? [] : [tab];
    if (type) {
        conditions.push('type = ?');
        values.push(type);
    }
    return { clauses: `FROM items WHERE ${conditions.join(' AND ')}`, values };
}
