import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { type FC, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { FirstSyncGate } from '@/components/FirstSyncGate';
import { ItemRowsSkeleton } from '@/components/ItemRowsSkeleton';
import { QueryView } from '@/components/QueryView';
import { SubscriptionBanner } from '@/features/billing/components/SubscriptionBanner';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { getPagingProps } from '@/hooks/usePagedLocalQuery';
import type { ItemSummary } from '@/services/database/itemRepository';

import { ADD_BUTTON_CLEARANCE } from './AddButton';
import { FilterBar } from './FilterBar';
import { ItemMenu } from './ItemMenu';
import { LibraryRow } from './LibraryRow';
import { NoItemsView } from './NoItemsView';
import { PinnedBarList } from './PinnedBarList';
import { ResumePanel } from './ResumePanel';
import { useItemActions } from '../hooks/useItemActions';
import { useLibraryItems } from '../hooks/useLibraryQueries';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useFilterStore } from '../stores/filterStore';
import { closeSwipedRow } from '../stores/swipedRowStore';

/** The scrolling part of Library: the panels, the filter bar and the matching rows. */
export const FilteredItems: FC<{ onAdd: () => void }> = ({ onAdd }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const filter = useFilterStore();
    const query = useLibraryItems(filter);
    const getActions = useItemActions();
    const refreshProps = usePullToRefresh();
    const bottomPadding = useBottomPadding();
    const [menu, setMenu] = useState<{ item: ItemSummary; isOpen: boolean } | null>(null);
    const handleOpenMenu = useCallback((item: ItemSummary) => setMenu({ item, isOpen: true }), []);

    const emptyView = (
        <QueryView query={query} skeleton={<ItemRowsSkeleton />}>
            {() => (
                <FirstSyncGate>
                    {!query.isPlaceholderData && <NoItemsView onAdd={onAdd} />}
                </FirstSyncGate>
            )}
        </QueryView>
    );

    return (
        <>
            <PinnedBarList
                {...getPagingProps(query)}
                {...refreshProps}
                header={
                    <>
                        <SubscriptionBanner />
                        <ResumePanel />
                    </>
                }
                bar={<FilterBar />}
                resetKey={filter}
                data={query.data}
                keyExtractor={(item) => item.id}
                renderItem={({ item }) => (
                    <LibraryRow item={item} getActions={getActions} onOpenMenu={handleOpenMenu} />
                )}
                onScrollBeginDrag={closeSwipedRow}
                emptyView={
                    <Box
                        flexGrow={1}
                        style={{ paddingBottom: bottomPadding + ADD_BUTTON_CLEARANCE }}
                    >
                        {emptyView}
                    </Box>
                }
                ListFooterComponent={
                    query.data?.length ? (
                        <Box height={bottomPadding + ADD_BUTTON_CLEARANCE} />
                    ) : null
                }
            />
            {menu && (
                <ItemMenu
                    {...menu}
                    screenActions={[
                        {
                            icon: Info,
                            label: t('library.actions.details'),
                            onPress: () =>
                                navigation.navigate('ItemDetail', { itemId: menu.item.id }),
                        },
                    ]}
                    onClose={() => setMenu({ ...menu, isOpen: false })}
                />
            )}
        </>
    );
};
