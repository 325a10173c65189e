import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TopAppBar } from '@/components/TopAppBar';

import { ShareStatsButton } from '../components/ShareStatsButton';
import { StatsPanels } from '../components/StatsPanels';
import { type Period, PERIODS } from '../periods';

export const StatsScreen: FC = () => {
    const { t } = useTranslation();
    const [period, setPeriod] = useState<Period>('week');
    const options = PERIODS.map((value) => ({ value, label: t(`stats.periods.${value}`) }));
    return (
        <Screen>
            <TopAppBar title={t('stats.title')} trailing={<ShareStatsButton period={period} />} />
            <Box paddingHorizontal="xl" paddingBottom="s">
                <SegmentedControl
                    label={t('stats.period')}
                    options={options}
                    value={period}
                    onChange={setPeriod}
                />
            </Box>
            <StatsPanels period={period} />
        </Screen>
    );
};
