import type { SqlExecutor } from '@/platform/sqlite';
import type { ReviewLog } from '@/services/api/types';
import { selectRecords } from '@/services/database/rows';
import { formatLocalDate } from '@/utils/localDay';

export type GradeEntry = Pick<ReviewLog, 'id' | 'highlightId' | 'grade' | 'reviewedAt'>;

/** Returns the local dates that have a grade or practice, ascending. */
export async function listReviewDates(executor: SqlExecutor): Promise<string[]> {
    const rows = await executor.selectRows<{ localDate: string }>(
        'SELECT localDate FROM reviewDates ORDER BY localDate',
    );
    return rows.map((row) => row.localDate);
}

/** Returns the grades of the local day `today` without practice, oldest first. */
export function listDailyGrades(executor: SqlExecutor, today: Date): Promise<GradeEntry[]> {
    return executor.selectRows(
        `SELECT id, highlightId, grade, reviewedAt FROM reviewLogs
         WHERE localDate = ? AND isPractice = 0 AND deletedAt IS NULL ORDER BY createdAt, rowid`,
        [formatLocalDate(today)],
    );
}

/** Returns the log of `highlightId`, newest first. */
export function listHighlightLogs(
    executor: SqlExecutor,
    highlightId: string,
): Promise<ReviewLog[]> {
    return selectRecords(
        executor,
        `SELECT * FROM reviewLogs WHERE highlightId = ? AND deletedAt IS NULL
         ORDER BY createdAt DESC, rowid DESC`,
        [highlightId],
    );
}
