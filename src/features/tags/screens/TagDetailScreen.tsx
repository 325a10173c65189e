import { useNavigation } from '@react-navigation/native';
import Hash from 'lucide-react-native/icons/hash';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { StatusView } from '@/components/StatusView';
import { TopAppBar } from '@/components/TopAppBar';
import { useRouteParams } from '@/navigation/useRouteParams';

import { TaggedRecords } from '../components/TaggedRecords';
import { TagMenuButton } from '../components/TagMenuButton';
import { useTagUsages } from '../hooks/useTagUsages';

export const TagDetailScreen: FC = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { tagId } = useRouteParams<'TagDetail'>();
    const query = useTagUsages();
    const tag = query.data?.find(({ id }) => id === tagId);

    const missingView = (
        <StatusView
            icon={Hash}
            tone="neutral"
            title={t('tags.missing.title')}
            message={t('tags.missing.message')}
        />
    );

    return (
        <Screen>
            <TopAppBar
                trailing={tag && <TagMenuButton tag={tag} onRemove={() => navigation.goBack()} />}
            />
            <QueryView query={query}>
                {() => (tag ? <TaggedRecords tag={tag} /> : missingView)}
            </QueryView>
        </Screen>
    );
};
