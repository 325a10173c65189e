import type { WeekOptions } from 'date-fns';

import type { SqlExecutor } from '@/platform/sqlite';
import { countVisibleHighlights } from '@/services/database/highlightRepository';

import { getPeriodStart, type Period } from './periods';
import { countActivitySince, type PeriodCounts } from './statsRepository';

export interface ActivityCounts extends Record<Period, PeriodCounts> {
    totalHighlightCount: number;
}

export async function getActivityCounts(
    executor: SqlExecutor,
    today: Date,
    weekOptions: WeekOptions,
): Promise<ActivityCounts> {
    return {
        week: await countActivitySince(executor, getPeriodStart('week', today, weekOptions)),
        month: await countActivitySince(executor, getPeriodStart('month', today, weekOptions)),
        totalHighlightCount: await countVisibleHighlights(executor),
    };
}
