import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { PanelHeader } from '@/components/PanelHeader';
import { ProgressLine } from '@/components/ProgressLine';
import { Row } from '@/components/Row';
import { SurfacePanel } from '@/components/SurfacePanel';
import { Text } from '@/components/Text';
import { formatPercent } from '@/i18n/formatNumber';

import type { PeriodCounts } from '../statsRepository';

/** The share of a period's grades that were not Again. */
export const RetentionPanel: FC<{ counts: PeriodCounts }> = ({ counts }) => {
    const { t } = useTranslation();
    const { reviewCount, recalledCount } = counts;
    const header = <PanelHeader title={t('stats.retention.title')} />;

    if (reviewCount === 0) {
        return (
            <SurfacePanel gap="s">
                {header}
                <Text color="onSurfaceVariant">{t('stats.retention.empty')}</Text>
            </SurfacePanel>
        );
    }
    const fraction = recalledCount / reviewCount;
    return (
        <SurfacePanel gap="m">
            <Row justifyContent="space-between" flexWrap="wrap" columnGap="m">
                {header}
                <Text variant="headline" maxFontSizeMultiplier={1.4}>
                    {formatPercent(fraction)}
                </Text>
            </Row>
            <ProgressLine fraction={fraction} />
            <Text variant="bodySmall" color="onSurfaceMuted">
                {t('stats.retention.detail', { recalledCount, count: reviewCount })}
            </Text>
        </SurfacePanel>
    );
};
