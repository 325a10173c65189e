import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Quote from 'lucide-react-native/icons/quote';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstSyncGate } from '@/components/FirstSyncGate';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { StatusView } from '@/components/StatusView';
import { useOpenImport } from '@/hooks/useOpenImport';

import { DailyReviewPanel } from './DailyReviewPanel';
import { FinishedQueueView } from './FinishedQueueView';
import { ForecastPanel } from './ForecastPanel';
import { StreakPanel } from './StreakPanel';
import type { ReviewOverview } from '../../overview';
import { CardStackIllustration } from '../CardStackIllustration';

export const OverviewPanels: FC<{ overview: ReviewOverview }> = ({ overview }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const openImport = useOpenImport();

    if (!overview.hasHighlights) {
        return (
            <FirstSyncGate>
                <StatusView
                    illustration={<CardStackIllustration icon={Quote} isFilled />}
                    title={t('review.home.emptyTitle')}
                    message={t('review.home.emptyMessage')}
                    actions={[
                        { label: t('review.home.import'), icon: Download, onPress: openImport },
                    ]}
                />
            </FirstSyncGate>
        );
    }
    if (overview.queue.length === 0) {
        return (
            <FirstSyncGate>
                <FinishedQueueView overview={overview} />
                <StreakPanel />
                <ForecastPanel forecast={overview.forecast} />
            </FirstSyncGate>
        );
    }
    return (
        <>
            <DailyReviewPanel overview={overview} />
            <StreakPanel />
            <ForecastPanel forecast={overview.forecast} />
            <ListSection>
                <ListRow
                    icon={Shuffle}
                    label={t('review.practice.title')}
                    subtitle={t('review.practice.description')}
                    onPress={() => navigation.navigate('Practice')}
                />
            </ListSection>
        </>
    );
};
