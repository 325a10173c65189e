import type { WeekOptions } from 'date-fns';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

/** Calendar periods, not the last 7 or 30 days. */
export const PERIODS = ['week', 'month'] as const;
export type Period = (typeof PERIODS)[number];

export function getPeriodStart(period: Period, date: Date, weekOptions: WeekOptions): Date {
    return period === 'week' ? startOfWeek(date, weekOptions) : startOfMonth(date);
}
