import { t } from 'i18next';

import type { Topic } from './types';

/** Returns phrases such as "46 highlights" and "9 sources". A topic may have no highlights. */
export function describeTopicSize({ highlightIds, itemIds }: Topic): string[] {
    const sources = t('search.topics.sourceCount', { count: itemIds.length });
    if (highlightIds.length === 0) return [sources];
    return [t('common.highlightCount', { count: highlightIds.length }), sources];
}
