import type { Plan } from '@/platform/billing';

const MONTH_COUNTS = { month: 1, year: 12 };

export function getMonthlyPrice({ price, period }: Plan): number {
    return price / MONTH_COUNTS[period];
}

/** Returns how much less `plan` costs a month than the most expensive of `plans`, rounded down. */
export function getDiscountPercent(plan: Plan, plans: Plan[]): number {
    const highestPrice = Math.max(...plans.map(getMonthlyPrice));
    return Math.floor((100 * (highestPrice - getMonthlyPrice(plan))) / highestPrice);
}

export function formatPrice(price: number, currencyCode: string): string {
    return price.toLocaleString(undefined, { style: 'currency', currency: currencyCode });
}
