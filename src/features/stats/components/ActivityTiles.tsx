import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import Flame from 'lucide-react-native/icons/flame';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Layers from 'lucide-react-native/icons/layers';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { MetricTile } from '@/components/MetricTile';
import { Row } from '@/components/Row';
import { useStreak } from '@/features/review/hooks/useStreak';
import { formatCount } from '@/i18n/formatNumber';

import type { ActivityCounts } from '../activityCounts';
import type { Period } from '../periods';

interface ActivityTilesProps {
    counts: ActivityCounts;
    period: Period;
}

export const ActivityTiles: FC<ActivityTilesProps> = ({ counts, period }) => {
    const { t } = useTranslation();
    const { current = 0, longest = 0 } = useStreak() ?? {};
    const { readItemCount, highlightCount, reviewCount } = counts[period];
    const otherPeriod = period === 'week' ? 'month' : 'week';
    const describeOtherPeriod = (count: number): string =>
        t('stats.tiles.inPeriod', { count, period: t(`stats.thisPeriod.${otherPeriod}`) });

    return (
        <Box gap="m">
            <Row gap="m">
                <MetricTile
                    icon={BookOpenCheck}
                    value={formatCount(readItemCount)}
                    label={t('stats.tiles.itemsRead', { count: readItemCount })}
                    detail={describeOtherPeriod(counts[otherPeriod].readItemCount)}
                />
                <MetricTile
                    icon={Highlighter}
                    value={formatCount(highlightCount)}
                    label={t('stats.tiles.highlights', { count: highlightCount })}
                    detail={t('stats.tiles.inAll', { count: counts.totalHighlightCount })}
                />
            </Row>
            <Row gap="m">
                <MetricTile
                    icon={Flame}
                    isAccented={current > 0}
                    value={formatCount(current)}
                    label={t('stats.tiles.streak')}
                    detail={t('stats.tiles.longest', { count: longest })}
                />
                <MetricTile
                    icon={Layers}
                    value={formatCount(reviewCount)}
                    label={t('stats.tiles.cardsReviewed', { count: reviewCount })}
                    detail={describeOtherPeriod(counts[otherPeriod].reviewCount)}
                />
            </Row>
        </Box>
    );
};
