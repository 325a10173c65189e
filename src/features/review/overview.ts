import type { SqlExecutor } from '@/platform/sqlite';
import {
    listSourcedHighlights,
    type SourcedHighlight,
} from '@/services/database/highlightRepository';
import { getUser } from '@/services/database/userRepository';
import { getDayEnd } from '@/utils/localDay';

import { type ForecastDay, getQueueForecast } from './forecast';
import { hasVisibleHighlights } from './repositories/cardRepository';
import {
    listDailyQueue,
    listDueCardIds,
    listEarliestDueTimes,
    listUnstartedCardIds,
} from './repositories/queueRepository';
import { listDailyGrades } from './repositories/reviewLogRepository';
import { getAvailableDate } from './scheduling';

const FORECAST_DAY_COUNT = 7;
const NEW_HIGHLIGHT_BATCH_SIZE = 10;

/** What Review home and the summary show about one day. */
export interface ReviewOverview {
    hasHighlights: boolean;
    gradedCount: number;
    queue: SourcedHighlight[];
    /** The next due cards whatever the quota, for "Review more". */
    dueCardIds: string[];
    /** The next deferred cards, for "10 new highlights". */
    unstartedCardIds: string[];
    /** The first later day with a due card, or null if no highlight is in review. */
    nextDueDate: Date | null;
    /** Starts with tomorrow. */
    forecast: ForecastDay[];
}

export async function getReviewOverview(
    executor: SqlExecutor,
    today: Date,
): Promise<ReviewOverview> {
    const { dailyCardCount } = await getUser(executor);
    const grades = await listDailyGrades(executor, today);
    const [dueAt] = await listEarliestDueTimes(executor, 1);
    const tomorrow = getDayEnd(today);
    return {
        hasHighlights: await hasVisibleHighlights(executor),
        gradedCount: new Set(grades.map((entry) => entry.highlightId)).size,
        queue: await listSourcedHighlights(executor, await listDailyQueue(executor, today)),
        dueCardIds: await listDueCardIds(executor, today, dailyCardCount),
        unstartedCardIds: await listUnstartedCardIds(executor, NEW_HIGHLIGHT_BATCH_SIZE),
        nextDueDate: dueAt ? getAvailableDate({ dueAt, lastReviewedAt: null }, tomorrow) : null,
        forecast: (await getQueueForecast(executor, today, FORECAST_DAY_COUNT + 1)).slice(1),
    };
}
