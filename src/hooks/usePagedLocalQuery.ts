import {
    keepPreviousData,
    useInfiniteQuery,
    type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Database } from '@/services/database/database';
import type { TableName } from '@/services/database/entities';
import { type Page, PAGE_SIZE } from '@/services/database/page';

import { getLocalQueryOptions } from './useLocalQuery';
import { useServices } from './useServices';

interface PagedLocalQueryOptions<Row> {
    queryKey: unknown[];
    tables: TableName[];
    queryFn: (database: Database, page: Page) => Promise<Row[]>;
}

/** Reads a long list page by page. When `queryKey` changes, the old rows stay until replaced. */
export function usePagedLocalQuery<Row>({
    queryKey,
    tables,
    queryFn,
}: PagedLocalQueryOptions<Row>): UseInfiniteQueryResult<Row[]> {
    const { database } = useServices().store;
    return useInfiniteQuery({
        ...getLocalQueryOptions(tables),
        queryKey,
        queryFn: ({ pageParam }) => queryFn(database, { limit: PAGE_SIZE, offset: pageParam }),
        initialPageParam: 0,
        getNextPageParam: (lastPage, _pages, offset) =>
            lastPage.length === PAGE_SIZE ? offset + PAGE_SIZE : undefined,
        select: flattenPages,
        placeholderData: keepPreviousData,
    });
}

/** Returns the FlashList props that load the next page of `query` well before it is visible. */
export function getPagingProps(query: UseInfiniteQueryResult<unknown>): {
    onEndReached: () => void;
    onEndReachedThreshold: number;
} {
    return {
        onEndReached: () =>
            void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })),
        onEndReachedThreshold: 2,
    };
}

function flattenPages<Row>({ pages }: { pages: Row[][] }): Row[] {
    return pages.flat();
}
