import { FlashList } from '@shopify/flash-list';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemRow } from '@/components/ItemRow';
import { LargeTitleBar } from '@/components/LargeTitleBar';
import { Screen } from '@/components/Screen';
import { useOpenItem } from '@/hooks/useOpenItem';
import { getPagingProps, usePagedLocalQuery } from '@/hooks/usePagedLocalQuery';
import { useToday } from '@/hooks/useToday';
import { formatLongDate } from '@/i18n/formatDate';
import { ITEM_SUMMARY_TABLES } from '@/services/database/itemRepository';

import { listLibraryItems } from '../libraryRepository';

export const LibraryScreen: FC = () => {
    const { t } = useTranslation();
    const openItem = useOpenItem();
    const query = usePagedLocalQuery({
        queryKey: ['libraryItems'],
        tables: ITEM_SUMMARY_TABLES,
        queryFn: (database, page) =>
            listLibraryItems(database, { tab: 'inbox', type: null, order: 'newest' }, page),
    });
    return (
        <Screen>
            <LargeTitleBar overline={formatLongDate(useToday())} title={t('common.tabs.Library')} />
            <FlashList
                data={query.data}
                renderItem={({ item }) => <ItemRow item={item} onPress={() => openItem(item)} />}
                {...getPagingProps(query)}
            />
        </Screen>
    );
};
