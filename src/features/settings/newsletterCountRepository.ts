import type { SqlExecutor } from '@/platform/sqlite';
import { selectCount } from '@/services/database/rows';

/** Counts the newsletters in Inbox that were neither opened nor marked as read. */
export function countNewNewsletters(executor: SqlExecutor): Promise<number> {
    return selectCount(
        executor,
        `SELECT count(*) FROM items WHERE type = 'newsletter' AND location = 'inbox'
         AND deletedAt IS NULL AND lastOpenedAt IS NULL AND NOT isRead`,
    );
}
