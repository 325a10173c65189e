import { useEffect, useRef } from 'react';

import { useUpdateRecord } from '@/hooks/useUpdateRecord';
import type { Item } from '@/services/api/types';
import type { PageMessageOf } from '@reader/protocol/pageMessages';

import { hasPlayer } from '../documentSource';
import type { ReaderChannel } from '../readerChannel';
import { usePageMessage } from './usePageMessage';
import { usePeriodicSave } from './usePeriodicSave';

const SAVE_INTERVAL_MS = 5000;

/** Records when `item` was opened, where the user has scrolled to, and that they reached its end. */
export function useReadingPosition(channel: ReaderChannel, item: Item, isVisible: boolean): void {
    const updateItem = useUpdateRecord('item');
    const unsavedMessageRef = useRef<PageMessageOf<'location'> | null>(null);
    const hasReachedEndRef = useRef(false);

    function markRead(): void {
        // Only the first arrival counts, so that "Mark as unread" on the last screen holds.
        if (!hasReachedEndRef.current && !item.isRead) {
            updateItem(item.id, { isRead: true, readAt: new Date().toISOString() });
        }
        hasReachedEndRef.current = true;
    }

    useEffect(() => {
        updateItem(item.id, { lastOpenedAt: new Date().toISOString() });
    }, [item.id, updateItem]);

    usePageMessage(channel, 'location', (message) => {
        unsavedMessageRef.current = message;
        if (message.isAtEnd && message.hasMoved) markRead();
    });

    usePeriodicSave(isVisible, SAVE_INTERVAL_MS, () => {
        if (!unsavedMessageRef.current) return;
        const { location, hasMoved, isAtEnd } = unsavedMessageRef.current;
        unsavedMessageRef.current = null;
        if (hasMoved)
            updateItem(item.id, { position: location.position, progress: location.progress });
        // A text that fits one screen is read without scrolling. By now its images have their size.
        if (isAtEnd && !hasPlayer(item)) markRead();
    });
}
