import type { SqlExecutor } from '@/platform/sqlite';
import { type ItemSummary, selectItemSummaries } from '@/services/database/itemRepository';
import type { Page } from '@/services/database/page';

/** Returns the newsletters in every location except Trash, newest first. */
export function listNewsletters(executor: SqlExecutor, page: Page): Promise<ItemSummary[]> {
    return selectItemSummaries(
        executor,
        `FROM items WHERE type = 'newsletter' AND deletedAt IS NULL
        ORDER BY createdAt DESC, id DESC LIMIT ? OFFSET ?`,
        [page.limit, page.offset],
    );
}
