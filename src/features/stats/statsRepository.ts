import { addDays } from 'date-fns/addDays';

import type { SqlExecutor } from '@/platform/sqlite';
import { VISIBLE_HIGHLIGHTS } from '@/services/database/highlightRepository';
import { formatLocalDate } from '@/utils/localDay';

export interface PeriodCounts {
    readItemCount: number;
    highlightCount: number;
    /** The grades that were not undone, including those of practice. */
    reviewCount: number;
    /** The grades in `reviewCount` other than Again. */
    recalledCount: number;
}

/** Counts what the user did from the local day that starts at `startDate`. */
export async function countActivitySince(
    executor: SqlExecutor,
    startDate: Date,
): Promise<PeriodCounts> {
    const startTime = startDate.toISOString();
    const [counts] = await executor.selectRows<PeriodCounts>(
        `SELECT
             (SELECT count(*) FROM items WHERE deletedAt IS NULL AND isRead AND readAt >= ?)
                 AS readItemCount,
             (SELECT count(*) FROM ${VISIBLE_HIGHLIGHTS} WHERE highlights.createdAt >= ?)
                 AS highlightCount,
             count(*) AS reviewCount,
             count(*) FILTER (WHERE grade != 'again') AS recalledCount
         FROM reviewLogs WHERE deletedAt IS NULL AND localDate >= ?`,
        [startTime, startTime, formatLocalDate(startDate)],
    );
    return counts as PeriodCounts;
}

/** Returns the seconds read on each of the `dayCount` local days that end on `today`. */
export async function listDailyReadingSeconds(
    executor: SqlExecutor,
    today: Date,
    dayCount: number,
): Promise<number[]> {
    const dayRanges = Array.from({ length: dayCount }, (_, index) => {
        const dayStart = addDays(today, index + 1 - dayCount);
        return [dayStart, addDays(dayStart, 1)];
    });
    const rows = await executor.selectRows<{ seconds: number }>(
        `SELECT (
             SELECT total(seconds) FROM readingSessions WHERE deletedAt IS NULL
             AND startedAt >= day.value ->> 0 AND startedAt < day.value ->> 1
         ) AS seconds
         FROM json_each(?) AS day ORDER BY day.key`,
        [JSON.stringify(dayRanges)],
    );
    return rows.map((row) => row.seconds);
}
