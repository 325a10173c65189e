import { useEffect, useRef } from 'react';

import { useUpdateRecord } from '@/hooks/useUpdateRecord';
import type { Item } from '@/services/api/types';

import type { ReaderChannel } from '../readerChannel';
import { usePageMessage } from './usePageMessage';
import { usePeriodicSave } from './usePeriodicSave';

const SAVE_INTERVAL_MS = 5000;

/** Records when `item` was opened, where the user has scrolled to, and that they reached its end. */
export function useReadingPosition(channel: ReaderChannel, item: Item, isVisible: boolean): void {
    const updateItem = useUpdateRecord('item');
    const unsavedPositionRef = useRef<Pick<Item, 'position' | 'progress'> | null>(null);
    const hasReachedEndRef = useRef(false);

    function savePosition(): void {
        if (unsavedPositionRef.current) updateItem(item.id, unsavedPositionRef.current);
        unsavedPositionRef.current = null;
    }

    useEffect(() => {
        updateItem(item.id, { lastOpenedAt: new Date().toISOString() });
    }, [item.id, updateItem]);

    usePageMessage(
        channel,
        'location',
        ({ location: { position, progress }, hasMoved, isAtEnd }) => {
            if (hasMoved) unsavedPositionRef.current = { position, progress };
            // Only the first arrival counts, so that "Mark as unread" on the last screen holds.
            if (isAtEnd && !hasReachedEndRef.current && !item.isRead) {
                updateItem(item.id, { isRead: true, readAt: new Date().toISOString() });
            }
            if (isAtEnd) hasReachedEndRef.current = true;
        },
    );

    usePeriodicSave(isVisible, SAVE_INTERVAL_MS, savePosition);
}
