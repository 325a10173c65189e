import { type FC, useState } from 'react';

import { Box } from '@/components/Box';
import type { Passage } from '@reader/anchoring/anchor';

import { useIsReaderVisible } from '../hooks/useIsReaderVisible';
import { usePageContent } from '../hooks/usePageContent';
import { usePageResources } from '../hooks/usePageResources';
import { useReadingPosition } from '../hooks/useReadingPosition';
import { useReadingSession } from '../hooks/useReadingSession';
import { createReaderChannel } from '../readerChannel';
import type { ReaderDocument } from '../readerDocument';
import { DocumentPage } from './DocumentPage';
import { HighlightTools } from './HighlightTools';
import { ReaderBars } from './ReaderBars';

interface DocumentReaderProps {
    document: ReaderDocument;
    initialPassage: Passage | null;
}

/** The page, with the app's bars and menus over it. */
export const DocumentReader: FC<DocumentReaderProps> = ({ document, initialPassage }) => {
    const [channel] = useState(createReaderChannel);
    const isVisible = useIsReaderVisible();
    usePageContent(channel, document, initialPassage);
    usePageResources(channel, document);
    useReadingPosition(channel, document.item, isVisible);
    useReadingSession(channel, document.item.id, isVisible);

    return (
        <Box flex={1} overflow="hidden">
            <DocumentPage channel={channel} item={document.item} />
            <ReaderBars channel={channel} document={document} />
            <HighlightTools channel={channel} document={document} />
        </Box>
    );
};
