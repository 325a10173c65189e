import fc from 'fast-check';

import type { Grade } from '@/services/api/types';
import { NEW_CARD_SCHEDULE } from '@/services/sync/cardProjection';

import { computeNextInterval, GRADES, type Schedule, scheduleCard } from './scheduling';

const GRADED_AT = new Date('2027-03-01T09:00:00Z');
const LEARNED_SCHEDULE = { ease: 2.5, intervalDays: 3, repetitions: 2 };

const gradeSequences = fc.array(fc.constantFrom(...GRADES), { maxLength: 200, size: 'max' });

function applyGrades(grades: Grade[]) {
    return grades.reduce<Schedule>(
        (schedule, grade) => scheduleCard(schedule, grade, GRADED_AT),
        NEW_CARD_SCHEDULE,
    );
}

it('gives 7.5 days and a new dueAt for good at interval 3 and ease 2.5', () => {
    expect(scheduleCard(LEARNED_SCHEDULE, 'good', GRADED_AT)).toEqual({
        ease: 2.5,
        intervalDays: 7.5,
        repetitions: 3,
        dueAt: '2027-03-08T21:00:00.000Z',
    });
});

it.each([
    { grade: 'again', intervalDays: 1, ease: 2.3, repetitions: 0 },
    { grade: 'hard', intervalDays: 3.6, ease: 2.35, repetitions: 3 },
    { grade: 'easy', intervalDays: 9.75, ease: 2.65, repetitions: 3 },
] as const)('gives $intervalDays days for $grade at interval 3', ({ grade, ...expected }) => {
    expect(scheduleCard(LEARNED_SCHEDULE, grade, GRADED_AT)).toMatchObject({
        ...expected,
        intervalDays: expect.closeTo(expected.intervalDays, 10),
    });
});

it('gives a new card 1, 1.2, 1 and 3.25 days', () => {
    const intervals = GRADES.map((grade) => computeNextInterval(NEW_CARD_SCHEDULE, grade));
    expect(intervals).toEqual([1, 1.2, 1, 3.25]);
});

it('gives 3 days for the second good', () => {
    expect(applyGrades(['good', 'good']).intervalDays).toBe(3);
});

it('multiplies the unrounded interval by ease for good after a first easy', () => {
    expect(applyGrades(['easy', 'good']).intervalDays).toBe(3.25 * 2.65);
});

it('restarts at 1 day for good after again', () => {
    expect(applyGrades(['easy', 'easy', 'again', 'good']).intervalDays).toBe(1);
});

it('caps intervalDays at 36,500', () => {
    expect(applyGrades(Array(20).fill('easy')).intervalDays).toBe(36_500);
});

describe('after any sequence of grades', () => {
    const schedules = gradeSequences.map(applyGrades);

    it('keeps ease between 1.3 and 3', () => {
        fc.assert(fc.property(schedules, ({ ease }) => ease >= 1.3 && ease <= 3));
    });

    it('keeps ease rounded to 2 decimals', () => {
        fc.assert(fc.property(schedules, ({ ease }) => ease === Number(ease.toFixed(2))));
    });

    it('keeps intervalDays at least 1', () => {
        fc.assert(fc.property(schedules, ({ intervalDays }) => intervalDays >= 1));
    });
});
