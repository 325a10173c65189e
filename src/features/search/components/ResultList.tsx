import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type FC, type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { Box } from '@/components/Box';
import { QueryView } from '@/components/QueryView';
import { useBottomPadding } from '@/hooks/useBottomPadding';

import { useResultRows } from '../hooks/useResultRows';
import type { ResultRow, ResultSection } from '../resultRows';
import { HighlightResult } from './HighlightResult';
import { ItemResult } from './ItemResult';
import { SectionHeader } from './SectionHeader';

interface ResultListProps {
    sections: ResultSection[];
    /** The list scrolls to its start when this changes. */
    queryText?: string;
    /** The normalized words to mark. */
    terms?: string[];
    header?: ReactElement | null;
    onOpenResult?: () => void;
}

export const ResultList: FC<ResultListProps> = ({
    sections,
    queryText,
    terms = [],
    header,
    onOpenResult,
}) => {
    const { t } = useTranslation();
    const paddingBottom = useBottomPadding();
    const { query, expandSection } = useResultRows(sections);
    const listRef = useRef<FlashListRef<ResultRow>>(null);
    useEffect(() => {
        listRef.current?.scrollToTop();
    }, [queryText]);

    const renderRow = (row: ResultRow): ReactElement => {
        switch (row.type) {
            case 'header':
                return <SectionHeader section={row.section} />;
            case 'highlight':
                return (
                    <Box paddingHorizontal="xl" paddingBottom="s">
                        <HighlightResult
                            highlight={row.highlight}
                            terms={terms}
                            onOpen={onOpenResult}
                        />
                    </Box>
                );
            case 'item':
                return (
                    <ItemResult
                        item={row.item}
                        excerpt={row.excerpt}
                        terms={terms}
                        onOpen={onOpenResult}
                    />
                );
            case 'showMore':
                return (
                    <ActionButton
                        isCompact
                        variant="text"
                        label={t('search.showMore')}
                        onPress={() => expandSection(row.sectionName)}
                    />
                );
        }
    };

    return (
        <QueryView query={query}>
            {(rows) => (
                <FlashList
                    ref={listRef}
                    data={rows}
                    keyExtractor={(row) => row.key}
                    getItemType={(row) => row.type}
                    renderItem={({ item }) => renderRow(item)}
                    ListHeaderComponent={header}
                    maintainVisibleContentPosition={{ disabled: true }}
                    keyboardShouldPersistTaps="handled"
                    onScrollBeginDrag={Keyboard.dismiss}
                    contentContainerStyle={{ paddingBottom }}
                />
            )}
        </QueryView>
    );
};
