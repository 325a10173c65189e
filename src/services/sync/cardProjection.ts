/** Derives a local card from its highlight and log until the server's copy is pulled. */
import { addDays } from 'date-fns/addDays';

import type { SqlExecutor } from '@/platform/sqlite';
import type { ReviewCard, ReviewLog, Schemas } from '@/services/api/types';
import { findRecord, insertRow, selectRecords, updateRow } from '@/services/database/rows';

export const NEW_CARD_SCHEDULE = {
    ease: 2.5,
    intervalDays: 1,
    repetitions: 0,
    lastReviewedAt: null,
} satisfies Partial<ReviewCard>;

/** Returns the clock time of `savedAt` on the next local date. */
export function computeFirstDueTime(savedAt: Date): Date {
    return addDays(savedAt, 1);
}

export function insertNewCard(
    executor: SqlExecutor,
    highlightId: string,
    savedAt: string,
): Promise<void> {
    const dueAt = computeFirstDueTime(new Date(savedAt)).toISOString();
    return insertRow(executor, 'reviewCards', {
        ...NEW_CARD_SCHEDULE,
        id: highlightId,
        dueAt,
        firstDueAt: dueAt,
        updatedAt: savedAt,
    });
}

export async function applyGrade(
    executor: SqlExecutor,
    log: Schemas['ReviewLogCreate'],
): Promise<void> {
    if (log.isPractice) return;
    const { ease, intervalDays, repetitions, dueAt, reviewedAt: lastReviewedAt } = log;
    const schedule = { ease, intervalDays, repetitions, dueAt, lastReviewedAt };
    await updateRow(executor, 'reviewCards', log.highlightId, schedule);
}

/** Sets the card of the undone log entry `logId` from its latest other grade, or back to new. */
export async function revertGrade(executor: SqlExecutor, logId: string): Promise<void> {
    const log = await findRecord(executor, 'reviewLog', logId);
    if (!log || log.isPractice) return;
    const [latestLog] = await selectRecords<ReviewLog>(
        executor,
        `SELECT * FROM reviewLogs
         WHERE highlightId = ? AND id != ? AND deletedAt IS NULL AND NOT isPractice
         ORDER BY createdAt DESC, rowid DESC LIMIT 1`,
        [log.highlightId, logId],
    );
    if (latestLog) return applyGrade(executor, latestLog);

    const card = await findRecord(executor, 'reviewCard', log.highlightId);
    if (card) {
        await updateRow(executor, 'reviewCards', card.id, {
            ...NEW_CARD_SCHEDULE,
            dueAt: card.firstDueAt,
        });
    }
}
