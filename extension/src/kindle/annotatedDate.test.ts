import { isPastDate } from './annotatedDate';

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
