import { subDays } from 'date-fns/subDays';

export const PERIODS = ['week', 'month'] as const;
export type Period = (typeof PERIODS)[number];

/** A period ends today. A month is four whole weeks, so that its bars are comparable. */
export const PERIOD_DAY_COUNTS: Record<Period, number> = { week: 7, month: 28 };

export function getPeriodStart(period: Period, today: Date): Date {
    return subDays(today, PERIOD_DAY_COUNTS[period] - 1);
}
