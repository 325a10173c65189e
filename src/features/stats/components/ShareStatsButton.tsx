import Share from 'lucide-react-native/icons/share';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { ShareSheet } from '@/features/sharing/components/ShareSheet';
import { formatDuration } from '@/i18n/formatDuration';

import { ActivityTiles } from './ActivityTiles';
import { ReadingTimeSummary } from './ReadingTimeSummary';
import { useActivityCounts } from '../hooks/useActivityCounts';
import { useReadingSummaries } from '../hooks/useReadingSummaries';
import type { Period } from '../periods';

export const ShareStatsButton: FC<{ period: Period }> = ({ period }) => {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const summary = useReadingSummaries().data?.[period];
    const counts = useActivityCounts().data;
    if (!summary || !counts) return null;

    const title = t('stats.share.title');
    const heading = t(`stats.share.headings.${period}`);
    const text = t('stats.share.text', {
        heading,
        duration: formatDuration(summary.totalMinutes),
        count: counts[period].reviewCount,
    });
    return (
        <>
            <IconButton icon={Share} label={title} onPress={() => setIsOpen(true)} />
            <ShareSheet isOpen={isOpen} title={title} text={text} onClose={() => setIsOpen(false)}>
                <Text variant="titleLarge" color="onFeatured">
                    {heading}
                </Text>
                <ReadingTimeSummary summary={summary} />
                <ActivityTiles counts={counts} period={period} />
            </ShareSheet>
        </>
    );
};
