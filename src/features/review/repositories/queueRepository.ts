/** Every query here reads a bounded range of the index reviewCardsByQueuePosition. */
import type { SqlExecutor, SqlValue } from '@/platform/sqlite';
import { formatLocalDate, getDayEnd } from '@/utils/localDay';

const GRADED_ON_DATE = `SELECT DISTINCT highlightId FROM reviewLogs
    WHERE localDate = ? AND isPractice = 0 AND deletedAt IS NULL`;

// Listing both values of isUnstarted lets SQLite seek by dueAt within each.
const DUE_CARDS = `SELECT id FROM reviewCards
    WHERE isEligible AND isUnstarted IN (0, 1) AND dueAt < ? AND id NOT IN (${GRADED_ON_DATE})
    ORDER BY isUnstarted, dueAt, queueOrder, id`;

/** Returns the cards left in the queue of `today`, in review order. */
export function listDailyQueue(executor: SqlExecutor, today: Date): Promise<string[]> {
    const localDate = formatLocalDate(today);
    return selectIds(
        executor,
        `${DUE_CARDS} LIMIT max(
             0, (SELECT dailyCardCount FROM users) - (SELECT count(*) FROM (${GRADED_ON_DATE}))
         )`,
        [getDayEnd(today).toISOString(), localDate, localDate],
    );
}

/** Returns up to `limit` cards that are due `today`, in review order, whatever the quota. */
export function listDueCardIds(
    executor: SqlExecutor,
    today: Date,
    limit: number,
): Promise<string[]> {
    const values = [getDayEnd(today).toISOString(), formatLocalDate(today), limit];
    return selectIds(executor, `${DUE_CARDS} LIMIT ?`, values);
}

/** Returns the next `limit` deferred cards that have no grade yet. */
export function listUnstartedCardIds(executor: SqlExecutor, limit: number): Promise<string[]> {
    return selectIds(
        executor,
        `SELECT id FROM reviewCards WHERE isEligible AND isUnstarted = 1
         ORDER BY dueAt, queueOrder, id LIMIT ?`,
        [limit],
    );
}

/** Returns the `limit` earliest values of `dueAt` among eligible cards, ascending. */
export async function listEarliestDueTimes(
    executor: SqlExecutor,
    limit: number,
): Promise<string[]> {
    const rows = await executor.selectRows<{ dueAt: string }>(
        `SELECT dueAt FROM reviewCards WHERE isEligible AND isUnstarted = 0
         UNION ALL SELECT dueAt FROM reviewCards WHERE isEligible AND isUnstarted = 1
         ORDER BY dueAt LIMIT ?`,
        [limit],
    );
    return rows.map((row) => row.dueAt);
}

async function selectIds(
    executor: SqlExecutor,
    sql: string,
    values: SqlValue[],
): Promise<string[]> {
    const rows = await executor.selectRows<{ id: string }>(sql, values);
    return rows.map((row) => row.id);
}
