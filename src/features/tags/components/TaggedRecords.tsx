import { useNavigation } from '@react-navigation/native';
import Hash from 'lucide-react-native/icons/hash';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { HighlightCard } from '@/components/HighlightCard';
import { ItemRow } from '@/components/ItemRow';
import { ItemRowsSkeleton } from '@/components/ItemRowsSkeleton';
import { LargeTitleBar } from '@/components/LargeTitleBar';
import { PagedList } from '@/components/PagedList';
import { type RecordKind, RecordKindControl } from '@/components/RecordKindControl';
import { SourceLine } from '@/components/SourceLine';
import { StatusView } from '@/components/StatusView';
import { useOpenItem } from '@/hooks/useOpenItem';
import { usePagedLocalQuery } from '@/hooks/usePagedLocalQuery';
import { ITEM_SUMMARY_TABLES } from '@/services/database/itemRepository';

import { describeTagUsage } from '../describeTagUsage';
import { listTaggedHighlights, listTaggedItems, type TagUsage } from '../tagUsageRepository';

/** The items or highlights that have `tag`. */
export const TaggedRecords: FC<{ tag: TagUsage }> = ({ tag }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const openItem = useOpenItem();
    const [kind, setKind] = useState<RecordKind>(
        tag.highlightCount > tag.itemCount ? 'highlights' : 'items',
    );
    const itemsQuery = usePagedLocalQuery({
        queryKey: ['taggedItems', tag.id],
        tables: ITEM_SUMMARY_TABLES,
        queryFn: (database, page) => listTaggedItems(database, tag.id, page),
    });
    const highlightsQuery = usePagedLocalQuery({
        queryKey: ['taggedHighlights', tag.id],
        tables: ['highlights', 'items'],
        queryFn: (database, page) => listTaggedHighlights(database, tag.id, page),
    });

    const emptyView = (
        <StatusView
            icon={Hash}
            tone="neutral"
            title={t(`tags.nothingTagged.${kind}`)}
            message={t('tags.nothingTagged.message')}
        />
    );

    return (
        <>
            <LargeTitleBar overline={describeTagUsage(tag)} title={`#${tag.name}`} />
            <Box paddingHorizontal="xl" paddingTop="xs" paddingBottom="m">
                <RecordKindControl value={kind} onChange={setKind} />
            </Box>
            {kind === 'items' && (
                <PagedList
                    query={itemsQuery}
                    skeleton={<ItemRowsSkeleton />}
                    emptyView={emptyView}
                    renderRow={(item) => <ItemRow item={item} onPress={() => openItem(item)} />}
                />
            )}
            {kind === 'highlights' && (
                <PagedList
                    query={highlightsQuery}
                    emptyView={emptyView}
                    renderRow={(highlight) => (
                        <Box paddingHorizontal="xl" paddingBottom="s">
                            <HighlightCard
                                highlight={highlight}
                                caption={<SourceLine source={highlight} />}
                                onPress={() =>
                                    navigation.navigate('HighlightDetail', {
                                        highlightId: highlight.id,
                                    })
                                }
                            />
                        </Box>
                    )}
                />
            )}
        </>
    );
};
