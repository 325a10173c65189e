import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { PanelSkeleton } from '@/components/PanelSkeleton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { TopAppBar } from '@/components/TopAppBar';

import { ExportForm } from '../components/ExportForm';
import { NothingToExport } from '../components/NothingToExport';
import { useScopeCounts } from '../hooks/useScopeCounts';

const SKELETON_HEIGHTS = [88, 70, 70, 70, 70];

export const ExportScreen: FC = () => {
    const { t } = useTranslation();
    const countsQuery = useScopeCounts();
    return (
        <Screen>
            <TopAppBar title={t('exports.title')} />
            <QueryView query={countsQuery} skeleton={<PanelSkeleton heights={SKELETON_HEIGHTS} />}>
                {({ itemCount }) => (itemCount > 0 ? <ExportForm /> : <NothingToExport />)}
            </QueryView>
        </Screen>
    );
};
