import { FlashList } from '@shopify/flash-list';
import Highlighter from 'lucide-react-native/icons/highlighter';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { InlineBanner } from '@/components/InlineBanner';
import { NotePanel } from '@/components/NotePanel';
import { QueryView } from '@/components/QueryView';
import { ItemReviewSection } from '@/features/review/components/ItemReviewSection';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { getPagingProps, usePagedLocalQuery } from '@/hooks/usePagedLocalQuery';
import { useUpdateRecord } from '@/hooks/useUpdateRecord';

import { HighlightsHeading } from './HighlightsHeading';
import { ItemHighlightCard } from './ItemHighlightCard';
import { ItemMainAction } from './ItemMainAction';
import { ItemOverview } from './ItemOverview';
import { type HighlightOrder, type ItemDetail, listHighlightPage } from '../itemDetailRepository';

export const ItemDetailBody: FC<{ item: ItemDetail }> = ({ item }) => {
    const { t } = useTranslation();
    const updateItem = useUpdateRecord('item');
    const paddingBottom = useBottomPadding();
    const [order, setOrder] = useState<HighlightOrder>('position');
    const query = usePagedLocalQuery({
        queryKey: ['library', 'itemHighlights', item.id, order],
        tables: ['highlights'],
        queryFn: (database, page) => listHighlightPage(database, item.id, order, page),
    });

    const header = (
        <Box paddingHorizontal="xl" paddingVertical="xs" gap="m">
            <ItemOverview item={item} />
            <ItemMainAction item={item} />
            <NotePanel
                title={t('library.detail.annotation', {
                    type: t(`library.types.${item.type}`).toLowerCase(),
                })}
                text={item.annotation}
                placeholder={t('library.detail.annotationPlaceholder')}
                onSave={(annotation) => updateItem(item.id, { annotation })}
            />
            <ItemReviewSection itemId={item.id} />
            <HighlightsHeading
                highlightCount={item.highlightCount}
                selectedOrder={order}
                onSelect={setOrder}
            />
        </Box>
    );
    const emptyView = (
        <Box paddingHorizontal="xl">
            <InlineBanner
                icon={Highlighter}
                title={t('library.detail.noHighlights')}
                detail={t(
                    item.type === 'book' && !item.hasContent
                        ? 'library.detail.highlightByScanning'
                        : 'library.detail.highlightInReader',
                )}
            />
        </Box>
    );

    return (
        <FlashList
            {...getPagingProps(query)}
            data={query.data}
            keyExtractor={(highlight) => highlight.id}
            renderItem={({ item: highlight }) => <ItemHighlightCard highlight={highlight} />}
            // With the default, a change of order would scroll to follow the first visible card.
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={header}
            ListEmptyComponent={<QueryView query={query}>{() => emptyView}</QueryView>}
            contentContainerStyle={{ paddingBottom }}
        />
    );
};
