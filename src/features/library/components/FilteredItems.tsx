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
import { FilterBar, type FilterProps } from './FilterBar';
import { ItemMenu } from './ItemMenu';
import { LibraryRow } from './LibraryRow';
import { NoItemsView } from './NoItemsView';
import { PinnedBarList } from './PinnedBarList';
import { ResumePanel } from './ResumePanel';
import { useItemActions } from '../hooks/useItemActions';
import { useLibraryItems } from '../hooks/useLibraryQueries';
import { usePullToRefresh } from '../hooks/usePullToRefresh';

/** The scrolling part of Library: the panels, the filter bar and the rows that match `filter`. */
export const FilteredItems: FC<FilterProps & { onAdd: () => void }> = ({
    onAdd,
    ...filterProps
}) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const query = useLibraryItems(filterProps.filter);
    const getActions = useItemActions();
    const refreshProps = usePullToRefresh();
    const bottomPadding = useBottomPadding();
    const [swipedItemId, setSwipedItemId] = useState<string | null>(null);
    const [menu, setMenu] = useState<{ item: ItemSummary; isOpen: boolean } | null>(null);
    const handleOpenMenu = useCallback((item: ItemSummary) => setMenu({ item, isOpen: true }), []);

    const emptyView = (
        <QueryView query={query} skeleton={<ItemRowsSkeleton />}>
            {() => (
                <FirstSyncGate>
                    <NoItemsView {...filterProps} onAdd={onAdd} />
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
                bar={<FilterBar {...filterProps} />}
                resetKey={filterProps.filter}
                data={query.data}
                keyExtractor={(item) => item.id}
                renderItem={({ item }) => (
                    <LibraryRow
                        item={item}
                        isSwiped={item.id === swipedItemId}
                        getActions={getActions}
                        onSwipe={setSwipedItemId}
                        onOpenMenu={handleOpenMenu}
                    />
                )}
                onScrollBeginDrag={() => setSwipedItemId(null)}
                emptyView={
                    <Box flexGrow={1} style={{ paddingBottom: bottomPadding }}>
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
