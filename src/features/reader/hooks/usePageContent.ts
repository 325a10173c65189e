import { useEffect, useMemo, useRef } from 'react';

import type { Passage } from '@reader/anchoring/anchor';
import type { PageHighlight } from '@reader/protocol/hostMessages';

import { buildDocumentSource } from '../documentSource';
import type { ReaderChannel } from '../readerChannel';
import { getInitialPosition, type ReaderDocument } from '../readerDocument';
import { usePageAppearance } from './usePageAppearance';
import { usePageMessage } from './usePageMessage';

/** Opens the document each time the page loads, and then keeps its look and highlights current. */
export function usePageContent(
    channel: ReaderChannel,
    { item, content, highlights }: ReaderDocument,
    initialPassage: Passage | null,
): void {
    const hasLoadedRef = useRef(false);
    const appearance = usePageAppearance();
    const pageHighlights = useMemo<PageHighlight[]>(
        () =>
            highlights.map(({ id, anchor, text, color, note }) => ({
                id,
                anchor,
                text,
                color,
                hasNote: note !== '',
            })),
        [highlights],
    );

    usePageMessage(channel, 'ready', () => {
        channel.sendMessage({
            type: 'open',
            source: buildDocumentSource(item, content),
            language: item.language,
            appearance,
            highlights: pageHighlights,
            position: getInitialPosition(item),
            // A page that loads again, after the system ended its process, resumes at `position`.
            passage: hasLoadedRef.current ? null : initialPassage,
        });
        hasLoadedRef.current = true;
    });

    useEffect(() => {
        if (hasLoadedRef.current) channel.sendMessage({ type: 'setAppearance', appearance });
    }, [channel, appearance]);

    useEffect(() => {
        if (hasLoadedRef.current)
            channel.sendMessage({ type: 'setHighlights', highlights: pageHighlights });
    }, [channel, pageHighlights]);
}
