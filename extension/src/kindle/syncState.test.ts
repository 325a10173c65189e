import { isSyncDue } from './syncState';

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
