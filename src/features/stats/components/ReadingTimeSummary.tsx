import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { ProgressRing } from '@/components/ProgressRing';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { formatDuration, splitDuration } from '@/i18n/formatDuration';

import { ReadingTrend } from './ReadingTrend';
import type { ReadingSummary } from '../readingSummary';

/** The ring of days read beside the total reading time, for a featured surface. */
export const ReadingTimeSummary: FC<{ summary: ReadingSummary }> = ({ summary }) => {
    const { t } = useTranslation();
    const isNarrow = useIsNarrowLayout();
    const { totalMinutes, readDayCount, dayCount } = summary;
    return (
        <Row gap="l" flexWrap="wrap">
            <Box accessible role="img" aria-label={t('stats.daysRead', { readDayCount, dayCount })}>
                <ProgressRing diameter={104} fraction={readDayCount / dayCount}>
                    <Text variant="headline" color="onFeatured" allowFontScaling={false}>
                        {readDayCount}
                    </Text>
                    <Text
                        variant="labelSmall"
                        color="onFeaturedMuted"
                        marginBottom="xs"
                        allowFontScaling={false}
                    >
                        {t('stats.ofDays', { count: dayCount })}
                    </Text>
                </ProgressRing>
            </Box>
            <Box flexGrow={1} flexBasis={116} gap="xxs">
                <Text variant="overline" color="brand" maxFontSizeMultiplier={1.4}>
                    {t('stats.readingTime')}
                </Text>
                <Row
                    accessible
                    role="group"
                    aria-label={formatDuration(totalMinutes)}
                    flexWrap="wrap"
                    columnGap="xs"
                >
                    {splitDuration(totalMinutes).map(({ value, unit }) => (
                        <Row key={unit} alignItems="baseline" gap="xs">
                            <Text
                                variant={isNarrow ? 'headline' : 'displayLarge'}
                                color="onFeatured"
                                maxFontSizeMultiplier={1.6}
                            >
                                {value}
                            </Text>
                            <Text
                                variant={isNarrow ? 'titleMedium' : 'titleLarge'}
                                color="onFeaturedMuted"
                                maxFontSizeMultiplier={1.6}
                            >
                                {unit}
                            </Text>
                        </Row>
                    ))}
                </Row>
                <ReadingTrend summary={summary} />
            </Box>
        </Row>
    );
};
