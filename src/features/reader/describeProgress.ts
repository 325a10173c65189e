import { t } from 'i18next';

import { formatPercent } from '@/i18n/formatNumber';
import type { Item } from '@/services/api/types';
import { formatRemainingTime, getHostName } from '@/utils/itemLabels';
import type { ReadingLocation } from '@reader/protocol/pageMessages';

import { hasPlayer } from './documentSource';

/** Returns the text of the top bar, such as "12 min read", "42% · 7 min left" or "Page 3 of 12". */
export function describeProgress(
    item: Item,
    { progress, sectionIndex }: ReadingLocation,
    sectionCount: number,
): string {
    if (hasPlayer(item)) return getHostName(item.sourceUrl ?? '');
    if (item.fileFormat === 'pdf') {
        const number = progress === 1 ? sectionCount : sectionIndex + 1;
        return t('reader.pageOfCount', { number, pageCount: sectionCount });
    }

    const percent = Math.round(progress * 100);
    const time = formatRemainingTime({ ...item, progress });
    if (time === null || percent === 100) return formatPercent(progress);
    return percent === 0
        ? t('reader.readingTime', { time })
        : t('reader.progressAndTime', { percent, time });
}
