import type { SqlExecutor, SqlValue } from '@/platform/sqlite';
import { VISIBLE_HIGHLIGHTS } from '@/services/database/highlightRepository';
import { selectRecords } from '@/services/database/rows';
import { formatLocalDate, getDayEnd } from '@/utils/localDay';

import type { ReviewFlag } from './cardRepository';
import { listDailyQueue } from './queueRepository';

/** At most one field is set. Without one, the scope is the whole library. */
export interface PracticeScope {
    itemId?: string;
    tagId?: string;
    highlightIds?: string[];
}

/**
 * Returns up to `dailyCardCount` random highlights of `scope` that are not due. It prefers those
 * not seen `today`, and takes highlights that are out of review only when there are no others.
 */
export async function selectPracticeHighlightIds(
    executor: SqlExecutor,
    scope: PracticeScope,
    today: Date,
): Promise<string[]> {
    const { condition, values } = buildScopeFilter(scope);
    const queueIds = await listDailyQueue(executor, today);
    const highlights = await selectRecords<ReviewFlag>(
        executor,
        `SELECT highlights.id, inReview
         FROM ${VISIBLE_HIGHLIGHTS} JOIN reviewCards ON reviewCards.id = highlights.id
         WHERE ${condition} AND (dueAt >= ? OR isUnstarted OR NOT inReview)
             AND highlights.id NOT IN (SELECT value FROM json_each(?))
         ORDER BY inReview DESC, highlights.id IN (
             SELECT highlightId FROM reviewLogs WHERE localDate = ? AND deletedAt IS NULL
         ), random()
         LIMIT (SELECT dailyCardCount FROM users)`,
        [
            ...values,
            getDayEnd(today).toISOString(),
            JSON.stringify(queueIds),
            formatLocalDate(today),
        ],
    );
    const includedHighlights = highlights.filter((highlight) => highlight.inReview);
    return (includedHighlights.length > 0 ? includedHighlights : highlights).map(({ id }) => id);
}

function buildScopeFilter(scope: PracticeScope): { condition: string; values: SqlValue[] } {
    if (scope.itemId) return { condition: 'itemId = ?', values: [scope.itemId] };
    if (scope.tagId) {
        return { condition: 'instr(highlights.tagIds || items.tagIds, ?)', values: [scope.tagId] };
    }
    if (scope.highlightIds) {
        return {
            condition: 'highlights.id IN (SELECT value FROM json_each(?))',
            values: [JSON.stringify(scope.highlightIds)],
        };
    }
    return { condition: 'true', values: [] };
}
