import { t } from 'i18next';

/** "12,345". */
export function formatCount(count: number): string {
    return t('common.count', { count });
}

/** "42%" for a `fraction` of 0.42. */
export function formatPercent(fraction: number): string {
    return t('common.percent', { percent: Math.round(fraction * 100) });
}
