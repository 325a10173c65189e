import type { SqlExecutor } from '@/platform/sqlite';
import type { Highlight, Item } from '@/services/api/types';
import {
    findItem,
    type ItemSummary,
    selectItemSummaries,
} from '@/services/database/itemRepository';
import type { Page } from '@/services/database/page';
import { selectRecords } from '@/services/database/rows';

export const HIGHLIGHT_ORDERS = ['position', 'newest', 'favorites'] as const;

export type HighlightOrder = (typeof HIGHLIGHT_ORDERS)[number];
export type ItemDetail = Item & ItemSummary;

const ORDER_CLAUSES: Record<HighlightOrder, string> = {
    position: 'sortOrder, createdAt, id',
    newest: 'createdAt DESC, sortOrder DESC, id',
    favorites: 'isFavorite DESC, sortOrder, createdAt, id',
};

export async function findItemDetail(
    executor: SqlExecutor,
    itemId: string,
): Promise<ItemDetail | null> {
    const item = await findItem(executor, itemId);
    if (!item) return null;

    const [summary] = await selectItemSummaries(executor, 'FROM items WHERE id = ?', [item.id]);
    return summary ? { ...item, ...summary } : null;
}

export function listHighlightPage(
    executor: SqlExecutor,
    itemId: string,
    order: HighlightOrder,
    { limit, offset }: Page,
): Promise<Highlight[]> {
    return selectRecords(
        executor,
        `SELECT * FROM highlights WHERE itemId = ? AND deletedAt IS NULL
        ORDER BY ${ORDER_CLAUSES[order]} LIMIT ? OFFSET ?`,
        [itemId, limit, offset],
    );
}
