import '@/i18n';

import type { ReviewCard } from '@/services/api/types';

import { describeDueStatus, describeInterval } from './describeSchedule';

const TODAY = new Date(2027, 0, 14);

function buildCard(dueAt: Date, isDeferred = false) {
    return { dueAt: dueAt.toISOString(), isDeferred, lastReviewedAt: null } as ReviewCard;
}

it.each([
    [1, '1 day'],
    [1.2, '1.2 days'],
    [3 * 1.2, '3.6 days'],
    [7.5, '7.5 days'],
    [9.75, '9.8 days'],
    [18.75, '19 days'],
    [60, '2 months'],
    [900, '2.5 years'],
    [36_500, '100 years'],
])('describes an interval of %d days as %s', (intervalDays, expected) => {
    expect(describeInterval(intervalDays)).toBe(expected);
});

it.each([
    ['Due today', buildCard(new Date(2027, 0, 2))],
    ['Due tomorrow', buildCard(new Date(2027, 0, 15, 23))],
    ['Due in 8 days', buildCard(new Date(2027, 0, 22, 1))],
    ['Not started', buildCard(new Date(2027, 0, 2), true)],
])('describes a card as %s', (expected, card) => {
    expect(describeDueStatus(card, TODAY)).toBe(expected);
});
