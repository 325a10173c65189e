import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { ItemSummary } from '@/services/database/itemRepository';

type OpenableItem = Pick<ItemSummary, 'id' | 'status' | 'hasContent'>;

/** Returns a function that opens an item in the reader, or its details if it has only highlights. */
export function useOpenItem(): (item: OpenableItem) => void {
    const navigation = useNavigation();
    return useCallback(
        ({ id: itemId, status, hasContent }) => {
            // `pop` returns to a reader that is already in the stack, instead of mounting a second.
            if (status === 'ready' && !hasContent) navigation.navigate('ItemDetail', { itemId });
            else navigation.navigate('Reader', { itemId }, { pop: true });
        },
        [navigation],
    );
}
