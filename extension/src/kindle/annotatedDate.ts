import { addDays } from 'date-fns/addDays';

/**
 * Whether a later highlight is certain to change `annotatedDate`, which has no time of day.
 * Comparing only the year and the day of the month works in every store's language, and the
 * adjacent days cover Amazon's time zone. A date in another month at worst repeats a download.
 */
export function isPastDate(annotatedDate: string, now: Date): boolean {
    const numbers = annotatedDate.match(/\d+/g)?.map(Number);
    if (!numbers) return false;
    return [-1, 0, 1]
        .map((dayOffset) => addDays(now, dayOffset))
        .every(
            (date) => !numbers.includes(date.getFullYear()) || !numbers.includes(date.getDate()),
        );
}
