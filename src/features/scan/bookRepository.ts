import type { SqlExecutor } from '@/platform/sqlite';
import type { Item } from '@/services/api/types';
import { selectCount } from '@/services/database/rows';

/** A book in the library or, without `id`, one that saving will create. */
export type BookChoice = Pick<Item, 'title' | 'author'> & Partial<Pick<Item, 'id' | 'coverUrl'>>;

/** Returns all books, the most recently changed first. */
export function listBooks(executor: SqlExecutor): Promise<BookChoice[]> {
    return executor.selectRows(
        `SELECT id, title, author, coverUrl FROM items
         WHERE type = 'book' AND deletedAt IS NULL ORDER BY updatedAt DESC`,
    );
}

export function getMaxSortOrder(executor: SqlExecutor, itemId: string): Promise<number> {
    return selectCount(executor, 'SELECT max(sortOrder) FROM highlights WHERE itemId = ?', [
        itemId,
    ]);
}
