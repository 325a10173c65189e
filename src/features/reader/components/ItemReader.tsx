import type { FC } from 'react';
import { ScrollView } from 'react-native';

import { useItemContent } from '@/hooks/useItemContent';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import type { Item } from '@/services/api/types';
import { listItemHighlights } from '@/services/database/highlightRepository';
import { getHostName } from '@/utils/itemLabels';

import { findPassage, type PassageReference } from '../readerDocument';
import { ContentStatusView } from './ContentStatusView';
import { DocumentReader } from './DocumentReader';
import { FetchStatusView } from './FetchStatusView';
import { ReaderTopBar } from './ReaderTopBar';

/** Loads the content and highlights of `item`, and shows them or the reason that they are missing. */
export const ItemReader: FC<{ item: Item; reference: PassageReference }> = ({
    item,
    reference,
}) => {
    const content = useItemContent(item);
    const highlights = useLocalQuery({
        queryKey: ['readerHighlights', item.id],
        tables: ['highlights'],
        queryFn: (database) => listItemHighlights(database, item.id),
        // The first result decides where the document opens, so it must not be an earlier one.
        gcTime: 0,
        subscribed: true,
    });

    if (content.data && highlights.data) {
        return (
            <DocumentReader
                // A page renders its content once, so a transcript that arrives later needs a new one.
                key={content.data.transcript?.length ?? 0}
                document={{ item, content: content.data, highlights: highlights.data }}
                initialPassage={findPassage(highlights.data, reference)}
            />
        );
    }
    return (
        <>
            <ReaderTopBar itemId={item.id} status={getHostName(item.sourceUrl ?? '')} />
            <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
                {item.contentUpdatedAt === null ? (
                    <FetchStatusView item={item} />
                ) : (
                    <ContentStatusView query={content.data ? highlights : content} />
                )}
            </ScrollView>
        </>
    );
};
