import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type FC, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { QueryView } from '@/components/QueryView';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { getPagingProps } from '@/hooks/usePagedLocalQuery';
import type { SourcedHighlight } from '@/services/database/highlightRepository';
import { useAppTheme } from '@/theme/theme';

import { FeedCaption } from './FeedCaption';
import { FeedCard } from './FeedCard';
import { QuoteOfTheDayPanel } from './QuoteOfTheDayPanel';
import type { FeedEntry } from '../feedPages';
import { useFeedEntries } from '../hooks/useFeedEntries';

interface FeedListProps {
    quote: SourcedHighlight;
    seed: string;
}

export const FeedList: FC<FeedListProps> = ({ quote, seed }) => {
    const { t } = useTranslation();
    const { spacing } = useAppTheme();
    const paddingBottom = useBottomPadding();
    const listRef = useRef<FlashListRef<FeedEntry>>(null);
    const query = useFeedEntries(seed);
    // The pinned quote is that highlight's appearance in the first cycle.
    const entries = useMemo(
        () =>
            query.data?.filter((entry) => entry.cycleIndex > 0 || entry.highlight.id !== quote.id),
        [query.data, quote.id],
    );

    useScrollToTop(listRef);
    useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [seed]);

    return (
        <FlashList
            {...getPagingProps(query)}
            ref={listRef}
            data={entries}
            keyExtractor={({ cycleIndex, highlight }) => `${cycleIndex}:${highlight.id}`}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{
                paddingHorizontal: spacing.xl,
                paddingTop: spacing.xs,
                paddingBottom,
            }}
            ListHeaderComponent={<QuoteOfTheDayPanel quote={quote} />}
            ListEmptyComponent={
                <QueryView query={query} skeleton={null}>
                    {() => <FeedCaption>{t('feed.singleHighlight')}</FeedCaption>}
                </QueryView>
            }
            renderItem={({ item: { cycleIndex, highlight }, index }) => (
                <Box paddingTop="m" gap="m">
                    {cycleIndex > (entries?.[index - 1]?.cycleIndex ?? 0) && (
                        <FeedCaption>{t('feed.newCycle')}</FeedCaption>
                    )}
                    <FeedCard highlight={highlight} />
                </Box>
            )}
        />
    );
};
