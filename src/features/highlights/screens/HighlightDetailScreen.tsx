import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecordView } from '@/components/MissingRecordView';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { TopAppBar } from '@/components/TopAppBar';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useRouteParams } from '@/navigation/useRouteParams';
import { listSourcedHighlights } from '@/services/database/highlightRepository';

import { HighlightActions } from '../components/HighlightActions';
import { HighlightEditor } from '../components/HighlightEditor';

export const HighlightDetailScreen: FC = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { highlightId } = useRouteParams<'HighlightDetail'>();
    const query = useLocalQuery({
        queryKey: ['highlightDetail', highlightId],
        tables: ['highlights', 'items'],
        queryFn: async (database) =>
            (await listSourcedHighlights(database, [highlightId]))[0] ?? null,
    });

    const missingView = (
        <MissingRecordView
            kind="highlight"
            action={{
                label: t('highlights.openTrash'),
                onPress: () => navigation.navigate('Trash'),
            }}
        />
    );

    return (
        <Screen>
            <TopAppBar
                title={t('highlights.title')}
                trailing={query.data && <HighlightActions highlight={query.data} />}
            />
            <QueryView query={query}>
                {(highlight) =>
                    highlight ? <HighlightEditor highlight={highlight} /> : missingView
                }
            </QueryView>
        </Screen>
    );
};
