import type { SqlExecutor } from '@/platform/sqlite';
import type { Highlight } from '@/services/api/types';
import {
    SOURCED_HIGHLIGHT_COLUMNS,
    type SourcedHighlight,
    VISIBLE_HIGHLIGHTS,
} from '@/services/database/highlightRepository';
import { selectCount, selectRecords } from '@/services/database/rows';

import type { Schedule } from '../scheduling';

/** Everything that a review shows of one card. */
export type ScheduledHighlight = SourcedHighlight & Schedule;

export type ReviewFlag = Pick<Highlight, 'id' | 'inReview'>;

export async function findScheduledHighlight(
    executor: SqlExecutor,
    highlightId: string,
): Promise<ScheduledHighlight | null> {
    const [highlight] = await selectRecords<ScheduledHighlight>(
        executor,
        `SELECT ${SOURCED_HIGHLIGHT_COLUMNS}, ease, intervalDays, repetitions
         FROM ${VISIBLE_HIGHLIGHTS} JOIN reviewCards ON reviewCards.id = highlights.id
         WHERE highlights.id = ?`,
        [highlightId],
    );
    return highlight ?? null;
}

export function listItemReviewFlags(executor: SqlExecutor, itemId: string): Promise<ReviewFlag[]> {
    return selectRecords(
        executor,
        'SELECT id, inReview FROM highlights WHERE itemId = ? AND deletedAt IS NULL',
        [itemId],
    );
}

export async function hasVisibleHighlights(executor: SqlExecutor): Promise<boolean> {
    return (await selectCount(executor, `SELECT 1 FROM ${VISIBLE_HIGHLIGHTS} LIMIT 1`)) > 0;
}
