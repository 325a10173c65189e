import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { usePagedLocalQuery } from '@/hooks/usePagedLocalQuery';
import { ITEM_SUMMARY_TABLES, type ItemSummary } from '@/services/database/itemRepository';

import { listNewsletters } from '../newsletterRepository';

export function useNewsletters(): UseInfiniteQueryResult<ItemSummary[]> {
    return usePagedLocalQuery({
        queryKey: ['newsletters'],
        tables: ITEM_SUMMARY_TABLES,
        queryFn: listNewsletters,
    });
}
