import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { ColumnChart } from '@/components/ColumnChart';
import { PanelHeader } from '@/components/PanelHeader';
import { SurfacePanel } from '@/components/SurfacePanel';
import { Text } from '@/components/Text';

import type { ReadingSummary } from '../readingSummary';

const LABEL_FORMATS = {
    week: { weekday: 'short' },
    month: { month: 'short', day: 'numeric' },
} as const;

export const MinutesChartPanel: FC<{ summary: ReadingSummary }> = ({ summary }) => {
    const { t, i18n } = useTranslation();
    const navigation = useNavigation();
    const { period, totalMinutes, averageMinutes, bars, currentBarIndex } = summary;

    if (totalMinutes === 0) {
        return (
            <SurfacePanel gap="m">
                <PanelHeader title={t('stats.chart.title')} />
                <Text color="onSurfaceVariant">{t('stats.chart.empty')}</Text>
                <ActionButton
                    isCompact
                    variant="tonal"
                    label={t('stats.chart.openLibrary')}
                    onPress={() =>
                        navigation.navigate('Home', { screen: 'Library' }, { pop: true })
                    }
                />
            </SurfacePanel>
        );
    }

    const columns = bars.map(({ startDate, minutes }, index) => {
        const label = startDate.toLocaleDateString(i18n.language, LABEL_FORMATS[period]);
        return {
            label,
            value: minutes,
            accessibilityLabel: t(`stats.chart.bars.${period}`, { label, count: minutes }),
            isEmphasized: index === currentBarIndex,
            isValueHidden: index > currentBarIndex,
        };
    });
    return (
        <SurfacePanel gap="m">
            <PanelHeader
                title={t('stats.chart.title')}
                detail={t('stats.chart.average', { count: averageMinutes })}
            />
            <ColumnChart key={period} columns={columns} maxBarHeight={132} />
        </SurfacePanel>
    );
};
