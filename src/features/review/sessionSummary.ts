import { millisecondsInMinute } from 'date-fns/constants';
import { t } from 'i18next';

import type { GradeEntry } from './repositories/reviewLogRepository';
import { getNextMilestone, type Streak } from './streak';

const TYPICAL_CARD_DURATION_MS = 24_000;
// A longer time between two grades is a break.
const MAX_CARD_DURATION_MS = 3 * millisecondsInMinute;

export function estimateReviewMinutes(cardCount: number): number {
    return convertToMinutes(cardCount * TYPICAL_CARD_DURATION_MS);
}

/** Returns the time spent on `grades`. The first card, and one after a break, count as typical. */
export function measureReviewMinutes(grades: Pick<GradeEntry, 'reviewedAt'>[]): number {
    const times = grades.map((entry) => Date.parse(entry.reviewedAt));
    const durations = times
        .map((time, index) => time - (times[index - 1] ?? -Infinity))
        .map((duration) => (duration > MAX_CARD_DURATION_MS ? TYPICAL_CARD_DURATION_MS : duration));
    return convertToMinutes(durations.reduce((total, duration) => total + duration, 0));
}

/** Returns what the summary says of `streak`: what was reached, and the nearest goal. */
export function describeStreak({ current, longest }: Omit<Streak, 'lastDay'>): {
    title: string;
    detail: string;
} {
    const milestone = getNextMilestone(current);
    if (milestone === current) {
        return {
            title: t('review.summary.milestone', { count: current }),
            detail: t('review.summary.nextMilestone', { count: getNextMilestone(current + 1) }),
        };
    }
    return {
        title: t(current > 1 ? 'review.summary.streakExtended' : 'review.summary.streakStarted'),
        detail:
            current < longest && longest <= milestone
                ? t('review.summary.daysToLongest', { count: longest - current })
                : t('review.summary.daysToMilestone', { count: milestone - current, milestone }),
    };
}

function convertToMinutes(durationMs: number): number {
    return Math.max(1, Math.round(durationMs / millisecondsInMinute));
}
