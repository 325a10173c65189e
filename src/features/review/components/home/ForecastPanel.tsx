import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ColumnChart } from '@/components/ColumnChart';
import { PanelHeader } from '@/components/PanelHeader';
import { SurfacePanel } from '@/components/SurfacePanel';
import { formatWeekday } from '@/i18n/formatDate';

import type { ForecastDay } from '../../forecast';

export const ForecastPanel: FC<{ forecast: ForecastDay[] }> = ({ forecast }) => {
    const { t } = useTranslation();
    const totalCount = forecast.reduce((total, day) => total + day.cardCount, 0);
    const columns = forecast.map(({ date, cardCount }, index) => ({
        label: formatWeekday(date, 'short'),
        value: cardCount,
        accessibilityLabel: t('review.home.forecastDay', {
            weekday: formatWeekday(date, 'long'),
            count: cardCount,
        }),
        isEmphasized: index === 0,
    }));
    return (
        <SurfacePanel gap="s">
            <PanelHeader
                title={t('review.home.forecastTitle', { count: forecast.length })}
                detail={t('review.cardCount', { count: totalCount })}
            />
            <ColumnChart columns={columns} maxBarHeight={96} />
        </SurfacePanel>
    );
};
