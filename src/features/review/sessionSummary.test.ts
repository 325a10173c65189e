import '@/i18n';

import { describeStreak, measureReviewMinutes } from './sessionSummary';

it.each([
    [1, 1, 'Streak started', '2 more days to your 3-day milestone'],
    [7, 21, '7-day milestone', 'The next one is at 14 days'],
    [13, 21, 'Streak extended', '1 more day to your 14-day milestone'],
    [15, 21, 'Streak extended', '6 more days to match your longest streak'],
])('describes a streak of %i with a longest of %i', (current, longest, title, detail) => {
    expect(describeStreak({ current, longest })).toEqual({ title, detail });
});

it('leaves a break out of the review time', () => {
    const grades = ['08:00', '08:02', '20:00', '20:01'].map((time) => ({
        reviewedAt: `2027-01-14T${time}:00.000Z`,
    }));

    expect(measureReviewMinutes(grades)).toBe(4);
});
