import type { FC } from 'react';

import { PanelSkeleton } from '@/components/PanelSkeleton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { TopAppBar } from '@/components/TopAppBar';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useRouteParams } from '@/navigation/useRouteParams';
import { ITEM_SUMMARY_TABLES } from '@/services/database/itemRepository';

import { DeletedItemView } from '../components/DeletedItemView';
import { ItemDetailActions } from '../components/ItemDetailActions';
import { ItemDetailBody } from '../components/ItemDetailBody';
import { findItemDetail } from '../itemDetailRepository';

export const ItemDetailScreen: FC = () => {
    const { itemId } = useRouteParams<'ItemDetail'>();
    const query = useLocalQuery({
        queryKey: ['library', 'itemDetail', itemId],
        tables: ITEM_SUMMARY_TABLES,
        queryFn: (database) => findItemDetail(database, itemId),
    });
    const item = query.data?.deletedAt === null ? query.data : null;

    return (
        <Screen>
            <TopAppBar trailing={item && <ItemDetailActions item={item} />} />
            <QueryView query={query} skeleton={<PanelSkeleton heights={[160, 52, 88, 108]} />}>
                {(storedItem) =>
                    item ? (
                        <ItemDetailBody item={item} />
                    ) : (
                        <DeletedItemView itemId={storedItem?.id} />
                    )
                }
            </QueryView>
        </Screen>
    );
};
