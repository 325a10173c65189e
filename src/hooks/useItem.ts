import type { UseQueryResult } from '@tanstack/react-query';

import type { Item } from '@/services/api/types';
import { findItem } from '@/services/database/itemRepository';

import { useLocalQuery } from './useLocalQuery';

export function useItem(itemId: string): UseQueryResult<Item | null> {
    return useLocalQuery({
        queryKey: ['item', itemId],
        tables: ['items'],
        queryFn: (database) => findItem(database, itemId),
    });
}
