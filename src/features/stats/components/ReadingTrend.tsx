import Minus from 'lucide-react-native/icons/minus';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { formatDuration } from '@/i18n/formatDuration';

import type { ReadingSummary } from '../readingSummary';

const TREND_ICONS = { up: TrendingUp, down: TrendingDown, equal: Minus, none: null };

/** Compares the reading time of a period with that of the period before it. */
export const ReadingTrend: FC<{ summary: ReadingSummary }> = ({ summary }) => {
    const { t } = useTranslation();
    const trend = getTrend(summary);
    const icon = TREND_ICONS[trend];
    const duration = formatDuration(Math.abs(summary.totalMinutes - summary.previousMinutes));
    const period = t(`stats.thisPeriod.${summary.period}`);
    return (
        <Row gap="xs">
            {icon && <Icon icon={icon} size={14} color="onFeaturedMuted" />}
            <Text
                variant="bodySmall"
                color="onFeaturedMuted"
                flexShrink={1}
                maxFontSizeMultiplier={1.6}
            >
                {t(`stats.trend.${trend}`, { duration, period })}
            </Text>
        </Row>
    );
};

function getTrend({ totalMinutes, previousMinutes }: ReadingSummary): keyof typeof TREND_ICONS {
    if (totalMinutes === 0) return 'none';
    if (totalMinutes === previousMinutes) return 'equal';
    return totalMinutes > previousMinutes ? 'up' : 'down';
}
