import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/useLocalQuery';
import { usePagedLocalQuery } from '@/hooks/usePagedLocalQuery';
import { ITEM_SUMMARY_TABLES, type ItemSummary } from '@/services/database/itemRepository';

import {
    countLibraryItems,
    findItemInProgress,
    isLibraryEmpty,
    type LibraryFilter,
    listLibraryItems,
} from '../libraryRepository';

export function useLibraryItems(filter: LibraryFilter): UseInfiniteQueryResult<ItemSummary[]> {
    return usePagedLocalQuery({
        queryKey: ['library', 'items', filter],
        tables: ITEM_SUMMARY_TABLES,
        queryFn: (database, page) => listLibraryItems(database, filter, page),
    });
}

export function useLibraryItemCount(filter: LibraryFilter): number | undefined {
    return useLocalQuery({
        queryKey: ['library', 'itemCount', filter.tab, filter.type],
        tables: ['items'],
        queryFn: (database) => countLibraryItems(database, filter),
    }).data;
}

export function useIsLibraryEmpty(): boolean | undefined {
    return useLocalQuery({
        queryKey: ['library', 'isEmpty'],
        tables: ['items'],
        queryFn: isLibraryEmpty,
    }).data;
}

export function useItemInProgress(): ItemSummary | null | undefined {
    return useLocalQuery({
        queryKey: ['library', 'itemInProgress'],
        tables: ['items'],
        queryFn: findItemInProgress,
    }).data;
}
