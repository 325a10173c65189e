import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { StatusView } from '@/components/StatusView';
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
        <StatusView
            icon={Trash2}
            tone="neutral"
            title={t('highlights.missingTitle')}
            message={t('highlights.missingMessage')}
            actions={[
                { label: t('highlights.openTrash'), onPress: () => navigation.navigate('Trash') },
            ]}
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
