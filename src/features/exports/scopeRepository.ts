import type { SqlExecutor } from '@/platform/sqlite';

export interface ScopeCounts {
    itemCount: number;
    highlightCount: number;
}

/** Counts what an export of `tagId`, or else of the whole library, contains. */
export async function countScopeRecords(executor: SqlExecutor, tagId = ''): Promise<ScopeCounts> {
    // instr finds the empty string in every row.
    const [counts = { itemCount: 0, highlightCount: 0 }] = await executor.selectRows<ScopeCounts>(
        `SELECT count(DISTINCT items.id) AS itemCount, count(highlights.itemId) AS highlightCount
         FROM items LEFT JOIN highlights
             ON highlights.itemId = items.id AND highlights.deletedAt IS NULL
         WHERE items.deletedAt IS NULL AND (instr(items.tagIds, ?) OR instr(highlights.tagIds, ?))`,
        [tagId, tagId],
    );
    return counts;
}
