import type { WeekOptions } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import type { SqlExecutor } from '@/platform/sqlite';

import { getPeriodStart, type Period } from './periods';
import { listDailyReadingSeconds } from './statsRepository';

const DAYS_PER_BAR: Record<Period, number> = { week: 1, month: daysInWeek };

export interface ReadingSummary {
    period: Period;
    dayCount: number;
    readDayCount: number;
    totalMinutes: number;
    /** Per day, up to and including today. */
    averageMinutes: number;
    /** The total of the period before this one, after the same number of days. */
    previousMinutes: number;
    /** The whole period, oldest first. */
    bars: { startDate: Date; minutes: number }[];
    /** The index of the bar that includes today. */
    currentBarIndex: number;
}

/** Summarizes the reading time of the week and of the month that contain `today`. */
export async function getReadingSummaries(
    executor: SqlExecutor,
    today: Date,
    weekOptions: WeekOptions,
): Promise<Record<Period, ReadingSummary>> {
    return {
        week: await summarizePeriod(executor, 'week', today, weekOptions),
        month: await summarizePeriod(executor, 'month', today, weekOptions),
    };
}

async function summarizePeriod(
    executor: SqlExecutor,
    period: Period,
    today: Date,
    weekOptions: WeekOptions,
): Promise<ReadingSummary> {
    const periodStart = getPeriodStart(period, today, weekOptions);
    const previousEnd = addDays(periodStart, -1);
    const previousStart = getPeriodStart(period, previousEnd, weekOptions);
    const dailyMinutes = await listDailyMinutes(executor, periodStart, today);
    const previousDailyMinutes = await listDailyMinutes(executor, previousStart, previousEnd);
    const dayCount = period === 'week' ? daysInWeek : getDaysInMonth(today);
    const daysPerBar = DAYS_PER_BAR[period];
    const totalMinutes = sumValues(dailyMinutes);
    return {
        period,
        dayCount,
        readDayCount: dailyMinutes.filter((minutes) => minutes > 0).length,
        totalMinutes,
        averageMinutes: Math.round(totalMinutes / dailyMinutes.length),
        previousMinutes: sumValues(previousDailyMinutes.slice(0, dailyMinutes.length)),
        bars: Array.from({ length: Math.ceil(dayCount / daysPerBar) }, (_, barIndex) => {
            const dayIndex = barIndex * daysPerBar;
            return {
                startDate: addDays(periodStart, dayIndex),
                minutes: sumValues(dailyMinutes.slice(dayIndex, dayIndex + daysPerBar)),
            };
        }),
        currentBarIndex: Math.floor((dailyMinutes.length - 1) / daysPerBar),
    };
}

async function listDailyMinutes(
    executor: SqlExecutor,
    firstDate: Date,
    lastDate: Date,
): Promise<number[]> {
    const dayCount = differenceInCalendarDays(lastDate, firstDate) + 1;
    const dailySeconds = await listDailyReadingSeconds(executor, lastDate, dayCount);
    // Each day is rounded before summing, so that the bars add up to totalMinutes.
    return dailySeconds.map((seconds) => Math.round(seconds / 60));
}

function sumValues(values: number[]): number {
    return values.reduce((sum, value) => sum + value, 0);
}
