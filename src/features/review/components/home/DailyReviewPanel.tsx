import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { Box } from '@/components/Box';
import { FeaturedPanel } from '@/components/FeaturedPanel';
import { ItemCover } from '@/components/ItemCover';
import { ProgressRing } from '@/components/ProgressRing';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';

import type { ReviewOverview } from '../../overview';
import { estimateReviewMinutes } from '../../sessionSummary';
import { RingFigure } from '../RingFigure';

const MIN_REGULAR_WINDOW_WIDTH = 384;
const REGULAR_LAYOUT = {
    ringDiameter: 132,
    numeralVariant: 'displayLarge',
    maxCoverCount: 4,
} as const;
const COMPACT_LAYOUT = {
    ringDiameter: 104,
    numeralVariant: 'displayMedium',
    maxCoverCount: 3,
} as const;

export const DailyReviewPanel: FC<{ overview: ReviewOverview }> = ({ overview }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { width, fontScale } = useWindowDimensions();
    const { ringDiameter, numeralVariant, maxCoverCount } =
        width / fontScale < MIN_REGULAR_WINDOW_WIDTH ? COMPACT_LAYOUT : REGULAR_LAYOUT;

    const { queue, gradedCount } = overview;
    const totalCount = gradedCount + queue.length;
    const phase = gradedCount > 0 ? 'started' : 'unstarted';
    const sources = [...new Map(queue.map((highlight) => [highlight.itemId, highlight])).values()];

    return (
        <FeaturedPanel gap="xl">
            <Row gap="xl">
                <ProgressRing fraction={gradedCount / totalCount} diameter={ringDiameter}>
                    <RingFigure
                        value={queue.length}
                        numeralVariant={numeralVariant}
                        unit={t('review.home.cardsDue', { count: queue.length })}
                    />
                </ProgressRing>
                <Box flex={1} gap="xxs">
                    <Text variant="overline" color="brand" maxFontSizeMultiplier={1.4}>
                        {t('review.home.dailyReview')}
                    </Text>
                    <Text variant="titleLarge" color="onFeatured" maxFontSizeMultiplier={1.4}>
                        {t(`review.home.${phase}.title`, { gradedCount, totalCount })}
                    </Text>
                    <Text variant="bodySmall" color="onFeaturedMuted" maxFontSizeMultiplier={1.6}>
                        {t(`review.home.${phase}.duration`, {
                            count: estimateReviewMinutes(queue.length),
                        })}
                    </Text>
                    <Row aria-hidden gap="xs" marginTop="s">
                        {sources.slice(0, maxCoverCount).map((source) => (
                            <ItemCover key={source.itemId} source={source} width={28} />
                        ))}
                        {sources.length > maxCoverCount && (
                            <Text
                                variant="labelSmall"
                                color="onFeaturedMuted"
                                allowFontScaling={false}
                            >
                                +{sources.length - maxCoverCount}
                            </Text>
                        )}
                    </Row>
                </Box>
            </Row>
            <ActionButton
                variant="brand"
                label={t(`review.home.${phase}.action`)}
                icon={ArrowRight}
                iconSide="trailing"
                onPress={() => navigation.navigate('ReviewSession')}
            />
        </FeaturedPanel>
    );
};
