import { addDays } from 'date-fns/addDays';

import type { SqlExecutor } from '@/platform/sqlite';

import { getPeriodStart, type Period, PERIOD_DAY_COUNTS } from './periods';
import { listDailyReadingSeconds } from './statsRepository';

const DAYS_PER_BAR: Record<Period, number> = { week: 1, month: 7 };

export interface ReadingSummary {
    period: Period;
    totalMinutes: number;
    /** The total of the period of the same length before this one. */
    previousMinutes: number;
    readDayCount: number;
    /** Oldest first. */
    bars: { startDate: Date; minutes: number }[];
}

/** Summarizes the reading time of the week and of the month that end on `today`. */
export async function getReadingSummaries(
    executor: SqlExecutor,
    today: Date,
): Promise<Record<Period, ReadingSummary>> {
    const dailySeconds = await listDailyReadingSeconds(
        executor,
        today,
        2 * PERIOD_DAY_COUNTS.month,
    );
    // Each day is rounded before summing, so that the bars add up to totalMinutes.
    const dailyMinutes = dailySeconds.map((seconds) => Math.round(seconds / 60));
    return {
        week: summarizePeriod('week', today, dailyMinutes),
        month: summarizePeriod('month', today, dailyMinutes),
    };
}

function summarizePeriod(period: Period, today: Date, dailyMinutes: number[]): ReadingSummary {
    const dayCount = PERIOD_DAY_COUNTS[period];
    const daysPerBar = DAYS_PER_BAR[period];
    const periodMinutes = dailyMinutes.slice(-dayCount);
    return {
        period,
        totalMinutes: sumValues(periodMinutes),
        previousMinutes: sumValues(dailyMinutes.slice(-2 * dayCount, -dayCount)),
        readDayCount: periodMinutes.filter((minutes) => minutes > 0).length,
        bars: Array.from({ length: dayCount / daysPerBar }, (_, barIndex) => {
            const dayIndex = barIndex * daysPerBar;
            return {
                startDate: addDays(getPeriodStart(period, today), dayIndex),
                minutes: sumValues(periodMinutes.slice(dayIndex, dayIndex + daysPerBar)),
            };
        }),
    };
}

function sumValues(values: number[]): number {
    return values.reduce((sum, value) => sum + value, 0);
}
