import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';

import { MissingRecordView } from '@/components/MissingRecordView';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { TopAppBar } from '@/components/TopAppBar';
import { useRouteParams } from '@/navigation/useRouteParams';

import { TaggedRecords } from '../components/TaggedRecords';
import { TagMenuButton } from '../components/TagMenuButton';
import { useTagUsages } from '../hooks/useTagUsages';

export const TagDetailScreen: FC = () => {
    const navigation = useNavigation();
    const { tagId } = useRouteParams<'TagDetail'>();
    const query = useTagUsages();
    const tag = query.data?.find(({ id }) => id === tagId);

    return (
        <Screen>
            <TopAppBar
                trailing={tag && <TagMenuButton tag={tag} onRemove={() => navigation.goBack()} />}
            />
            <QueryView query={query}>
                {() => (tag ? <TaggedRecords tag={tag} /> : <MissingRecordView kind="tag" />)}
            </QueryView>
        </Screen>
    );
};
