import { t } from 'i18next';

import { formatShortDate } from '@/i18n/formatDate';
import type { Item } from '@/services/api/types';
import type { ItemContent } from '@/services/downloads/downloadManager';
import tokens from '@/theme/tokens.json';
import { getHostName, getItemTitle } from '@/utils/itemLabels';
import { isEmbedUrl } from '@reader/protocol/embedOrigins';
import type { DocumentSource, MediaSource, ReaderFormat } from '@reader/protocol/hostMessages';

// The teal palette, which is dark enough for the player's light controls.
const PLAYER_PALETTE_INDEX = 6;

export function getReaderFormat({ fileFormat }: Item): ReaderFormat {
    return fileFormat === 'epub' || fileFormat === 'pdf' ? fileFormat : 'article';
}

export function hasPlayer({ type }: Item): boolean {
    return type === 'video' || type === 'podcast';
}

export function buildDocumentSource(item: Item, content: ItemContent): DocumentSource {
    const format = getReaderFormat(item);
    if (format !== 'article') {
        return { format, fileSize: item.fileSize ?? 0, pageLabel: t('reader.page') };
    }
    return {
        format,
        overline: getHostName(item.sourceUrl ?? '') || t(`library.types.${item.type}`),
        title: getItemTitle(item),
        byline: [item.author, formatShortDate(new Date(item.createdAt))]
            .filter(Boolean)
            .join(' · '),
        html: content.contentHtml ?? '',
        media: buildMediaSource(item),
        transcript: content.transcript ?? [],
        chapters: (content.chapters ?? []).map(({ start, title }, index, { length }) => ({
            start,
            title,
            label: t('reader.chapterOfCount', { number: index + 1, chapterCount: length, title }),
        })),
        labels: t('reader.player', { returnObjects: true }),
    };
}

function buildMediaSource({ type, mediaUrl, durationSeconds, coverUrl }: Item): MediaSource | null {
    if (!mediaUrl || (type === 'video' && !isEmbedUrl(mediaUrl))) return null;
    return {
        kind: type === 'video' ? 'video' : 'audio',
        url: mediaUrl,
        durationSeconds: durationSeconds ?? 0,
        coverUrl,
        fillColor: tokens.coverPalettes[PLAYER_PALETTE_INDEX]?.fillColor ?? '',
    };
}
