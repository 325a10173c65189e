import { millisecondsInDay } from 'date-fns/constants';

import { formatLocalDate } from '@/utils/localDay';

const FIRST_YEAR_MILESTONES = [3, 7, 14, 30, 50, 100, 200];
const DAYS_IN_YEAR = 365;

export interface Streak {
    current: number;
    longest: number;
    lastDay: string | null;
}

/** Consecutive dates, as days since 1970-01-01. */
interface DateRange {
    firstDayIndex: number;
    lastDayIndex: number;
}

/** Derives the streak from `reviewDates`, which are distinct and ascending. */
export function deriveStreak(reviewDates: string[], today: Date): Streak {
    const todayIndex = getDayIndex(formatLocalDate(today));
    const ranges = groupConsecutiveDates(reviewDates);
    // After a flight west, a range can begin or end after today.
    const currentRanges = ranges.filter(
        (range) => range.lastDayIndex >= todayIndex - 1 && range.firstDayIndex <= todayIndex + 1,
    );
    return {
        current: getMaxDayCount(currentRanges),
        longest: getMaxDayCount(ranges),
        lastDay: reviewDates.at(-1) ?? null,
    };
}

/** Returns the lowest milestone that is at least `dayCount`. */
export function getNextMilestone(dayCount: number): number {
    return (
        FIRST_YEAR_MILESTONES.find((milestone) => milestone >= dayCount) ??
        Math.ceil(dayCount / DAYS_IN_YEAR) * DAYS_IN_YEAR
    );
}

function groupConsecutiveDates(dates: string[]): DateRange[] {
    const ranges: DateRange[] = [];
    for (const dayIndex of dates.map(getDayIndex)) {
        const lastRange = ranges.at(-1);
        if (lastRange?.lastDayIndex === dayIndex - 1) lastRange.lastDayIndex = dayIndex;
        else ranges.push({ firstDayIndex: dayIndex, lastDayIndex: dayIndex });
    }
    return ranges;
}

function getMaxDayCount(ranges: DateRange[]): number {
    return Math.max(0, ...ranges.map((range) => range.lastDayIndex - range.firstDayIndex + 1));
}

function getDayIndex(localDate: string): number {
    // A date without a time parses as UTC, where every day has 24 hours.
    return Date.parse(localDate) / millisecondsInDay;
}
