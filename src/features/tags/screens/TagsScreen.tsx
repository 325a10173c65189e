import Hash from 'lucide-react-native/icons/hash';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstSyncGate } from '@/components/FirstSyncGate';
import { PanelSkeleton } from '@/components/PanelSkeleton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { StatusView } from '@/components/StatusView';
import { TopAppBar } from '@/components/TopAppBar';

import { TagBrowser } from '../components/TagBrowser';
import { useTagUsages } from '../hooks/useTagUsages';

export const TagsScreen: FC = () => {
    const { t } = useTranslation();
    const query = useTagUsages();
    const emptyView = (
        <FirstSyncGate>
            <StatusView
                icon={Hash}
                title={t('tags.empty.title')}
                message={t('tags.empty.message')}
            />
        </FirstSyncGate>
    );

    return (
        <Screen>
            <TopAppBar title={t('tags.title')} />
            <QueryView query={query} skeleton={<PanelSkeleton heights={[52, 66, 66, 66, 66]} />}>
                {(tags) => (tags.length > 0 ? <TagBrowser tags={tags} /> : emptyView)}
            </QueryView>
        </Screen>
    );
};
