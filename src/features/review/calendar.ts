import type { Day } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { getCalendars } from 'expo-localization';

const MONDAY = 1;

/** Returns the seven days of the week that contains `date`, as the device's region orders them. */
export function listWeekDates(date: Date): Date[] {
    const firstDate = startOfWeek(date, getWeekOptions());
    return Array.from({ length: daysInWeek }, (_, index) => addDays(firstDate, index));
}

/** Returns the whole weeks that overlap the month of `date`. */
export function listMonthWeeks(date: Date): Date[][] {
    const month = { start: startOfMonth(date), end: endOfMonth(date) };
    return eachWeekOfInterval(month, getWeekOptions()).map(listWeekDates);
}

export function getWeekOptions(): { weekStartsOn: Day } {
    // Sunday is 1 in expo-localization and 0 in date-fns.
    const { firstWeekday } = getCalendars()[0];
    return { weekStartsOn: firstWeekday ? ((firstWeekday - 1) as Day) : MONDAY };
}
