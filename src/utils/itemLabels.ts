import { t } from 'i18next';

import { formatDuration } from '@/i18n/formatDuration';
import type { Item } from '@/services/api/types';

const WORDS_PER_MINUTE = 238;
const MAX_FETCH_FAILURE_COUNT = 3;
const URL_PREFIX = /^https?:\/\/(www\.)?/i;

/** The title, or else the URL without its scheme. */
export function getItemTitle({ title, sourceUrl }: Pick<Item, 'title' | 'sourceUrl'>): string {
    return title || sourceUrl?.replace(URL_PREFIX, '').replace(/\/$/, '') || t('common.untitled');
}

export function getHostName(url: string): string {
    return url.replace(URL_PREFIX, '').replace(/[/?#:].*/, '');
}

/** The site of a page, and the author of anything else. */
export function getItemSource(item: Pick<Item, 'type' | 'author' | 'sourceUrl'>): string {
    const hostName = getHostName(item.sourceUrl ?? '');
    const source = item.type === 'article' ? hostName || item.author : item.author || hostName;
    return source || t(`library.types.${item.type}`);
}

/** Whether fetching has failed so often that the server keeps only the URL of `item`. */
export function isLinkOnly(item: Pick<Item, 'fetchFailureCount'>): boolean {
    return item.fetchFailureCount >= MAX_FETCH_FAILURE_COUNT;
}

/** "7 min" or "2 h 5 min" for the unread part of `item`, or null if its length is unknown. */
export function formatRemainingTime(
    item: Pick<Item, 'wordCount' | 'durationSeconds' | 'progress'>,
): string | null {
    const totalMinutes = (item.durationSeconds ?? 0) / 60 || item.wordCount / WORDS_PER_MINUTE;
    if (totalMinutes === 0) return null;

    return formatDuration(Math.max(1, Math.round(totalMinutes * (1 - item.progress))));
}
