import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { LargeTitleBar } from '@/components/LargeTitleBar';
import { PanelSkeleton } from '@/components/PanelSkeleton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { useToday } from '@/hooks/useToday';
import { formatLongDate } from '@/i18n/formatDate';

import { OverviewPanels } from '../components/home/OverviewPanels';
import { StreakBadge } from '../components/StreakBadge';
import { useReviewOverview } from '../hooks/useReviewOverview';

export const ReviewHomeScreen: FC = () => {
    const { t } = useTranslation();
    const today = useToday();
    const query = useReviewOverview();
    return (
        <Screen>
            <LargeTitleBar
                overline={formatLongDate(today)}
                title={t('review.title')}
                trailing={<StreakBadge />}
            />
            <QueryView query={query} skeleton={<PanelSkeleton heights={[244, 124, 208]} />}>
                {(overview) => (
                    <ScrollBody>
                        <OverviewPanels overview={overview} />
                    </ScrollBody>
                )}
            </QueryView>
        </Screen>
    );
};
