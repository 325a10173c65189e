import { useIsFocused } from '@react-navigation/native';
import {
    keepPreviousData,
    useInfiniteQuery,
    type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { getLocalQueryOptions } from '@/hooks/useLocalQuery';
import { useServices } from '@/hooks/useServices';

import { type FeedEntry, type FeedPage, FIRST_CURSOR, readFeedPage } from '../feedPages';

/** Reads the shuffle of `seed` page by page, only while the screen has focus. */
export function useFeedEntries(seed: string): UseInfiniteQueryResult<FeedEntry[]> {
    const { database } = useServices().store;
    return useInfiniteQuery({
        ...getLocalQueryOptions(['highlights', 'items']),
        queryKey: ['feed', seed],
        enabled: useIsFocused(),
        // In a transaction, no sync can delete the highlights between the queries of one page.
        queryFn: ({ pageParam }) =>
            database.runTransaction((executor) => readFeedPage(executor, seed, pageParam)),
        initialPageParam: FIRST_CURSOR,
        getNextPageParam: (page) => page.nextCursor,
        select: flattenEntries,
        placeholderData: keepPreviousData,
    });
}

function flattenEntries({ pages }: { pages: FeedPage[] }): FeedEntry[] {
    return pages.flatMap((page) => page.entries);
}
