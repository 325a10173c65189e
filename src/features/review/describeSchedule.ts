import { daysInYear, monthsInYear } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { t } from 'i18next';

import type { ReviewCard } from '@/services/api/types';

import { getAvailableDate } from './scheduling';

const MIN_DAYS_SHOWN_AS_MONTHS = 60;
const MIN_DAYS_SHOWN_AS_YEARS = 730;

/** "7.5 days", "19 days", "4 months" or "2.5 years". */
export function describeInterval(intervalDays: number): string {
    const yearCount = intervalDays / daysInYear;
    if (intervalDays >= MIN_DAYS_SHOWN_AS_YEARS) {
        return t('review.interval.years', { count: roundForDisplay(yearCount) });
    }
    if (intervalDays >= MIN_DAYS_SHOWN_AS_MONTHS) {
        return t('review.interval.months', { count: Math.round(yearCount * monthsInYear) });
    }
    return t('review.interval.days', { count: roundForDisplay(intervalDays) });
}

/** "today", "tomorrow" or "in 8 days". */
export function describeRelativeDate(date: Date, today: Date): string {
    const dayCount = differenceInCalendarDays(date, today);
    if (dayCount === 0) return t('review.relativeDate.today');
    if (dayCount === 1) return t('review.relativeDate.tomorrow');
    return t('review.relativeDate.later', { interval: describeInterval(dayCount) });
}

/** "Due tomorrow", or "Not started" for a deferred card without a grade. */
export function describeDueStatus(card: ReviewCard, today: Date): string {
    if (card.isDeferred && card.lastReviewedAt === null) return t('review.schedule.notStarted');
    const date = describeRelativeDate(getAvailableDate(card, today), today);
    return t('review.schedule.due', { date });
}

function roundForDisplay(value: number): number {
    return value < 10 ? Math.round(value * 10) / 10 : Math.round(value);
}
