import { addDays } from 'date-fns/addDays';

import type { SqlExecutor } from '@/platform/sqlite';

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
