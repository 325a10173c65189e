import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { TopAppBar } from '@/components/TopAppBar';

import { NotionStep } from '../components/NotionStep';

export const NotionExportScreen: FC = () => {
    const { t } = useTranslation();
    return (
        <Screen>
            <TopAppBar title={t('exports.notion.title')} />
            <NotionStep />
        </Screen>
    );
};
