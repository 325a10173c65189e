import { FlashList } from '@shopify/flash-list';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Mailbox from 'lucide-react-native/icons/mailbox';
import { type FC, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { FirstSyncGate } from '@/components/FirstSyncGate';
import { IconButton } from '@/components/IconButton';
import { ItemRow } from '@/components/ItemRow';
import { ItemRowsSkeleton } from '@/components/ItemRowsSkeleton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { StatusView } from '@/components/StatusView';
import { TopAppBar } from '@/components/TopAppBar';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useOpenItem } from '@/hooks/useOpenItem';
import { getPagingProps } from '@/hooks/usePagedLocalQuery';
import type { ItemSummary } from '@/services/database/itemRepository';
import { getItemTitle } from '@/utils/itemLabels';

import { InboxHeader } from '../components/InboxHeader';
import { NewsletterMenu } from '../components/NewsletterMenu';
import { useNewsletters } from '../hooks/useNewsletters';

export const NewsletterInboxScreen: FC = () => {
    const { t } = useTranslation();
    const paddingBottom = useBottomPadding();
    const openItem = useOpenItem();
    const newsletters = useNewsletters();
    // The menu keeps its item while it slides closed.
    const [menu, setMenu] = useState<{ itemId: string; isOpen: boolean } | null>(null);

    const renderRow = ({ item }: { item: ItemSummary }): ReactElement => (
        <ItemRow
            item={item}
            onPress={() => openItem(item)}
            trailing={
                <IconButton
                    icon={EllipsisVertical}
                    color="onSurfaceMuted"
                    label={t('newsletters.menu.open', { title: getItemTitle(item) })}
                    onPress={() => setMenu({ itemId: item.id, isOpen: true })}
                />
            }
        />
    );
    const emptyView = (
        <Box paddingTop="xl">
            <QueryView query={newsletters} skeleton={<ItemRowsSkeleton />}>
                {() => (
                    <FirstSyncGate>
                        <StatusView
                            icon={Mailbox}
                            title={t('newsletters.empty.title')}
                            message={t('newsletters.empty.message')}
                        />
                    </FirstSyncGate>
                )}
            </QueryView>
        </Box>
    );

    return (
        <Screen>
            <TopAppBar title={t('newsletters.title')} />
            <FlashList
                {...getPagingProps(newsletters)}
                data={newsletters.data ?? []}
                keyExtractor={(item) => item.id}
                renderItem={renderRow}
                ListHeaderComponent={
                    <InboxHeader hasNewsletters={Boolean(newsletters.data?.length)} />
                }
                ListEmptyComponent={emptyView}
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={{ paddingBottom }}
            />
            {menu && (
                <NewsletterMenu {...menu} onClose={() => setMenu({ ...menu, isOpen: false })} />
            )}
        </Screen>
    );
};
