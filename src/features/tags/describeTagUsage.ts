import { t } from 'i18next';

import type { TagUsage } from './tagUsageRepository';

/** "2 items · 14 highlights", without a count that is 0. */
export function describeTagUsage({ itemCount, highlightCount }: TagUsage): string {
    const parts = [
        itemCount > 0 && t('common.itemCount', { count: itemCount }),
        highlightCount > 0 && t('common.highlightCount', { count: highlightCount }),
    ];
    return parts.filter(Boolean).join(' · ') || t('tags.unused');
}
