import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { startOfDay } from 'date-fns/startOfDay';

/** Returns the date of `time` in the device's time zone, such as "2027-01-14". */
export function formatLocalDate(time: Date): string {
    return formatISO(time, { representation: 'date' });
}

/** Returns the first instant after the local day of `time`. */
export function getDayEnd(time: Date): Date {
    return startOfDay(addDays(time, 1));
}
