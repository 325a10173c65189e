import { memo } from 'react';

import { AskSheet } from '@/features/search/components/AskSheet';

import { usePageMessage } from '../hooks/usePageMessage';
import type { ReaderChannel } from '../readerChannel';
import { findPassage, type PassageReference, type ReaderDocument } from '../readerDocument';
import { AppearanceSheet } from './AppearanceSheet';
import { ContentsSheet } from './ContentsSheet';
import { FootnoteSheet } from './FootnoteSheet';
import { HighlightsSheet } from './HighlightsSheet';

export type ReaderSheetName = 'contents' | 'highlights' | 'appearance' | 'ask';

interface ReaderSheetsProps {
    channel: ReaderChannel;
    document: ReaderDocument;
    openSheet: ReaderSheetName | null;
    onChange: (openSheet: ReaderSheetName | null) => void;
}

/** Memoized, because its parent renders again for each step of a scroll. */
export const ReaderSheets = memo(function ReaderSheets({
    channel,
    document: { item, highlights },
    openSheet,
    onChange,
}: ReaderSheetsProps) {
    const hasPages = item.fileFormat === 'pdf';
    const handleClose = (): void => onChange(null);
    const handleOpenPassage = (reference: PassageReference): void => {
        handleClose();
        const passage = findPassage(highlights, reference);
        if (passage) channel.sendMessage({ type: 'showPassage', passage });
    };
    usePageMessage(channel, 'contentsRequest', () => onChange('contents'));

    return (
        <>
            <ContentsSheet
                channel={channel}
                hasPages={hasPages}
                isOpen={openSheet === 'contents'}
                onClose={handleClose}
            />
            <HighlightsSheet
                highlights={highlights}
                isOpen={openSheet === 'highlights'}
                onSelect={(highlightId) => handleOpenPassage({ highlightId })}
                onClose={handleClose}
            />
            <AppearanceSheet
                channel={channel}
                hasPages={hasPages}
                isOpen={openSheet === 'appearance'}
                onClose={handleClose}
            />
            <AskSheet
                itemId={item.id}
                isOpen={openSheet === 'ask'}
                onOpenPassage={handleOpenPassage}
                onClose={handleClose}
            />
            <FootnoteSheet channel={channel} />
        </>
    );
});
