/** Simplified SM-2; see docs/review.md. */
import { millisecondsInDay } from 'date-fns/constants';
import { max } from 'date-fns/max';
import { startOfDay } from 'date-fns/startOfDay';

import type { Grade, ReviewCard } from '@/services/api/types';
import { getDayEnd } from '@/utils/localDay';

export const GRADES = ['again', 'hard', 'good', 'easy'] as const satisfies Grade[];

const MIN_EASE = 1.3;
const MAX_EASE = 3;
const EASE_CHANGES: Record<Grade, number> = { again: -0.2, hard: -0.15, good: 0, easy: 0.15 };

const FIRST_INTERVAL_DAYS = 1;
const SECOND_INTERVAL_DAYS = 3;
const MAX_INTERVAL_DAYS = 36_500;
const HARD_MULTIPLIER = 1.2;
const EASY_MULTIPLIER = 1.3;

export type Schedule = Pick<ReviewCard, 'ease' | 'intervalDays' | 'repetitions'>;

/** Returns the schedule that results from giving `grade` at `gradedAt`. */
export function scheduleCard(
    schedule: Schedule,
    grade: Grade,
    gradedAt: Date,
): Schedule & Pick<ReviewCard, 'dueAt'> {
    const intervalDays = computeNextInterval(schedule, grade);
    const ease = Math.min(Math.max(schedule.ease + EASE_CHANGES[grade], MIN_EASE), MAX_EASE);
    return {
        ease: Math.round(ease * 100) / 100,
        intervalDays,
        repetitions: grade === 'again' ? 0 : schedule.repetitions + 1,
        dueAt: new Date(gradedAt.getTime() + intervalDays * millisecondsInDay).toISOString(),
    };
}

/** Returns the `intervalDays` that `grade` would store. */
export function computeNextInterval(schedule: Schedule, grade: Grade): number {
    return Math.min(computeUncappedInterval(schedule, grade), MAX_INTERVAL_DAYS);
}

function computeUncappedInterval(
    { ease, intervalDays, repetitions }: Schedule,
    grade: Grade,
): number {
    switch (grade) {
        case 'again':
            return FIRST_INTERVAL_DAYS;
        case 'hard':
            return intervalDays * HARD_MULTIPLIER;
        case 'good':
            if (intervalDays >= SECOND_INTERVAL_DAYS) return intervalDays * ease;
            return repetitions === 0 ? FIRST_INTERVAL_DAYS : SECOND_INTERVAL_DAYS;
        case 'easy':
            return intervalDays * ease * EASY_MULTIPLIER;
    }
}

/** Returns the first local day from `today` on which `card` is due. */
export function getAvailableDate(
    card: Pick<ReviewCard, 'dueAt' | 'lastReviewedAt'>,
    today: Date,
): Date {
    // A day with 25 hours can hold both a grade and the dueAt that it produced.
    const dayAfterLastGrade = card.lastReviewedAt
        ? getDayEnd(new Date(card.lastReviewedAt))
        : today;
    return startOfDay(max([today, card.dueAt, dayAfterLastGrade]));
}
