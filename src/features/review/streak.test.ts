import { deriveStreak, getNextMilestone } from './streak';

const TODAY = new Date(2027, 0, 14);

it('is zero without reviews', () => {
    expect(deriveStreak([], TODAY)).toEqual({ current: 0, longest: 0, lastDay: null });
});

it('stays current while lastDay is yesterday', () => {
    expect(deriveStreak(['2027-01-12', '2027-01-13'], TODAY).current).toBe(2);
});

it('resets current but keeps longest once lastDay is before yesterday', () => {
    expect(deriveStreak(['2027-01-11', '2027-01-12'], TODAY)).toEqual({
        current: 0,
        longest: 2,
        lastDay: '2027-01-12',
    });
});

it('starts again after a missed day', () => {
    expect(deriveStreak(['2027-01-11', '2027-01-12', '2027-01-14'], TODAY).current).toBe(1);
});

it('continues across the end of a year', () => {
    expect(deriveStreak(['2026-12-31', '2027-01-01'], TODAY).longest).toBe(2);
});

it('is not interrupted by a date from a clock that was a year ahead', () => {
    expect(deriveStreak(['2027-01-13', '2027-01-14', '2028-01-10'], TODAY).current).toBe(2);
});

it.each([
    [1, 3],
    [7, 7],
    [201, 365],
    [366, 730],
])('gives a streak of %i the next milestone %i', (dayCount, expected) => {
    expect(getNextMilestone(dayCount)).toBe(expected);
});
