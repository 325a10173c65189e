import Trash2 from 'lucide-react-native/icons/trash-2';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { PagedList } from '@/components/PagedList';
import { type RecordKind, RecordKindControl } from '@/components/RecordKindControl';
import { Screen } from '@/components/Screen';
import { StatusView } from '@/components/StatusView';
import { Text } from '@/components/Text';
import { TopAppBar } from '@/components/TopAppBar';
import { usePagedLocalQuery } from '@/hooks/usePagedLocalQuery';

import { TrashCard } from '../components/TrashCard';
import { listTrashEntries } from '../trashRepository';

export const TrashScreen: FC = () => {
    const { t } = useTranslation();
    const [kind, setKind] = useState<RecordKind>('items');
    const query = usePagedLocalQuery({
        queryKey: ['library', 'trash', kind],
        tables: ['items', 'highlights'],
        queryFn: (database, page) => listTrashEntries(database, kind, new Date(), page),
    });

    return (
        <Screen>
            <TopAppBar title={t('library.trash.title')} />
            <Box paddingHorizontal="xl" paddingBottom="m" gap="m">
                <RecordKindControl value={kind} onChange={setKind} />
                {query.data?.length ? (
                    <Text variant="bodySmall" color="onSurfaceMuted" textAlign="center">
                        {t('library.trash.notice')}
                    </Text>
                ) : null}
            </Box>
            <PagedList
                key={kind}
                query={query}
                renderRow={(entry) => <TrashCard entry={entry} />}
                emptyView={
                    <StatusView
                        icon={Trash2}
                        tone="neutral"
                        title={t(`library.trash.empty.${kind}`)}
                        message={t('library.trash.emptyMessage')}
                    />
                }
            />
        </Screen>
    );
};
