import { isPastDate, isSyncDue } from './syncState';

describe('isPastDate', () => {
    const now = new Date(2027, 0, 9, 12);

    it.each(['Saturday January 9, 2027', 'Freitag, 8. Januar 2027', '2027年1月10日', ''])(
        'is false for "%s"',
        (date) => {
            expect(isPastDate(date, now)).toBe(false);
        },
    );

    it.each(['Tuesday January 5, 2027', 'Friday January 9, 2026'])('is true for "%s"', (date) => {
        expect(isPastDate(date, now)).toBe(true);
    });
});

describe('isSyncDue', () => {
    it('is true before the first sync', () => {
        expect(isSyncDue(null, new Date(0))).toBe(true);
    });

    it.each([
        { failure: null, hourCount: 23, expected: false },
        { failure: null, hourCount: 24, expected: true },
        { failure: 'signedOut', hourCount: 0.5, expected: false },
        { failure: 'signedOut', hourCount: 1, expected: true },
    ] as const)(
        'is $expected $hourCount hours after failure $failure',
        ({ failure, hourCount, expected }) => {
            const lastResult = {
                finishedAt: new Date(0).toISOString(),
                failure,
                highlightCount: 0,
                incompleteCount: 0,
            };
            expect(isSyncDue(lastResult, new Date(hourCount * 3_600_000))).toBe(expected);
        },
    );
});
